import { canHoldName, fat32Key } from '../fat32';
import { forEachPaced } from '../pace';
import { nameOf } from '../paths';
import type { Reason } from '../problem';

/** Names that FAT32 would refuse, change or merge. They are reported: nothing is ever renamed. */
export async function findNameProblems(paths: readonly string[]): Promise<Reason[]> {
  const problems: Reason[] = [];
  const taken = new Map<string, string>();
  await forEachPaced(paths, (path) => {
    const key = fat32Key(path);
    const otherPath = taken.get(key);
    if (!canHoldName(nameOf(path))) problems.push({ code: 'name-not-allowed', path });
    else if (otherPath !== undefined) problems.push({ code: 'name-collision', path, otherPath });
    taken.set(key, path);
  });
  return problems;
}
