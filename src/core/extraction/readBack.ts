import { throwIfFailed } from '../io/failures';
import { requireUnchanged } from '../io/imageFile';
import { runTask } from '../io/task';
import type { Comparison } from '../ports/imageIo';
import { stepsOf, toBatches } from './batches';
import type { Extraction } from './preflight';
import { type Phase, type PhaseProgress, PhaseTracker } from './progress';

export interface PhaseControl {
  signal?: AbortSignal;
  onProgress?: (progress: PhaseProgress) => void;
}

/** Compares files of the destination with the image. `differing` holds indexes into the plan. */
export async function compareWithImage(
  { io, image, plan, folder }: Extraction,
  phase: Phase,
  isWanted: (index: number) => boolean,
  { signal, onProgress }: PhaseControl,
): Promise<Comparison & { isComplete: boolean }> {
  const batches = await toBatches(plan, isWanted);
  const tracker = new PhaseTracker(phase, batches, onProgress);
  const all: Comparison = { differing: [], bypassedCache: true };

  for (const batch of batches) {
    if (signal?.aborted) break;
    const { steps, literals } = stepsOf(batch);
    const request = { image: image.place, folder, folders: [], files: batch.files.map((file) => file.path), steps };
    const result = await runTask(io, { signal, onProgress: (progress) => tracker.within(batch, progress) }, (taskId) =>
      io.compare({ taskId, ...request }, literals),
    );
    // A difference seen before a skip or a cancel still counts.
    all.differing.push(...result.differing.flatMap((file) => batch.indexes[file] ?? []));
    all.bypassedCache &&= result.bypassedCache;
    if (signal?.aborted) break;
    throwIfFailed(result);
    tracker.complete(batch);
  }
  // The drive is not to blame for an image that changed.
  if (all.differing.length > 0) await requireUnchanged(io, image);
  return { ...all, isComplete: !signal?.aborted };
}
