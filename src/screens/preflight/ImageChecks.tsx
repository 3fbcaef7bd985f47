import { observer } from 'mobx-react-lite';
import type { PreflightStore } from '../../stores/preflightStore';
import { Callout, ProblemCallout } from '../../ui/Callout';
import { Checkbox } from '../../ui/Checkbox';
import { Text } from '../../ui/Text';
import { LoaderWarning } from '../image/InspectionFacts';

export interface PreflightProps {
  preflight: PreflightStore;
}

const SplitOffer = observer(function SplitOffer({ preflight }: PreflightProps) {
  const [reason] = preflight.planned?.plan.splits ?? [];
  return (
    <ProblemCallout reason={reason} tone={preflight.splitWim ? 'info' : 'bad'}>
      <Text>يستطيع التطبيق تقسيمه إلى أجزاء يقرؤها مثبِّت Windows كأنها ملف واحد.</Text>
      <Checkbox
        label="قسّم الملف أثناء النسخ"
        isChecked={preflight.splitWim}
        onChange={(splitWim) => preflight.choose({ splitWim })}
      />
    </ProblemCallout>
  );
});

/** What the image itself puts in the way, whatever the destination. */
export const ImageChecks = observer(function ImageChecks({ preflight }: PreflightProps) {
  const { image, imageBlockers, planned } = preflight;
  const { result } = image.fingerprint.verdict;
  return (
    <>
      {imageBlockers
        .filter((reason) => !planned?.plan.splits.includes(reason))
        .map((reason, index) => (
          <ProblemCallout key={index} reason={reason} />
        ))}
      <SplitOffer preflight={preflight} />
      <LoaderWarning inspection={image.inspection} />
      {(result === 'not-compared' || result === 'file-not-listed') && (
        <Callout tone="caution" title="لم تُقارن بصمة هذه الصورة" body="يمكنك المتابعة، لكن سلامتها لم تثبت." />
      )}
      {result === 'awaiting-hash' && (
        <Callout tone="info" title="ستُقارن البصمة أثناء النسخ" body="لن تُكتب ملفات الإقلاع إلا إن طابقت." />
      )}
    </>
  );
});
