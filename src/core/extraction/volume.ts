import { directoryBytesFor, FAT32_MIN_CLUSTERS } from '../fat32';
import { KIB } from '../limits';
import { forEachPaced } from '../pace';
import { nameOf, parentOf } from '../paths';
import type { FolderFacts } from '../ports/imageIo';
import type { Plan } from './plan';
import type { Survey } from './survey';

export const DESTINATION_FILE_SYSTEMS = ['fat32', 'other', 'unknown'] as const;
export type DestinationFs = (typeof DESTINATION_FILE_SYSTEMS)[number];

/** Any other name, such as FUSE's or a provider's, hides what lies beneath it. */
const KNOWN_NOT_FAT = /^(t?exfat|t?ntfs3?|ext[234]|f2fs|btrfs|xfs|zfs|apfs|hfs(plus)?|udf|iso9660|tmpfs|overlay)$/;
const DARWIN_FAT32_SUBTYPE = 2;
const LARGEST_USUAL_CLUSTER = 32 * KIB;

/** A mount that keeps no count of its blocks answers with zeros, and is not full. */
export const withoutBlankSizes = (facts: FolderFacts): FolderFacts =>
  facts.totalBytes === 0 ? { ...facts, totalBytes: undefined, freeBytes: undefined, clusterBytes: undefined } : facts;

export function fileSystemOf({
  fileSystem = '',
  fileSystemSubtype,
  totalBytes,
  clusterBytes,
}: FolderFacts): DestinationFs {
  if (fileSystem === 'msdos' && fileSystemSubtype !== undefined) {
    return fileSystemSubtype === DARWIN_FAT32_SUBTYPE ? 'fat32' : 'other';
  }
  // Linux has one name for FAT12, 16 and 32, which differ by their count of clusters.
  if ((fileSystem === 'vfat' || fileSystem === 'msdos') && totalBytes && clusterBytes) {
    return totalBytes / clusterBytes >= FAT32_MIN_CLUSTERS ? 'fat32' : 'other';
  }
  return KNOWN_NOT_FAT.test(fileSystem) ? 'other' : 'unknown';
}

/** The free space that the plan still needs, with each file and folder in whole clusters. */
export async function neededBytesFor(
  plan: Plan,
  present: Survey,
  clusterBytes = LARGEST_USUAL_CLUSTER,
): Promise<number> {
  const inClusters = (bytes: number) => Math.ceil(bytes / clusterBytes) * clusterBytes;
  const directoryBytes = new Map<string, number>();
  const addName = (folder: string, name: string) =>
    directoryBytes.set(folder, (directoryBytes.get(folder) ?? 0) + directoryBytesFor(name));
  // The root's first cluster exists already.
  let needed = -clusterBytes;

  await forEachPaced(plan.folders, (path) => {
    addName(parentOf(path), nameOf(path));
    addName(path, '..');
  });
  await forEachPaced(plan.files, ({ path, sizeBytes }) => {
    addName(parentOf(path), nameOf(path));
    needed += inClusters(sizeBytes);
  });
  for (const bytes of directoryBytes.values()) needed += inClusters(bytes);

  needed -= present.folders.length * clusterBytes;
  for (const index of present.finished) needed -= inClusters(plan.files[index]?.sizeBytes ?? 0);
  for (const { sizeBytes } of present.unfinished) needed -= inClusters(sizeBytes);
  return Math.max(0, needed);
}
