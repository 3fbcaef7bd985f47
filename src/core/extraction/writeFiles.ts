import { throwIfFailed } from '../io/failures';
import { hashImage } from '../io/imageDigest';
import { requireUnchanged } from '../io/imageFile';
import { runTask } from '../io/task';
import { Problem, throwIfCancelled } from '../problem';
import { type FileBatch, findExtentsInOrder, type HashAlong, stepsOf, toBatches } from './batches';
import { type Journal, MARK, withMark } from './journal';
import type { DestinationCheck, Extraction } from './preflight';
import { PhaseTracker } from './progress';
import type { PhaseControl } from './readBack';

export interface WriteControl extends PhaseControl {
  /** Must throw if the journal could not be saved. */
  saveJournal: (journal: Journal) => void;
  /** With this, the image is hashed while it is copied, and the loaders are written only if it matches. */
  fingerprint?: { accepted: readonly string[]; onHashed: (sha256: string) => void };
}

/** Writes and flushes every file that is not there yet. Returns the journal as it then stands. */
export async function writeFiles(
  { io, image, plan, folder }: Extraction,
  check: DestinationCheck,
  { signal, onProgress, saveJournal, fingerprint }: WriteControl,
): Promise<Journal> {
  const kept = new Set(check.present.finished);
  const data = await toBatches(plan, (index) => index < plan.firstLoader && !kept.has(index));
  const loaders = await toBatches(plan, (index) => index >= plan.firstLoader && !kept.has(index));
  const total = { files: plan.files.length, bytes: plan.totalBytes };
  const tracker = new PhaseTracker('copying', [...data, ...loaders], onProgress, total);
  const blank = { ...check.journal, marks: MARK.untouched.repeat(plan.files.length) };
  let journal = withMark(blank, check.present.finished, MARK.finished);
  let foldersToMake = plan.folders;

  async function copy(batches: FileBatch[], along?: HashAlong): Promise<void> {
    for (const batch of batches) {
      throwIfCancelled(signal);
      const { steps, literals } = stepsOf(batch, along);
      const files = batch.files.map((file) => file.path);
      const request = { image: image.place, folder, folders: foldersToMake, files, steps, digestId: along?.digest.id };
      foldersToMake = [];

      saveJournal(withMark(journal, batch.indexes, MARK.unfinished));
      const result = await runTask(
        io,
        { signal, onProgress: (progress) => tracker.within(batch, progress) },
        (taskId) => io.copy({ taskId, ...request }, literals),
      );
      journal = withMark(journal, batch.indexes.slice(0, result.filesBegun), MARK.unfinished);
      journal = withMark(journal, batch.indexes.slice(0, result.filesFlushed), MARK.finished);
      saveJournal(journal);
      tracker.complete(batch, result.filesFlushed);
      throwIfFailed(result);
    }
  }

  if (fingerprint) {
    const inOrder = await findExtentsInOrder(data);
    const sha256 = await hashImage(io, image, { signal }, (digest) => copy(data, { digest, inOrder }));
    fingerprint.onHashed(sha256);
    if (!fingerprint.accepted.includes(sha256)) throw new Problem('fingerprint-mismatch');
  } else {
    await copy(data);
    await requireUnchanged(io, image);
  }
  await copy(loaders);
  await requireUnchanged(io, image);
  return journal;
}
