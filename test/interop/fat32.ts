import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { vi } from 'vitest';
import { run } from '../images/tools';
import { scratchFolder } from '../support/scratch';

export function newFat32Volume(mebibytes) {
  const volume = join(scratchFolder(), 'fat32.img');
  run('mkfs.fat', ['-F', '32', '-C', volume, String(mebibytes * 1024)]);
  return volume;
}

/** Through FUSE, which also works under a kernel that has no FAT driver. */
export async function whileMounted(volume, work) {
  const folder = scratchFolder();
  const exited = once(spawn('fusefat', ['-f', '-s', '-o', 'rw+', volume, folder], { stdio: 'ignore' }), 'exit');
  await vi.waitFor(() => run('mountpoint', [folder]), 20_000);
  try {
    await work(folder);
  } finally {
    run('umount', [folder]);
    await exited;
  }
}
