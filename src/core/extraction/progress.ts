import type { TaskProgress } from '../ports/imageIo';
import type { FileBatch } from './batches';

/** `checking` compares what an earlier try left; `verifying` is the read-back. */
export type Phase = 'checking' | 'copying' | 'verifying';

export interface PhaseProgress {
  phase: Phase;
  filesDone: number;
  filesTotal: number;
  bytesDone: number;
  bytesTotal: number;
  /** Into the plan. */
  currentFile?: number;
}

/** Adds the progress inside each batch to that of the batches before it. */
export class PhaseTracker {
  private done: PhaseProgress;

  /** `total` exceeds the batches where some of the phase's work was done before. */
  constructor(
    phase: Phase,
    batches: readonly FileBatch[],
    private readonly report?: (progress: PhaseProgress) => void,
    total?: { files: number; bytes: number },
  ) {
    const files = batches.reduce((sum, batch) => sum + batch.files.length, 0);
    const bytes = batches.reduce((sum, batch) => sum + batch.sizeBytes, 0);
    const { files: filesTotal, bytes: bytesTotal } = total ?? { files, bytes };
    this.done = { phase, filesDone: filesTotal - files, filesTotal, bytesDone: bytesTotal - bytes, bytesTotal };
    report?.({ ...this.done, currentFile: batches[0]?.indexes[0] });
  }

  within(batch: FileBatch, { file, bytes }: Pick<TaskProgress, 'file' | 'bytes'>): PhaseProgress {
    const { filesDone, bytesDone } = this.done;
    const currentFile = batch.indexes[file] ?? batch.indexes.at(-1);
    const progress = { ...this.done, filesDone: filesDone + file, bytesDone: bytesDone + bytes, currentFile };
    this.report?.(progress);
    return progress;
  }

  complete(batch: FileBatch, fileCount = batch.files.length): void {
    const bytes = batch.files.slice(0, fileCount).reduce((sum, file) => sum + file.sizeBytes, 0);
    this.done = this.within(batch, { file: fileCount, bytes });
  }
}
