import { observer } from 'mobx-react-lite';
import type { SavedExtraction } from '../../stores/extractionStore';
import { ltr } from '../../ui/arabic/bidi';
import { number, size } from '../../ui/arabic/numbers';
import { describeProblem } from '../../ui/arabic/problems';
import { bootSteps, NO_BOOT_GUARANTEE } from '../../ui/arabic/profiles';
import { Button } from '../../ui/Button';
import { Callout } from '../../ui/Callout';
import { Fact, Page } from '../../ui/Page';
import { amountText } from '../../ui/Progress';
import { Seal } from '../../ui/Seal';
import { Text } from '../../ui/Text';
import { TextList } from '../../ui/TextList';
import { goHome, open, openFromHome } from '../shell/navigation';
import { Screen } from '../shell/Screen';
import { useStores } from '../shell/stores';
import { FilesLink } from './FilesScreen';

interface Props {
  job: SavedExtraction;
}

const VERIFICATIONS = {
  verified: { tone: 'good', fact: 'رُوجعت وطابقت', body: 'قُرئ كل ملف من الوجهة نفسها، وطابق الصورة.' },
  'through-cache': {
    tone: 'good',
    fact: 'رُوجعت عبر ذاكرة الهاتف',
    body: 'طابق كل ملف الصورة، لكن الهاتف ربما قرأه من ذاكرته المؤقتة، فلم تثبت سلامة الفلاشة نفسها.',
  },
  skipped: { tone: 'caution', fact: 'لم تُراجع', body: 'كُتبت كل الملفات، لكن النسخة لم تُراجع.' },
} as const;

function Counts({ job }: Props) {
  return (
    <Page isRuled>
      <Fact label="الوجهة">{ltr(job.destinationName)}</Fact>
      <Fact label="الملفات المنسوخة">{`${number(job.filesDone)} من ${number(job.filesTotal)}`}</Fact>
      <Fact label="الحجم">{job.verification ? size(job.bytesDone) : amountText(job.bytesDone, job.bytesTotal)}</Fact>
      {job.verification && <Fact label="النسخة">{VERIFICATIONS[job.verification].fact}</Fact>}
    </Page>
  );
}

export function Completed({ job }: Props) {
  const { tone, body } = VERIFICATIONS[job.verification ?? 'skipped'];
  return (
    <Screen
      title="الاستخراج"
      step="extraction"
      action={<Button kind="main" icon="check" label="تم" onPress={goHome} />}
      aside={
        <>
          <Page title="أقلع الحاسوب من الفلاشة">
            {!job.mayBeDrive && <Text>انسخ أولًا كل ما في المجلد، مع المخفي منه، إلى فلاشة فارغة بنظام FAT32.</Text>}
            <TextList isNumbered items={bootSteps(job.profile)} />
            <Button icon="guide" label="افتح الدليل" onPress={() => open('/guide')} />
          </Page>
          <FilesLink />
        </>
      }
    >
      <Seal tone={tone} icon="check" title="اكتمل الاستخراج" body={body} />
      <Counts job={job} />
      <Callout tone="info" title="الإقلاع غير مضمون" body={NO_BOOT_GUARANTEE} />
    </Screen>
  );
}

export const Stopped = observer(function Stopped({ job }: Props) {
  const { shelf, extraction } = useStores();
  const image = shelf.find(job.imageId);
  const [problem] = job.problems;
  const toPreflight = () => openFromHome(`/image/${job.imageId}/preflight`);

  function action() {
    if (!image) return <Button kind="main" label="اختر الصورة من جديد" onPress={goHome} />;
    if (problem?.code !== 'fingerprint-mismatch')
      return <Button kind="main" icon="drive" label="أكمل، أو اختر وجهة أخرى" onPress={toPreflight} />;
    const remove = extraction.preflight?.image === image ? () => extraction.removePartialCopy() : toPreflight;
    return (
      <Button
        kind="main"
        icon="remove"
        label="احذف النسخة الناقصة"
        isBusy={extraction.work !== undefined}
        onPress={remove}
      />
    );
  }

  return (
    <Screen
      title="الاستخراج"
      step="extraction"
      action={action()}
      aside={
        <>
          <Counts job={job} />
          <FilesLink />
          <Button kind="quiet" icon="close" label="أخفِه من الصفحة الأولى" onPress={() => extraction.dismiss()} />
        </>
      }
    >
      {problem ? (
        <Seal tone="bad" icon="close" {...describeProblem(problem)} />
      ) : (
        <Seal tone="caution" icon="pause" title="أُلغي الاستخراج" body="يمكنك إكماله لاحقًا على الوجهة نفسها." />
      )}
      <Callout tone="caution" title="النسخة ناقصة" body="ما نُسخ باقٍ في الوجهة، ولا يصلح للتثبيت." />
    </Screen>
  );
});
