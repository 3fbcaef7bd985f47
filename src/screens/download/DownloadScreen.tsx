import { Redirect } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { hostOf } from '../../core/download/link';
import { ltr } from '../../ui/arabic/bidi';
import { DOWNLOAD_STATES } from '../../ui/arabic/downloadStates';
import { Button } from '../../ui/Button';
import { Callout, ProblemCallout } from '../../ui/Callout';
import { Fill, Row } from '../../ui/layout';
import { Page } from '../../ui/Page';
import { Progress } from '../../ui/Progress';
import { SystemMark } from '../../ui/SystemMark';
import { Text } from '../../ui/Text';
import { NotFound } from '../shell/NotFound';
import { Screen } from '../shell/Screen';
import { useStores } from '../shell/stores';
import { FreshLink } from './FreshLink';

const STARTED_OVER = {
  'file-changed': 'تغيّر الملف على الخادم، فلا يصح أن يُكمَل به ما نُزّل.',
  'cannot-resume': 'تعذّر الإكمال من حيث توقف مع هذا الخادم.',
};

export const DownloadScreen = observer(function DownloadScreen() {
  const { download } = useStores();
  const { job, work, completedId } = download;
  if (!job) return completedId ? <Redirect href={`/image/${completedId}`} /> : <NotFound />;

  const isRunning = job.state === 'running' || job.state === 'queued';
  const hasFailed = job.state === 'failed';
  const pace = isRunning ? { bytesPerSecond: work?.bytesPerSecond, secondsLeft: work?.secondsLeft } : {};
  return (
    <Screen
      title="التنزيل"
      step="image"
      aside={
        <>
          {hasFailed && !job.error?.startsWith('storage') && <FreshLink />}
          {!hasFailed && (
            <Text color="faint" isCentered>
              {isRunning ? 'يمكنك مغادرة التطبيق، فالتنزيل يستمر في الخلفية.' : 'ما نُزّل محفوظ، حتى إن أغلقت التطبيق.'}
            </Text>
          )}
          <Button kind="danger" label="ألغِ التنزيل" onPress={() => download.cancel()} />
        </>
      }
      action={
        isRunning ? (
          <Button kind="main" icon="pause" label="أوقف مؤقتًا" onPress={() => download.pause()} />
        ) : (
          <Button
            kind={job.error === 'link-expired' ? 'plain' : 'main'}
            icon={hasFailed ? 'retry' : 'download'}
            label={hasFailed ? 'أعد المحاولة' : 'استأنف'}
            onPress={() => download.resume()}
          />
        )
      }
    >
      <ProblemCallout reason={job.problem} tone={hasFailed ? 'bad' : 'caution'} />
      {job.startedOver && <Callout tone="info" title="بدأ التنزيل من أوله" body={STARTED_OVER[job.startedOver]} />}
      <Page>
        <Row>
          <SystemMark id={job.sourceId} />
          <Fill>
            <Text variant="strong">{ltr(job.fileName)}</Text>
            <Text variant="small" color="faint">
              من {ltr(hostOf(job.finalUrl))}
            </Text>
          </Fill>
        </Row>
        <Progress
          label={DOWNLOAD_STATES[job.state]}
          doneBytes={job.receivedBytes}
          totalBytes={job.totalBytes}
          {...pace}
        />
      </Page>
    </Screen>
  );
});
