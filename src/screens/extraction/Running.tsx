import { observer } from 'mobx-react-lite';
import { ltr } from '../../ui/arabic/bidi';
import { number } from '../../ui/arabic/numbers';
import { Button } from '../../ui/Button';
import { Page } from '../../ui/Page';
import { Waiting } from '../../ui/Progress';
import { Text } from '../../ui/Text';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { StayOnScreen, WorkProgress } from '../shared/WorkProgress';
import { Screen } from '../shell/Screen';
import { useStores } from '../shell/stores';
import { FilesLink } from './FilesScreen';

const PHASES = {
  checking: { label: 'جارٍ فحص ما نُسخ من قبل', note: 'تبقى الملفات التي ما زالت تطابق الصورة.' },
  copying: { label: 'جارٍ نسخ الملفات', note: 'لا تفصل الفلاشة. بعد النسخ تأتي المراجعة.' },
  verifying: { label: 'جارٍ مراجعة النسخة', note: 'انتهى النسخ. يُقرأ الآن كل ملف من الوجهة ويُقارن بالصورة.' },
};

const CurrentFile = observer(function CurrentFile() {
  const { progress, files } = useStores().extraction;
  if (!progress) return null;
  return (
    <>
      <Text>
        الملفات: {number(progress.filesDone)} من {number(progress.filesTotal)}
      </Text>
      <Text variant="mono" color="faint" numberOfLines={1} ellipsizeMode="middle">
        {ltr(files[progress.currentFile ?? 0]?.path)}
      </Text>
    </>
  );
});

export const Running = observer(function Running() {
  const { work, phase } = useStores().extraction;
  const { label, note } = PHASES[phase];
  useAnnouncement(label);
  return (
    <Screen
      title="الاستخراج"
      step="extraction"
      action={
        <Button
          kind={phase === 'verifying' ? 'plain' : 'danger'}
          label={phase === 'verifying' ? 'تخطَّ المراجعة' : 'ألغِ الاستخراج'}
          onPress={() => work?.cancel()}
        />
      }
    >
      <Page>
        {work ? <WorkProgress label={label} work={work} /> : <Waiting label={label} />}
        <CurrentFile />
      </Page>
      <Text>{note}</Text>
      <StayOnScreen />
      <FilesLink />
    </Screen>
  );
});
