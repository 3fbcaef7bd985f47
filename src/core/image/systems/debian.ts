import { type ByteSource, sourceOfExtents } from '../byteSource';
import { utf8 } from '../fields';
import type { FileTree } from '../fileTree';

const MAX_RELEASE_BYTES = 300;

/** Debian's tools, which Kali and Ubuntu use too, name the release in the first line of `/.disk/info`. */
export async function readRelease(source: ByteSource, tree: FileTree): Promise<string | undefined> {
  const info = tree.findFile('.disk/info');
  if (!info) return undefined;
  const bytes = await sourceOfExtents(source, info.extents).read(0, Math.min(info.sizeBytes, MAX_RELEASE_BYTES));
  return /\S.*/.exec(utf8(bytes))?.[0].trim();
}

export const isKaliRelease = (release: string | undefined) => /^Kali\b/i.test(release ?? '');
