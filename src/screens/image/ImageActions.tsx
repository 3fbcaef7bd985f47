import { observer } from 'mobx-react-lite';
import { Button } from '../../ui/Button';
import { Stack } from '../../ui/layout';
import { GetAgainButton } from '../shared/GetAgainButton';
import type { ImageProps } from '../shared/withImage';
import { open } from '../shell/navigation';
import { useStores } from '../shell/stores';

type Kind = { kind?: 'main' };

function CompareButton({ image, kind }: ImageProps & Kind) {
  function compare() {
    if (!image.record.sha256) void image.fingerprint.hash();
    open(`/image/${image.id}/fingerprint`);
  }
  return <Button kind={kind} icon="fingerprint" label="قارن البصمة" onPress={compare} />;
}

const ExtractButton = observer(function ExtractButton({ image, kind }: ImageProps & Kind) {
  const { extraction } = useStores();
  const path = extraction.job?.state === 'running' ? '/extraction' : `/image/${image.id}/preflight`;
  return (
    <Button
      kind={kind}
      icon="drive"
      label="استخرج الملفات"
      isDisabled={!image.inspection?.supported}
      onPress={() => open(path)}
    />
  );
});

const SaveButton = observer(function SaveButton({ image, kind }: ImageProps & Kind) {
  return (
    <Button
      kind={kind}
      icon="folder"
      label="احفظ في الملفات"
      isBusy={image.isSavingCopy}
      onPress={() => image.saveCopy()}
    />
  );
});

export const NextAction = observer(function NextAction({ image }: ImageProps) {
  const Action = { 'get-again': GetAgainButton, compare: CompareButton, extract: ExtractButton, save: SaveButton }[
    image.nextStep
  ];
  return <Action image={image} kind="main" />;
});

/** All that can be done with the image besides its next step. */
export const OtherActions = observer(function OtherActions({ image }: ImageProps) {
  const { shelf } = useStores();
  const { nextStep, record, fingerprint, problem } = image;
  const isDownload = record.origin !== 'files';
  const isDownloadOnly = record.origin === 'library' && !image.inspection?.supported;
  return (
    <Stack gap="s">
      {!problem && (
        <>
          {nextStep !== 'compare' && <CompareButton image={image} />}
          {!record.sha256 && !fingerprint.hashing && (
            <Button icon="fingerprint" label="احسب SHA-256" onPress={() => fingerprint.hash()} />
          )}
          {nextStep !== 'extract' && !isDownloadOnly && <ExtractButton image={image} />}
          {nextStep !== 'save' && isDownload && <SaveButton image={image} />}
          {isDownload && <Button icon="share" label="شارك" onPress={() => image.share()} />}
        </>
      )}
      <Button kind="quiet" icon="retry" label="أعد الفحص" onPress={() => image.inspectAgain()} />
      {!isDownload && <Button kind="quiet" icon="close" label="أغلق هذه الصورة" onPress={() => shelf.closePicked()} />}
    </Stack>
  );
});
