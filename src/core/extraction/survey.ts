import { fat32Key } from '../fat32';
import { valueOf } from '../io/failures';
import { forEachPaced } from '../pace';
import { joinPath } from '../paths';
import type { FolderEntry, ImageIo, Place } from '../ports/imageIo';
import { type Journal, MARK } from './journal';
import type { Plan } from './plan';
import { classifyEntry } from './systemEntries';

/** What a destination holds. Files are indexes into the plan. */
export interface Survey {
  /** The first thing found that is neither the system's nor, by the journal, the app's. */
  foreignPath?: string;
  finished: number[];
  unfinished: { index: number; sizeBytes: number }[];
  /** The plan's folders that exist, parents first. */
  folders: string[];
  /** Marker files that a system left inside those folders. */
  markers: string[];
}

async function indexOwnEntries(plan: Plan, journal: Journal | undefined) {
  const files = new Map<string, number>();
  const folders = new Set<string>();
  if (journal) {
    await forEachPaced(plan.folders, (path) => folders.add(fat32Key(path)));
    await forEachPaced(plan.files, ({ path }, index) => {
      if (journal.marks[index] !== MARK.untouched) files.set(fat32Key(path), index);
    });
  }
  return { files, folders };
}

export async function surveyDestination(io: ImageIo, folder: Place, plan: Plan, journal?: Journal): Promise<Survey> {
  const own = await indexOwnEntries(plan, journal);
  const survey: Survey = { finished: [], unfinished: [], folders: [], markers: [] };
  let nextLevel = [''];

  function visit(parent: string, { name, isFolder, sizeBytes }: FolderEntry): void {
    const path = joinPath(parent, name);
    const index = isFolder ? undefined : own.files.get(fat32Key(path));
    if (index !== undefined) {
      const plannedBytes = plan.files[index]?.sizeBytes ?? 0;
      const isFinished = journal?.marks[index] === MARK.finished;
      if (isFinished ? sizeBytes !== plannedBytes : sizeBytes > plannedBytes) survey.foreignPath ??= path;
      else if (isFinished) survey.finished.push(index);
      else survey.unfinished.push({ index, sizeBytes });
    } else if (isFolder && own.folders.has(fat32Key(path))) {
      survey.folders.push(path);
      nextLevel.push(path);
    } else {
      const owner = classifyEntry(path, isFolder);
      if (owner === 'user') survey.foreignPath ??= path;
      else if (owner === 'look-inside') nextLevel.push(path);
      else if (own.folders.has(fat32Key(parent))) survey.markers.push(path);
    }
  }

  while (nextLevel.length > 0 && survey.foreignPath === undefined) {
    const paths = nextLevel;
    nextLevel = [];
    const listings = valueOf(await io.list({ folder, paths }));
    for (const [at, parent] of paths.entries()) await forEachPaced(listings[at] ?? [], (entry) => visit(parent, entry));
  }
  return survey;
}
