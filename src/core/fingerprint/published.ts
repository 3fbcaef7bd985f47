import * as v from 'valibot';
import { Sha256 } from '../schemas';
import { possibleOriginalNames } from '../text';
import { type ChecksumLine, fileNamesIn, readChecksums } from './checksumText';

/** What a text says a file's fingerprint is. It is known before the file is hashed. */
export const PublishedSchema = v.object({
  /** More than one where the text names no files, as Microsoft's table by language does. */
  candidates: v.array(Sha256),
  /** False for a list of other files. Only a match means anything then: the file was renamed. */
  isListed: v.boolean(),
});

export type Published = v.InferOutput<typeof PublishedSchema>;
export type ComparisonResult = 'match' | 'mismatch' | 'file-not-listed';

const distinctHashes = (lines: readonly ChecksumLine[]) => [...new Set(lines.map((line) => line.sha256))];

/** A whole name: `a.iso` is not named by `a.iso.torrent` or `mini-a.iso`. */
export function mentions(text: string, fileName: string): boolean {
  const parts = text.toLowerCase().split(fileName.toLowerCase());
  return parts.some(
    (after, at) => at > 0 && !/[\w.+-]/.test(parts[at - 1]?.at(-1) ?? '') && !/^(\.?\w|[+-])/.test(after),
  );
}

export function findPublished(text: string, fileName: string): Published {
  const lines = readChecksums(text);
  const contexts = [...new Set(lines.map((line) => line.context))];
  for (const name of possibleOriginalNames(fileName)) {
    const naming = new Set(contexts.filter((context) => mentions(context, name)));
    if (naming.size > 0)
      return { candidates: distinctHashes(lines.filter((line) => naming.has(line.context))), isListed: true };
  }
  const listsOtherFiles = lines.length > 1 && contexts.some((context) => fileNamesIn(context).length > 0);
  return { candidates: distinctHashes(lines), isListed: !listsOtherFiles };
}

export function compareWith({ candidates, isListed }: Published, sha256: string): ComparisonResult {
  if (candidates.includes(sha256)) return 'match';
  return isListed ? 'mismatch' : 'file-not-listed';
}
