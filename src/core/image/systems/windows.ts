import { ignoring } from '../../problem';
import { type ByteSource, sourceOfExtents } from '../byteSource';
import type { FileEntry, FileTree } from '../fileTree';
import type { WindowsFacts } from '../imageFacts';
import { type Edition, readEditions } from '../wim/wimXml';

const SETUP_ROOTS = ['', 'x64/', 'x86/'];
const INSTALL_NAMES = ['install.wim', 'install.esd', 'install.swm'];
const MAX_LISTED = 64;
const MAX_NAME_LENGTH = 120;

export function findInstallImages(tree: FileTree): FileEntry[] {
  return SETUP_ROOTS.flatMap((root) => INSTALL_NAMES.flatMap((name) => tree.findFile(`${root}sources/${name}`) ?? []));
}

const distinct = <T>(values: (T | undefined)[]) =>
  [...new Set(values)].filter((value): value is T => Boolean(value)).slice(0, MAX_LISTED);

const shortened = (texts: (string | undefined)[]) => distinct(texts.map((text) => text?.slice(0, MAX_NAME_LENGTH)));

/** Undefined unless the tree is Windows Setup. */
export async function describeWindows(source: ByteSource, tree: FileTree): Promise<WindowsFacts | undefined> {
  const installImages = findInstallImages(tree);
  if (installImages.length === 0 || !SETUP_ROOTS.some((root) => tree.findFile(`${root}bootmgr.efi`))) return undefined;

  let editions: Edition[] = [];
  for (const { extents } of installImages) {
    // A copy needs nothing from inside the WIM, so one that cannot be read only goes undescribed.
    const found = await readEditions(sourceOfExtents(source, extents)).catch(ignoring('wim-malformed'));
    editions = editions.concat(found ?? []);
  }
  return {
    editions: shortened(editions.map((edition) => edition.name)),
    builds: shortened(editions.map((edition) => edition.build)),
    architectures: distinct(editions.map((edition) => edition.architecture)),
    languages: shortened(editions.flatMap((edition) => edition.languages)),
    largestInstallImageBytes: Math.max(...installImages.map((file) => file.sizeBytes)),
  };
}
