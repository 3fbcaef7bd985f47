import { observer } from 'mobx-react-lite';
import { ltr } from '../../ui/arabic/bidi';
import { DOWNLOAD_STATES } from '../../ui/arabic/downloadStates';
import { LinkRow, Page } from '../../ui/Page';
import { amountText, ProgressBar } from '../../ui/Progress';
import { open } from '../shell/navigation';
import { useStores } from '../shell/stores';

export const DownloadUnderWay = observer(function DownloadUnderWay() {
  const { job } = useStores().download;
  if (!job) return null;
  return (
    <Page isRuled title={DOWNLOAD_STATES[job.state]}>
      <LinkRow
        icon="download"
        title={ltr(job.fileName)}
        detail={amountText(job.receivedBytes, job.totalBytes)}
        onPress={() => open('/download')}
      >
        <ProgressBar label="تقدّم التنزيل" doneBytes={job.receivedBytes} totalBytes={job.totalBytes} />
      </LinkRow>
    </Page>
  );
});

export const ExtractionUnderWay = observer(function ExtractionUnderWay() {
  const { job } = useStores().extraction;
  if (!job || job.state === 'completed') return null;
  return (
    <Page isRuled title={job.state === 'running' ? 'جارٍ الاستخراج' : 'استخراج لم يكتمل'}>
      <LinkRow
        icon="drive"
        title={`إلى ${ltr(job.destinationName)}`}
        detail={amountText(job.bytesDone, job.bytesTotal)}
        onPress={() => open('/extraction')}
      >
        <ProgressBar label="تقدّم الاستخراج" doneBytes={job.bytesDone} totalBytes={job.bytesTotal} />
      </LinkRow>
    </Page>
  );
});
