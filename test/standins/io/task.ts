import type { TaskProgress } from '../../../src/core/ports/imageIo';
import { ioError } from './failure';

const REPORT_EVERY_MS = 100;

export class Task {
  isCancelled = false;
  private bytes = 0;
  private reportedAt = 0;

  constructor(
    private readonly taskId: string,
    private readonly report: (progress: TaskProgress) => void,
  ) {}

  throwIfCancelled(): void {
    if (this.isCancelled) throw ioError({ side: 'image', operation: 'read' }, 'ECANCELED');
  }

  advance(bytes: number, file = 0): void {
    this.bytes += bytes;
    if (Date.now() - this.reportedAt < REPORT_EVERY_MS) return;
    this.reportedAt = Date.now();
    this.report({ taskId: this.taskId, bytes: this.bytes, file });
  }
}
