import { blockersOfVerdict } from '../../core/fingerprint/verdict';
import { MATCHED_WITH } from '../../ui/arabic/verdicts';
import { Callout, ProblemCallout } from '../../ui/Callout';
import { Page } from '../../ui/Page';
import { Waiting } from '../../ui/Progress';
import { ComputedHash } from '../fingerprint/ComputedHash';
import { withImage } from '../shared/withImage';
import { Screen } from '../shell/Screen';
import { NextAction, OtherActions } from './ImageActions';
import { ImageHeading } from './ImageHeading';
import { InspectionFacts, LoaderWarning } from './InspectionFacts';

export const ImageScreen = withImage(function ImageScreen({ image }) {
  const { inspection, problem, fingerprint, record } = image;
  const { verdict, hashing, hashProblem } = fingerprint;
  return (
    <Screen
      title="تفاصيل الصورة"
      step="inspection"
      resultKey={hashing && 'hashing'}
      action={<NextAction image={image} />}
      aside={
        <>
          {!problem && inspection && <InspectionFacts inspection={inspection} />}
          <OtherActions image={image} />
        </>
      }
    >
      <ImageHeading image={image} />
      <ProblemCallout reason={problem} />
      {!problem && (
        <>
          {!inspection && (
            <Page>
              <Waiting label="جارٍ فحص الصورة…" />
            </Page>
          )}
          <ProblemCallout reason={blockersOfVerdict(verdict)[0]} />
          {verdict.result === 'match' && <Callout tone="good" title="مطابق" body={MATCHED_WITH[verdict.source]} />}
          <ProblemCallout reason={inspection?.obstacle} tone={image.isUsable ? 'info' : 'bad'} />
          <LoaderWarning inspection={inspection} />
          {inspection?.supported && inspection.reasons.includes('large-wim') && (
            <Callout
              tone="info"
              title="فيها ملف WIM كبير"
              body="هو أكبر مما يقبله FAT32. سترى قبل الاستخراج هل يمكن تقسيمه."
            />
          )}
          {Boolean(hashing ?? hashProblem ?? record.sha256) && <ComputedHash image={image} />}
        </>
      )}
    </Screen>
  );
});
