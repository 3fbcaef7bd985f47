/** The parts that the link page and a library page share: the field, what the link leads to, and the button. */
import { observer } from 'mobx-react-lite';
import type { StorageWarning } from '../../core/download/headerCheck';
import { hostOf } from '../../core/download/link';
import type { OfferStore } from '../../stores/offerStore';
import { ltr } from '../../ui/arabic/bidi';
import { distinctSizes, size } from '../../ui/arabic/numbers';
import { Button } from '../../ui/Button';
import { Callout, ProblemCallout } from '../../ui/Callout';
import { Fact, Page } from '../../ui/Page';
import { PasteField } from '../shared/PasteField';
import { openFromHome } from '../shell/navigation';
import { useStores } from '../shell/stores';

interface Props {
  offers: OfferStore;
}

const TRUST = {
  signed: 'من قائمة وقّعها الناشر',
  unchecked: 'من قائمة الناشر',
  bundled: 'محفوظة داخل التطبيق',
  bad: 'توقيعها غير صحيح',
};

export const resultKeyOf = ({ attempt }: OfferStore) => attempt?.offer?.url ?? attempt?.problem?.code;

export const LinkField = observer(function LinkField({ offers }: Props) {
  return (
    <PasteField
      label="رابط الصورة"
      placeholder="https://"
      inputMode="url"
      value={offers.linkText}
      hasError={offers.linkText !== '' && offers.attempt?.problem !== undefined}
      onChangeText={(text) => offers.setLinkText(text)}
      onSubmitEditing={() => void offers.checkLink()}
    />
  );
});

function StorageCallout({ warning }: { warning: StorageWarning }) {
  if (warning.kind === 'unknown-size')
    return (
      <Callout tone="caution" title="الخادم لا يذكر حجم الملف" body="تأكد أن في الهاتف مساحة تكفيه قبل أن تبدأ." />
    );
  const [needed, free] = distinctSizes(warning.neededBytes, warning.freeBytes);
  return (
    <Callout
      tone="caution"
      title="مساحة الهاتف قد لا تكفي"
      body={`يلزم ${needed}، والمتاح ${free}. احذف ما لا تحتاجه قبل أن تبدأ.`}
    />
  );
}

export const OfferResult = observer(function OfferResult({ offers }: Props) {
  const { offer, problem, storageWarning } = offers.attempt ?? {};
  if (!offer) return <ProblemCallout reason={problem} />;
  return (
    <>
      <Page isRuled title="جاهز للتنزيل">
        <Fact label="الملف">{ltr(offer.fileName)}</Fact>
        {offer.version !== undefined && <Fact label="الإصدار">{ltr(offer.version)}</Fact>}
        <Fact label="الحجم">{offer.remote.totalBytes === undefined ? 'غير معروف' : size(offer.remote.totalBytes)}</Fact>
        <Fact label="الخادم">{ltr(hostOf(offer.remote.url))}</Fact>
        {offer.vendor && <Fact label="البصمة">{TRUST[offer.vendor.trust]}</Fact>}
      </Page>
      {offer.vendor?.trust === 'bad' && <ProblemCallout reason={{ code: 'signature-bad' }} />}
      {storageWarning && <StorageCallout warning={storageWarning} />}
    </>
  );
});

export const OfferAction = observer(function OfferAction({ offers, hasDirectUrl }: Props & { hasDirectUrl?: boolean }) {
  const { download } = useStores();
  const offer = offers.attempt?.offer;
  const hasLink = offers.linkText.trim() !== '';

  async function start() {
    if (!offer || !(await download.start(offer))) return;
    offers.setLinkText('');
    openFromHome('/download');
  }

  if (offer) return <Button kind="main" icon="download" label="ابدأ التنزيل" onPress={start} />;
  if (hasDirectUrl && !hasLink)
    return (
      <Button
        kind="main"
        icon="download"
        label="نزّل"
        isBusy={offers.isChecking}
        onPress={() => offers.checkLibrary()}
      />
    );
  return (
    <Button
      kind="main"
      icon="search"
      label="افحص الرابط"
      isDisabled={!hasLink}
      isBusy={offers.isChecking}
      onPress={() => offers.checkLink()}
    />
  );
});
