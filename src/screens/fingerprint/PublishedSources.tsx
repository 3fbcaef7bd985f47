import { observer } from 'mobx-react-lite';
import { findEntry } from '../../core/catalog/sourceEntry';
import { ltr } from '../../ui/arabic/bidi';
import { Button } from '../../ui/Button';
import { Page } from '../../ui/Page';
import { Text } from '../../ui/Text';
import { PasteField } from '../shared/PasteField';
import type { ImageProps } from '../shared/withImage';
import { useStores } from '../shell/stores';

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
  const { catalog, openPage } = useStores();
  const { fingerprint, record } = image;
  const entry = findEntry(catalog, record.sourceId) ?? fingerprint.vendor?.entry;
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
      {entry && (
        <Button kind="quiet" icon="page" label="افتح الصفحة الرسمية" onPress={() => openPage(entry.officialPageUrl)} />
      )}
    </Page>
  );
});
