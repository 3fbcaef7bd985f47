import { FAT32_MAX_FILE_BYTES } from '../fat32';
import type { ByteSource } from '../image/byteSource';
import type { FileEntry, FileTree } from '../image/fileTree';
import { readOpticalTree } from '../image/opticalTree';
import { findInstallImages } from '../image/systems/windows';
import { MIB } from '../limits';
import { forEachPaced, sortPaced } from '../pace';
import { isProblem, type Reason, reasonOf } from '../problem';
import { findNameProblems } from './nameCheck';
import { firstOffsetOf, type PlannedFile } from './plannedFile';
import { type SizeLimits, splitWim } from './splitWim';

/** All that an extraction writes. The preflight, the copy and the read-back work from the same plan. */
export interface Plan {
  /** Parents first. */
  folders: string[];
  /** In writing order: as they lie in the image, then the boot loaders. */
  files: PlannedFile[];
  firstLoader: number;
  totalBytes: number;
  /** Links to folders or to nothing, and devices. FAT32 has no form for them. */
  skipped: string[];
  /** The install images that are too large and that the plan holds in parts, if the user agrees. */
  splits: Reason[];
  /** What no choice of the user's can lift. */
  obstacles: Reason[];
}

const FAT32_LIMITS: SizeLimits = { maxFileBytes: FAT32_MAX_FILE_BYTES, partBytes: 3800 * MIB };
const MAX_OBSTACLES = 20;
const LOADER = /^(efi\/.+\.efi|bootmgr|bootmgr\.efi|bootmgfw\.efi|isolinux\/isolinux\.bin)$/i;
const FIRMWARE_ENTRY = /^efi\/boot\/boot\w+\.efi$/i;

const asPlanned = ({ path, sizeBytes, extents }: FileEntry): PlannedFile => ({ path, sizeBytes, pieces: extents });

async function sortEntries(tree: FileTree, maxFileBytes: number) {
  const folders: string[] = [];
  const fitting: PlannedFile[] = [];
  const large: FileEntry[] = [];
  const skipped: string[] = [];
  await forEachPaced(tree.entries, (entry) => {
    const file = tree.asFile(entry);
    if (!file) (entry.kind === 'folder' ? folders : skipped).push(entry.path);
    else if (file.sizeBytes > maxFileBytes) large.push(file);
    else fitting.push(asPlanned(file));
  });
  return { folders, fitting, large, skipped };
}

async function planLargeFiles(source: ByteSource, tree: FileTree, large: FileEntry[], limits: SizeLimits) {
  const installPaths = findInstallImages(tree).map((file) => file.path);
  const files: PlannedFile[] = [];
  const splits: Reason[] = [];
  const obstacles: Reason[] = [];
  for (const file of large) {
    const details = { path: file.path, actualBytes: file.sizeBytes };
    if (!installPaths.includes(file.path)) {
      files.push(asPlanned(file));
      obstacles.push({ code: 'file-too-large', ...details });
      continue;
    }
    try {
      files.push(...(await splitWim(source, file, limits)));
      splits.push({ code: 'large-wim', ...details });
    } catch (error) {
      if (!isProblem(error, 'solid-esd', 'wim-blob-too-large', 'wim-malformed', 'file-too-large')) throw error;
      files.push(asPlanned(file));
      obstacles.push({ code: 'large-wim', ...details }, reasonOf(error));
    }
  }
  return { files, splits, obstacles };
}

/** Loaders go last, and the one that firmware starts last of all, so a half-written drive does not look bootable. */
async function inWritingOrder(files: PlannedFile[]) {
  const data: PlannedFile[] = [];
  const loaders: PlannedFile[] = [];
  await forEachPaced(await sortPaced(files, firstOffsetOf), (file) =>
    (LOADER.test(file.path) ? loaders : data).push(file),
  );
  const ordered = await sortPaced(loaders, (file) => Number(FIRMWARE_ENTRY.test(file.path)));
  return { files: data.concat(ordered), firstLoader: data.length };
}

export async function planTree(source: ByteSource, tree: FileTree, limits = FAT32_LIMITS): Promise<Plan> {
  const { folders, fitting, large, skipped } = await sortEntries(tree, limits.maxFileBytes);
  const { files: parts, splits, obstacles } = await planLargeFiles(source, tree, large, limits);
  const { files, firstLoader } = await inWritingOrder(fitting.concat(parts));
  const nameProblems = await findNameProblems(folders.concat(files.map((file) => file.path)));
  return {
    folders,
    files,
    firstLoader,
    totalBytes: files.reduce((sum, file) => sum + file.sizeBytes, 0),
    skipped,
    splits,
    obstacles: obstacles.concat(nameProblems).slice(0, MAX_OBSTACLES),
  };
}

export async function planExtraction(source: ByteSource, limits = FAT32_LIMITS): Promise<Plan> {
  return planTree(source, await readOpticalTree(source), limits);
}

export const blockersOfPlan = (plan: Plan, choice: { splitWim: boolean }): Reason[] =>
  choice.splitWim ? plan.obstacles : [...plan.splits, ...plan.obstacles];
