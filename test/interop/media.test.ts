import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { extract } from '../../dev/probe/extract';
import { MIB } from '../../src/core/limits';
import { writeFixture } from '../fixtures';
import { BOOT_MARKER } from '../images/loaders';
import { buildKaliShaped, buildWindowsShaped } from '../images/shaped';
import { run } from '../images/tools';
import { copyStoppingAfter, prepareExtraction } from '../support/extracting';
import { scratchFolder, snapshotOf } from '../support/scratch';
import { KALI } from '../support/sources';
import { newFat32Volume, whileMounted } from './fat32';

const home = fs.mkdtempSync(join(tmpdir(), 'media-'));
const IMAGES = { Windows: join(home, 'windows.iso'), Kali: join(home, KALI.imageName) };

beforeAll(() => {
  buildWindowsShaped(IMAGES.Windows, 2 * MIB);
  buildKaliShaped(IMAGES.Kali, 8 * MIB, 1200);
});
afterAll(() => fs.rmSync(home, { recursive: true }));

async function extracted(image, folder = scratchFolder()) {
  expect(await extract(image, folder, {})).toMatchObject({ state: 'completed', failures: [] });
  return folder;
}

function readByMtools(volume) {
  const folder = scratchFolder();
  run('mcopy', ['-s', '-i', volume, '::', folder]);
  return snapshotOf(folder);
}

test('a Windows-shaped image extracts as 7-Zip extracts it', async () => {
  const reference = scratchFolder();
  run('7zz', ['x', `-o${reference}`, IMAGES.Windows]);
  expect(snapshotOf(await extracted(IMAGES.Windows))).toEqual(snapshotOf(reference));
});

test('a Kali-shaped image extracts to exactly what its md5sum.txt lists', async () => {
  const cwd = await extracted(IMAGES.Kali);
  const checked = run('md5sum', ['--check', 'md5sum.txt'], { cwd }).replaceAll(': OK', '').trim().split('\n');
  expect(run('find', ['.', '!', '-type', 'd'], { cwd }).trim().split('\n').sort()).toEqual(
    [...checked, './md5sum.txt'].sort(),
  );
  expect(checked).toEqual(expect.arrayContaining(['./doc/index.html', './.disk/info', expect.stringContaining('%3a')]));
});

describe.each(Object.entries(IMAGES))('%s-shaped media', (_, image) => {
  test('on a FAT32 image passes fsck.fat and starts its loader under UEFI', async () => {
    const [folder, volume] = [await extracted(image), newFat32Volume(64)];
    run('mcopy', ['-s', '-i', volume, ...fs.readdirSync(folder), '::'], { cwd: folder });
    run('fsck.fat', ['-n', volume]);
    const machine = [
      '-machine',
      'q35',
      '-m',
      '256',
      '-bios',
      '/usr/share/ovmf/OVMF.fd',
      '-nic',
      'none',
      '-display',
      'none',
      '-serial',
      'stdio',
    ];
    const stick = [
      '-device',
      'qemu-xhci',
      '-drive',
      `if=none,id=stick,format=raw,file=${volume}`,
      '-device',
      'usb-storage,drive=stick',
    ];
    expect(run('timeout', ['180', 'qemu-system-x86_64', ...machine, ...stick])).toContain(BOOT_MARKER);
  });

  test('extracts straight onto a mounted FAT32 volume', async () => {
    const volume = newFat32Volume(64);
    await whileMounted(volume, (folder) => extracted(image, folder));
    run('fsck.fat', ['-n', volume]);
    expect(readByMtools(volume)).toEqual(snapshotOf(await extracted(image)));
  });

  test('with one flipped byte is caught by the read-back', async () => {
    const { run: runJob, io, folder, plan } = await prepareExtraction(image);
    const { path } = plan.files.findLast((file) => file.sizeBytes > 50_000);
    function compareAfterFlip(batch, literals) {
      if (batch.files.includes(path))
        fs.writeFileSync(
          join(folder, path),
          fs.readFileSync(join(folder, path)).map((byte, at) => byte ^ (at === 49_999)),
        );
      return io.compare(batch, literals);
    }
    await expect(runJob({}, { compare: compareAfterFlip })).rejects.toMatchObject({
      code: 'read-back-differs',
      details: { path },
    });
  });
});

test('a mounted FAT32 volume that fills up is left sound and unbootable, and the job can be continued', async () => {
  const volume = newFat32Volume(64);
  await whileMounted(volume, async (folder) => {
    const { run: runJob, io } = await prepareExtraction(IMAGES.Windows, { folder });
    const ballast = join(folder, 'ballast');
    function copyAfterFilling(batch, literals) {
      if (!fs.existsSync(ballast)) fs.writeFileSync(ballast, Buffer.alloc(52 * MIB));
      return io.copy(batch, literals);
    }
    await expect(runJob({}, { copy: copyAfterFilling })).rejects.toMatchObject({
      // This driver tells neither its free space nor why a write failed.
      code: 'write-failed',
      details: { path: expect.any(String) },
    });
    expect(fs.readdirSync(join(folder, 'efi/boot'))).toEqual([]);
    fs.rmSync(ballast);
    await runJob();
  });
  run('fsck.fat', ['-n', volume]);
  expect(readByMtools(volume)).toEqual(snapshotOf(await extracted(IMAGES.Windows)));
});

test.each(['kill', 'EIO'])(
  'a job with a split, stopped by %s at each point and continued, gives the same tree',
  async (how) => {
    const image = writeFixture('windows', scratchFolder());
    const prepare = async () => {
      const job = await prepareExtraction(image, { limits: { maxFileBytes: 12_000, partBytes: 9000 } });
      // Only the WIM is meant to be too large.
      job.plan.obstacles.length = 0;
      return job;
    };
    const whole = await prepare();
    await whole.run();
    const sliceCount = whole.plan.files.reduce((sum, file) => sum + Math.max(1, file.pieces.length), 0);
    for (let slices = 0; slices < sliceCount; slices++) {
      const job = await prepare();
      await expect(job.run({}, { copy: copyStoppingAfter(job.io, slices, how) })).rejects.toThrow();
      await job.run();
      expect(run('diff', ['-r', whole.folder, job.folder])).toBe('');
    }
  },
);
