import { observer } from 'mobx-react-lite';
import type { ImageStore } from '../../stores/imageStore';
import { ltr } from '../../ui/arabic/bidi';
import { size } from '../../ui/arabic/numbers';
import { describeProblem } from '../../ui/arabic/problems';
import { VERDICT_BADGES } from '../../ui/arabic/verdicts';
import { Badge } from '../../ui/Callout';
import { Fill, Row } from '../../ui/layout';
import { Page } from '../../ui/Page';
import { SystemMark } from '../../ui/SystemMark';
import { Text } from '../../ui/Text';
import type { ImageProps } from '../shared/withImage';

const ORIGINS = { library: 'من المكتبة', link: 'من رابط', files: 'من الملفات' };

export const statusOf = ({ problem, fingerprint }: ImageStore) =>
  problem
    ? ({ tone: 'bad', label: describeProblem(problem).title } as const)
    : VERDICT_BADGES[fingerprint.verdict.result];

export const ImageMark = observer(function ImageMark({ image }: ImageProps) {
  const family = image.record.facts?.osFamily;
  return (
    <SystemMark id={image.record.sourceId ?? (family === 'other' ? image.fingerprint.vendor?.entry.id : family)} />
  );
});

export const ImageHeading = observer(function ImageHeading({ image }: ImageProps) {
  const { fileName, sizeBytes, origin } = image.record;
  return (
    <Page>
      <Row>
        <ImageMark image={image} />
        <Fill>
          <Text variant="strong">{ltr(fileName)}</Text>
          <Text variant="small" color="faint">
            {size(sizeBytes)}، {ORIGINS[origin]}
          </Text>
          {!image.problem && <Badge {...statusOf(image)} />}
        </Fill>
      </Row>
    </Page>
  );
});
