import { useLocalSearchParams } from 'expo-router';
import { observer } from 'mobx-react-lite';
import type { PlannedFile } from '../../core/extraction/plannedFile';
import { size } from '../../ui/arabic/numbers';
import { LongList, ListLine } from '../../ui/LongList';
import { LinkRow, Page } from '../../ui/Page';
import { open } from '../shell/navigation';
import { NotFound } from '../shell/NotFound';
import { Frame } from '../shell/Screen';
import { useStores } from '../shell/stores';

export const FilesLink = observer(function FilesLink() {
  if (useStores().extraction.files.length === 0) return null;
  return (
    <Page isRuled>
      <LinkRow icon="files" title="قائمة الملفات" onPress={() => open('/files?of=job')} />
    </Page>
  );
});

const JobFile = observer(function JobFile({ file, index }: { file: PlannedFile; index: number }) {
  const isWritten = useStores().extraction.isWritten(index);
  return (
    <ListLine
      code={file.path}
      detail={`${size(file.sizeBytes)}، ${isWritten ? 'نُسخ' : 'لم يُنسخ'}`}
      icon={isWritten ? 'good' : 'pending'}
    />
  );
});

/** The files that the preflight plans to write, or those of the last job with how far each got. */
export const FilesScreen = observer(function FilesScreen() {
  const { extraction } = useStores();
  const isOfJob = useLocalSearchParams<{ of: string }>().of === 'job';
  const files = isOfJob ? extraction.files : extraction.preflight?.planned?.plan.files;
  if (!files?.length) return <NotFound />;
  return (
    <Frame title="الملفات" step="extraction">
      <LongList
        items={files}
        render={(file, index) =>
          isOfJob ? <JobFile file={file} index={index} /> : <ListLine code={file.path} detail={size(file.sizeBytes)} />
        }
      />
    </Frame>
  );
});
