import { access, constants, readFile, realpath, stat, statfs } from 'node:fs/promises';
import { homedir } from 'node:os';
import { basename, join } from 'node:path';
import type { FolderFacts } from '../../../src/core/ports/imageIo';

type VolumeFacts = Pick<FolderFacts, 'fileSystem' | 'isRemovable' | 'isVolumeRoot'>;

const unescapeMountPath = (path: string) =>
  path.replace(/\\([0-7]{3})/g, (_, octal: string) => String.fromCharCode(parseInt(octal, 8)));

async function linuxVolumeOf(path: string): Promise<VolumeFacts> {
  const mounts = (await readFile('/proc/self/mountinfo', 'utf8'))
    .trim()
    .split('\n')
    .map((line) => {
      const fields = line.split(' ');
      return { device: fields[2], point: unescapeMountPath(fields[4] ?? ''), type: fields[fields.indexOf('-') + 1] };
    });
  const mount = mounts
    .filter(({ point }) => join(path, '/').startsWith(join(point, '/')))
    .sort((a, b) => a.point.length - b.point.length)
    .at(-1);
  if (mount?.type?.startsWith('fuse')) return { fileSystem: mount.type };
  const devicePath = await realpath(`/sys/dev/block/${mount?.device}`).catch(() => '');
  const isRemovable = devicePath.includes('/usb') || mount?.type === 'vfat' || mount?.type === 'exfat';
  return { fileSystem: mount?.type, isRemovable, isVolumeRoot: mount?.point === path };
}

async function volumeOf(path: string): Promise<VolumeFacts> {
  if (process.platform === 'linux') return linuxVolumeOf(path);
  return (await stat(path)).dev === (await stat(homedir())).dev ? { isRemovable: false } : {};
}

export async function folderFactsOf(folder: string): Promise<FolderFacts> {
  const path = await realpath(join(folder, '/'));
  const { bsize, blocks, bavail } = await statfs(path);
  return {
    identity: path,
    name: basename(path),
    isReadOnly: await access(path, constants.W_OK).then(
      () => false,
      () => true,
    ),
    freeBytes: bavail * bsize,
    totalBytes: blocks * bsize,
    clusterBytes: bsize,
    ...(await volumeOf(path)),
  };
}
