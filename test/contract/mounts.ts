import { readdirSync, readlinkSync } from 'node:fs';
import { expect, onTestFinished, test, vi } from 'vitest';
import { MIB } from '../../src/core/limits';
import { noise, run } from '../images/tools';
import { placeAt } from '../standins/nodeImageIo';
import { scratchFolder } from '../support/scratch';
import { batchOf, extent, imageOf } from './requests';
import { transferHelpers } from './transfer';

const BYTES = noise('image', 3 * MIB);

/** The part of the contract that needs Linux and root. */
export function mountsContract(subject) {
  /** A host sees only the mounts that existed when it started. */
  async function mounted(mountArguments, asStorage = false) {
    const folder = scratchFolder();
    run('mount', [...mountArguments, folder]);
    onTestFinished(async () => {
      run('umount', ['--lazy', folder]);
      await subject.relaunch();
    });
    await subject.relaunch(asStorage ? { storageFolder: folder } : {});
    return folder;
  }
  const smallDisk = (options = 'rw') => ['-t', 'tmpfs', '-o', `size=1m,${options}`, 'tmpfs'];

  test('names the file that fills the disk, and leaves nothing open', async () => {
    const [folder, image] = [await mounted(smallDisk()), imageOf(BYTES)];
    expect(
      await subject.io.copy(...batchOf(image, folder, { fits: [extent(0, 100)], big: [extent(0, 2 * MIB)] })),
    ).toEqual({
      failure: { side: 'destination', operation: 'write', errno: 'ENOSPC', path: 'big' },
      filesBegun: 2,
      filesFlushed: 1,
    });
    await vi.waitFor(() =>
      expect(openPathsOf(subject.pid).filter((path) => path === image || path.includes(folder))).toEqual([]),
    );
  });

  test('knows a read-only destination', async () => {
    const folder = await mounted(smallDisk('ro'));
    expect((await subject.io.folderFacts(placeAt(folder))).value.isReadOnly).toBe(true);
    expect((await subject.io.copy(...batchOf(imageOf(BYTES), folder, { a: [] }))).failure.errno).toBe('EROFS');
  });

  test('says that a download filled the disk', async () => {
    await mounted(smallDisk(), true);
    const { start, serve, until } = transferHelpers(subject);
    await start(serve({ body: BYTES }).url);
    await until({ phase: 'stopped', failure: { layer: 'disk', errno: 'ENOSPC' } });
  });

  test('flushes to the device, and reads back from it and not from the cache', async () => {
    const device = imageOf(Buffer.alloc(16 * MIB), 'device');
    run('mkfs.ext4', ['-q', '-b', '4096', device]);
    const folder = await mounted(['-o', 'loop', device]);
    const batch = () => batchOf(imageOf('a marker on the device'), folder, { file: [extent(0, 22)] });
    await subject.io.copy(...batch());
    expect(await subject.io.compare(...batch())).toEqual({ differing: [], bypassedCache: true });

    const [offset] = run('grep', ['-abo', 'a marker on the device', device]).split(':');
    run('dd', [`of=${device}`, 'bs=1', `seek=${offset}`, 'conv=notrunc'], { input: 'A' });
    expect(await subject.io.compare(...batch())).toEqual({ differing: [0], bypassedCache: true });
  });
}

function openPathsOf(pid) {
  return readdirSync(`/proc/${pid}/fd`).flatMap((descriptor) => {
    try {
      return readlinkSync(`/proc/${pid}/fd/${descriptor}`);
    } catch {
      return [];
    }
  });
}
