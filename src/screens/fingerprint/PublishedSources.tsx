import { observer } from 'mobx-react-lite';
import { ltr } from '../../ui/arabic/bidi';
import { Button } from '../../ui/Button';
import { Page } from '../../ui/Page';
import { Text } from '../../ui/Text';
import { OfficialPageButton } from '../shared/OfficialPageButton';
import { PasteField } from '../shared/PasteField';
import type { ImageProps } from '../shared/withImage';

export const FetchButton = observer(function FetchButton({
  image: { fingerprint },
  kind,
}: ImageProps & { kind?: 'main' }) {
  const host = fingerprint.vendor?.host;
  const label = host ? `اجلب البصمة من ${ltr(host)}` : 'قارن ببصمة الناشر المحفوظة';
  return (
    <Button
      kind={kind}
      icon="signed"
      label={label}
      isBusy={fingerprint.isFetching}
      onPress={() => fingerprint.fetchFromVendor()}
    />
  );
});

/** The two ways to the published fingerprint: the vendor's list, and pasting. */
export const PublishedSources = observer(function PublishedSources({
  image,
  offersFetch,
}: ImageProps & { offersFetch: boolean }) {
  const { entry, fingerprint, record } = image;
  return (
    <Page>
      {offersFetch && <FetchButton image={image} />}
      <PasteField
        label="بصمة الناشر"
        placeholder="SHA-256"
        value={fingerprint.pastedText}
        problem={fingerprint.pasteProblem}
        onChangeText={(text) => fingerprint.paste(text)}
      />
      <Text variant="small" color="faint">
        الصق البصمة وحدها، أو سطرها، أو القائمة كلها. {entry?.checksumHint ?? 'تجدها في صفحة تنزيل الصورة.'}
      </Text>
      {record.pasted && record.vendor?.isListed && (
        <Button label="تجاهل ما لصقته" onPress={() => fingerprint.dropPasted()} />
      )}
      {entry && <OfficialPageButton kind="quiet" entry={entry} />}
    </Page>
  );
});
