import type { Device } from '../core/ports';
import type { Messages } from './messages';
import { assign, makeStore } from './observable';

/** Whether the app is on screen and online, and the work that needs it to stay on screen. */
export class Presence {
  isOnScreen = false;
  isOnline = true;
  /** The app left the screen during the work that is now running. */
  wasLeft = false;
  private workCount = 0;

  constructor(
    private readonly device: Device,
    private readonly messages: Messages,
  ) {
    makeStore(this);
    device.watchOnline((isOnline) => assign<Presence>(this, { isOnline }));
    device.watchOnScreen((isOnScreen) => this.setOnScreen(isOnScreen));
  }

  async whileAwake<Value>(work: () => Promise<Value>): Promise<Value> {
    this.countWork(1);
    try {
      return await work();
    } finally {
      this.countWork(-1);
    }
  }

  private setOnScreen(isOnScreen: boolean): void {
    if (this.workCount > 0 && !isOnScreen) this.wasLeft = true;
    if (this.wasLeft && isOnScreen && !this.isOnScreen) this.messages.tell({ kind: 'left-screen' });
    this.isOnScreen = isOnScreen;
  }

  private countWork(change: number): void {
    this.workCount += change;
    if (this.workCount === 0) this.wasLeft = false;
    // The work goes on if the system refuses; the screen may then dim.
    this.device.setKeepAwake(this.workCount > 0).catch(() => undefined);
  }
}
