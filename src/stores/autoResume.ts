import { reaction } from 'mobx';
import type { DownloadStore } from './downloadStore';
import type { Presence } from './presence';

/** A network that has just come back needs a moment. After the last try, the user presses Resume. */
const WAITS_MS = [5000, 15_000, 30_000, 60_000, 120_000];

/** Goes on with a download that the network, not the user, paused. */
export function resumeWhenNetworkReturns(download: DownloadStore, presence: Presence): void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let tries = 0;

  reaction(
    () => `${presence.isOnline} ${presence.isOnScreen} ${download.job?.receivedBytes}`,
    () => (tries = download.job?.startedOver ? tries : 0),
  );
  reaction(
    () =>
      presence.isOnline &&
      !download.work &&
      download.job?.error === 'network-lost' &&
      (presence.isOnScreen ? 'seen' : 'unseen'),
    (waiting) => {
      clearTimeout(timer);
      const waitMs = waiting && WAITS_MS[tries++];
      if (!waitMs) return;
      // Android runs no timer for an app that is off screen.
      if (waiting === 'unseen') void download.resume();
      else timer = setTimeout(() => void download.resume(), waitMs);
    },
    { fireImmediately: true },
  );
}
