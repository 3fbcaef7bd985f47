import { observer } from 'mobx-react-lite';
import { ltr } from '../../ui/arabic/bidi';
import { size } from '../../ui/arabic/numbers';
import { Badge } from '../../ui/Callout';
import { LinkRow } from '../../ui/Page';
import { ImageMark, statusOf } from '../image/ImageHeading';
import type { ImageProps } from '../shared/withImage';
import { open } from '../shell/navigation';

export const ImageRow = observer(function ImageRow({ image }: ImageProps) {
  const { fileName, sizeBytes, origin } = image.record;
  const state = image.isAsDownloaded ? 'مكتمل' : 'تغيّر بعد تنزيله';
  const detail = origin === 'files' || image.problem ? size(sizeBytes) : `${size(sizeBytes)}، ${state}`;
  const status = statusOf(image);
  return (
    <LinkRow
      title={ltr(fileName)}
      detail={detail}
      label={`${fileName}، ${detail}، ${status.label}`}
      mark={<ImageMark image={image} />}
      onPress={() => open(`/image/${image.id}`)}
    >
      <Badge {...status} />
    </LinkRow>
  );
});
