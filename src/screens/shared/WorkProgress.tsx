import { observer } from 'mobx-react-lite';
import type { Work } from '../../stores/work';
import { Callout } from '../../ui/Callout';
import { Progress } from '../../ui/Progress';
import { Text } from '../../ui/Text';
import { useStores } from '../shell/stores';

/** Its own observer, so ten reports a second redraw nothing else. */
export const WorkProgress = observer(function WorkProgress({ label, work }: { label: string; work: Work }) {
  const { doneBytes, totalBytes, bytesPerSecond, secondsLeft } = work;
  return <Progress {...{ label, doneBytes, totalBytes, bytesPerSecond, secondsLeft }} />;
});

export const StayOnScreen = observer(function StayOnScreen() {
  return useStores().presence.wasLeft ? (
    <Callout tone="caution" title="غادرت التطبيق أثناء عمله" body="قد يوقفه الهاتف في الخلفية. أبقِه ظاهرًا حتى ينتهي." />
  ) : (
    <Text variant="small" color="faint">
      أبقِ التطبيق ظاهرًا حتى ينتهي.
    </Text>
  );
});
