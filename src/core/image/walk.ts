import { forEachPaced, pace } from '../pace';
import { joinPath } from '../paths';
import { Problem } from '../problem';
import { type Extent, totalLength } from './byteSource';
import { FileTree } from './fileTree';
import { requireWithinLimit, tallyAgainst } from './limit';

/** One item of a folder, as a file system's reader reports it. A folder is known by where it is recorded. */
export type Child = { name: string } & (
  | { kind: 'folder'; location: number }
  | { kind: 'file'; extents: Extent[] }
  | { kind: 'link'; target: string }
  | { kind: 'special' }
);

const isOneName = (name: string) => name !== '' && name !== '.' && name !== '..' && !name.includes('/');

/** Builds the tree from a reader's folders, with the checks that every file system needs. */
export async function walkFolders(
  imageBytes: number,
  rootLocation: number,
  readFolder: (location: number) => Promise<Child[]>,
): Promise<FileTree> {
  const tree = new FileTree();
  const countPathLength = tallyAgainst('totalPathLength');
  const seen = new Set([rootLocation]);
  const folders = [{ location: rootLocation, path: '', depth: 0 }];

  for (const folder of folders) {
    requireWithinLimit('depth', folder.depth);
    await forEachPaced(await readFolder(folder.location), (child) => {
      const path = joinPath(folder.path, child.name);
      if (!isOneName(child.name)) throw new Problem('image-malformed');
      requireWithinLimit('entries', tree.entries.length + 1);
      requireWithinLimit('pathLength', path.length);
      countPathLength(path.length);

      if (child.kind === 'file') {
        const extents = child.extents.filter((extent) => extent.length > 0);
        if (extents.some(({ offset, length }) => offset + length > imageBytes)) throw new Problem('image-malformed');
        tree.add({ kind: 'file', path, extents, sizeBytes: totalLength(extents) });
      } else if (child.kind === 'link') {
        requireWithinLimit('pathLength', child.target.length);
        countPathLength(child.target.length);
        tree.add({ kind: 'link', path, target: child.target });
      } else {
        tree.add({ kind: child.kind, path });
      }

      if (child.kind === 'folder') {
        // A folder met twice contains itself, or unfolds a small image into an endless one.
        if (seen.has(child.location)) throw new Problem('image-malformed');
        seen.add(child.location);
        folders.push({ location: child.location, path, depth: folder.depth + 1 });
      }
    });
    await pace();
  }
  return tree;
}
