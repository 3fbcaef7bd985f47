import { observer } from 'mobx-react-lite';
import { ltr } from '../../ui/arabic/bidi';
import { describeProblem } from '../../ui/arabic/problems';
import { MATCHED_WITH, UNCHECKED_BECAUSE } from '../../ui/arabic/verdicts';
import { Button } from '../../ui/Button';
import { Callout, ProblemCallout } from '../../ui/Callout';
import { Seal } from '../../ui/Seal';
import { Text } from '../../ui/Text';
import { NextAction } from '../image/ImageActions';
import { PasteButton } from '../shared/PasteField';
import { type ImageProps, withImage } from '../shared/withImage';
import { goHome } from '../shell/navigation';
import { Screen } from '../shell/Screen';
import { ComputedHash } from './ComputedHash';
import { FetchButton, PublishedSources } from './PublishedSources';

const Result = observer(function Result({ image }: ImageProps) {
  const { verdict } = image.fingerprint;
  switch (verdict.result) {
    case 'match': {
      const cause = verdict.source === 'unchecked' ? image.record.vendor?.uncheckedCause : undefined;
      const body = [MATCHED_WITH[verdict.source], cause && UNCHECKED_BECAUSE[cause]].join(' ').trim();
      return <Seal tone="good" icon={verdict.source === 'signed' ? 'signed' : 'check'} title="مطابق" body={body} />;
    }
    case 'mismatch': {
      const doubt =
        verdict.source === 'pasted'
          ? 'تأكد أنك لصقت بصمة هذا الإصدار وهذه اللغة. إن كانت هي فلا تثبّت من هذه الصورة، ونزّلها من جديد.'
          : undefined;
      return (
        <Seal
          tone="bad"
          icon="close"
          title="غير مطابق"
          body={doubt ?? describeProblem({ code: 'fingerprint-mismatch' }).body}
        />
      );
    }
    case 'bad-signature':
      return <Seal tone="bad" icon="caution" {...describeProblem({ code: 'signature-bad' })} />;
    case 'file-not-listed':
      return <ProblemCallout tone="caution" reason={{ code: 'file-not-listed' }} />;
    case 'awaiting-hash':
      return (
        <Callout
          tone="info"
          title="بصمة الناشر جاهزة"
          body={
            image.inspection?.supported
              ? 'انتظر الحساب، أو استخرج الآن فتُقارَن البصمة أثناء النسخ.'
              : 'تظهر النتيجة بعد حساب بصمة الصورة.'
          }
        />
      );
    case 'not-compared':
      return (
        <Text>
          البصمة رقم يتغيّر بأي تغيير في الملف. إن طابقت بصمة {ltr(image.record.fileName)} ما نشره الناشر فالصورة سليمة.
        </Text>
      );
  }
});

export const FingerprintScreen = withImage(function FingerprintScreen({ image }) {
  const { verdict, vendor, fetchProblem } = image.fingerprint;
  const isMatch = verdict.result === 'match';
  const published = 'publishedSha256' in verdict ? verdict.publishedSha256 : undefined;
  const isFetchNext = vendor !== undefined && (verdict.result === 'not-compared' || verdict.result === 'bad-signature');

  function action() {
    if (isFetchNext && !image.problem) return <FetchButton image={image} kind="main" />;
    if (image.nextStep !== 'compare') return <NextAction image={image} />;
    if (isMatch) return <Button kind="main" icon="check" label="تم" onPress={goHome} />;
    return <PasteButton kind="main" label="الصق بصمة الناشر" onPaste={(text) => image.fingerprint.paste(text)} />;
  }

  return (
    <Screen
      title="البصمة"
      step="fingerprint"
      resultKey={published ?? fetchProblem?.code}
      action={action()}
      aside={
        !image.problem && (
          <PublishedSources
            image={image}
            offersFetch={vendor !== undefined && !isFetchNext && image.record.vendor?.trust !== 'signed'}
          />
        )
      }
    >
      <ProblemCallout reason={image.problem ?? fetchProblem} />
      {!image.problem && (
        <>
          <Result image={image} />
          <ComputedHash image={image} published={published} />
          {isMatch && (
            <Text variant="small" color="faint">
              البصمة تثبت سلامة الملف، ولا تعني أنه سيقلع على حاسوبك.
            </Text>
          )}
        </>
      )}
    </Screen>
  );
});
