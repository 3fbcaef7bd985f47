import { makeStore } from './observable';

const SPEED_WINDOW_MS = 8000;
const SHORTEST_WINDOW_MS = 700;

/** A long job's progress, speed and cancel. */
export class Work {
  doneBytes = 0;
  bytesPerSecond?: number = undefined;
  private samples: { at: number; bytes: number }[] = [];
  private readonly abort = new AbortController();

  constructor(public totalBytes: number | undefined) {
    makeStore(this);
  }

  get signal(): AbortSignal {
    return this.abort.signal;
  }

  get secondsLeft(): number | undefined {
    if (this.totalBytes === undefined || !this.bytesPerSecond) return undefined;
    return Math.max(0, this.totalBytes - this.doneBytes) / this.bytesPerSecond;
  }

  advance(doneBytes: number, totalBytes = this.totalBytes): void {
    const now = Date.now();
    const recent = doneBytes < this.doneBytes ? [] : this.samples.filter(({ at }) => now - at < SPEED_WINDOW_MS);
    const [oldest] = recent;
    this.samples = [...recent, { at: now, bytes: doneBytes }];
    this.bytesPerSecond =
      oldest && now - oldest.at >= SHORTEST_WINDOW_MS
        ? ((doneBytes - oldest.bytes) * 1000) / (now - oldest.at)
        : undefined;
    this.doneBytes = doneBytes;
    this.totalBytes = totalBytes;
  }

  cancel(): void {
    this.abort.abort();
  }
}
