import { throwIfFailed } from '../io/failures';
import { Problem, throwIfCancelled } from '../problem';
import type { DestinationCheck, Extraction } from './preflight';
import { compareWithImage, type PhaseControl } from './readBack';
import type { Survey } from './survey';

const pathsOf = ({ plan }: Extraction, indexes: number[]) => indexes.flatMap((index) => plan.files[index]?.path ?? []);

/** The proof that a partial copy is still only the app's: every file it finished equals the image. */
async function requireUnedited(extraction: Extraction, present: Survey, control: PhaseControl): Promise<void> {
  if (present.foreignPath !== undefined) throw new Problem('destination-not-empty', { path: present.foreignPath });
  if (present.finished.length === 0) return;
  const finished = new Set(present.finished);
  const { differing } = await compareWithImage(extraction, 'checking', (index) => finished.has(index), control);
  if (differing.length > 0) throw new Problem('destination-not-empty', { path: pathsOf(extraction, differing)[0] });
  throwIfCancelled(control.signal);
}

async function remove({ io, folder }: Extraction, paths: string[]): Promise<void> {
  if (paths.length > 0) throwIfFailed(await io.remove({ folder, paths }));
}

export async function removeUnfinishedFiles(
  extraction: Extraction,
  { present }: DestinationCheck,
  control: PhaseControl,
) {
  await requireUnedited(extraction, present, control);
  const unfinished = present.unfinished.map((file) => file.index);
  await remove(extraction, pathsOf(extraction, unfinished));
}

export async function removePartialCopy(extraction: Extraction, check: DestinationCheck, control: PhaseControl) {
  await removeUnfinishedFiles(extraction, check, control);
  const { finished, markers, folders } = check.present;
  // Backwards, so the boot loaders go first and each folder after what it held.
  const files = pathsOf(
    extraction,
    [...finished].sort((a, b) => b - a),
  );
  await remove(extraction, [...files, ...markers, ...[...folders].reverse()]);
}
