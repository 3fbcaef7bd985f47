import { requireUnchanged } from '../io/imageFile';
import { isProblem, Problem } from '../problem';
import type { Verification } from './extractionJob';
import { MARK, withMark } from './journal';
import { removeUnfinishedFiles } from './partialCopy';
import type { DestinationCheck, Extraction } from './preflight';
import { compareWithImage } from './readBack';
import { type WriteControl, writeFiles } from './writeFiles';

async function writeAndReadBack(
  extraction: Extraction,
  check: DestinationCheck,
  control: WriteControl,
): Promise<Verification> {
  await requireUnchanged(extraction.io, extraction.image);
  await removeUnfinishedFiles(extraction, check, control);
  const journal = await writeFiles(extraction, check, control);

  // Every file is flushed by now, so a cancel only skips the read-back.
  const readBack = await compareWithImage(extraction, 'verifying', () => true, control);
  const [firstDiffering] = readBack.differing;
  if (firstDiffering !== undefined) {
    await requireStillThere(extraction, check);
    control.saveJournal(withMark(journal, readBack.differing, MARK.unfinished));
    throw new Problem('read-back-differs', { path: extraction.plan.files[firstDiffering]?.path });
  }
  if (!readBack.isComplete) return 'skipped';
  return readBack.bypassedCache ? 'verified' : 'through-cache';
}

/** A pulled drive fails a call with almost any errno, so the folder itself is asked. */
async function requireStillThere({ io, folder }: Extraction, check: DestinationCheck): Promise<void> {
  const now = await io.folderFacts(folder);
  if (now.failure || now.value.identity !== check.facts.identity) throw new Problem('destination-unavailable');
}

/** Copies, flushes and reads back. `check` must be fresh. Whatever fails, the files written stay in place. */
export async function runExtraction(
  extraction: Extraction,
  check: DestinationCheck,
  control: WriteControl,
): Promise<Verification> {
  const [blocker] = [...extraction.plan.obstacles, ...check.blockers];
  if (blocker) throw Problem.from(blocker);
  try {
    return await writeAndReadBack(extraction, check, control);
  } catch (error) {
    const blamesDrive = isProblem(
      error,
      'write-failed',
      'name-refused',
      'destination-access-lost',
      'destination-read-only',
      'destination-not-empty',
    );
    if (blamesDrive) await requireStillThere(extraction, check);
    throw error;
  }
}
