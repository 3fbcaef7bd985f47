import type { Ports } from '../core/ports';
import type { Messages } from './messages';
import type { Presence } from './presence';
import type { SavedState } from './savedState';

/** What every store is given. */
export interface Context extends Ports {
  saved: SavedState;
  messages: Messages;
  presence: Presence;
}

/** For tidying up after the real work is safe. What it misses, the next launch clears. */
export const bestEffort = (work: Promise<unknown>) => work.catch(() => undefined);
