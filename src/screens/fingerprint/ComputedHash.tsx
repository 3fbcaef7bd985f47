import { observer } from 'mobx-react-lite';
import { Button } from '../../ui/Button';
import { ProblemCallout } from '../../ui/Callout';
import { HashView } from '../../ui/HashView';
import { Page } from '../../ui/Page';
import type { ImageProps } from '../shared/withImage';
import { StayOnScreen, WorkProgress } from '../shared/WorkProgress';
import { useStores } from '../shell/stores';

/** The image's own fingerprint: to be computed, being computed, or known, and then beside any published one. */
export const ComputedHash = observer(function ComputedHash({ image, published }: ImageProps & { published?: string }) {
  const { copyText } = useStores();
  const { fingerprint } = image;
  const { hashing } = fingerprint;
  const { sha256 } = image.record;
  if (hashing) {
    return (
      <Page>
        <WorkProgress label="جارٍ حساب البصمة" work={hashing} />
        <StayOnScreen />
        <Button label="ألغِ الحساب" onPress={() => hashing.cancel()} />
      </Page>
    );
  }
  if (!sha256) {
    return (
      <Page>
        <ProblemCallout reason={fingerprint.hashProblem} />
        <Button icon="fingerprint" label="احسب البصمة" onPress={() => fingerprint.hash()} />
      </Page>
    );
  }
  return (
    <Page>
      <HashView label="بصمة SHA-256 المحسوبة" sha256={sha256} other={published} />
      {published !== undefined && <HashView label="البصمة المنشورة" sha256={published} other={sha256} />}
      <Button kind="quiet" icon="copy" label="انسخ البصمة المحسوبة" onPress={() => copyText(sha256)} />
    </Page>
  );
});
