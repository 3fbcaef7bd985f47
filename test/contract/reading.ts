import { execFileSync } from 'node:child_process';
import { closeSync, openSync, readFileSync, truncateSync, utimesSync, writeSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { hashImage } from '../../src/core/io/imageDigest';
import { locateImage } from '../../src/core/io/imageFile';
import { GIB, MIB } from '../../src/core/limits';
import { noise } from '../images/tools';
import { sha256Of } from '../server/sampleVendor';
import { placeAt } from '../standins/nodeImageIo';
import { scratchFolder } from '../support/scratch';
import { batchOf, extent, imageOf } from './requests';

/** `subject.io` gives every read back short. */
export function readingContract(subject) {
  const hash = async (path, control) => hashImage(subject.io, await locateImage(subject.io, placeAt(path)), control);

  test('tells the size and time of a file with an Arabic and %3a name', async () => {
    const path = imageOf('12345', 'صورة %3a #1?.iso');
    utimesSync(path, 1_800_000_000, 1_800_000_000);
    expect(await subject.io.fileFacts(placeAt(path))).toEqual({
      value: { sizeBytes: 5, modifiedMs: 1_800_000_000_000, canSeek: true },
    });
  });

  test('blames the image for a file that is gone or ends early', async () => {
    const path = imageOf('12345');
    expect(await subject.io.fileFacts(placeAt(`${path}.gone`))).toEqual({
      failure: { side: 'image', operation: 'open', errno: 'ENOENT' },
    });
    expect(await subject.io.read({ image: placeAt(path), offset: 3, length: 3 })).toEqual({
      failure: { side: 'image', operation: 'read', errno: 'EOF' },
    });
  });

  test('reads and copies past 4 GiB', async () => {
    const path = imageOf('');
    const bytes = noise('far', 300_000);
    const offset = 5 * GIB + 7;
    const file = openSync(path, 'r+');
    writeSync(file, bytes, 0, bytes.length, offset);
    closeSync(file);

    const { value } = await subject.io.read({ image: placeAt(path), offset, length: bytes.length });
    expect(sha256Of(value)).toBe(sha256Of(bytes));
    const folder = scratchFolder();
    await subject.io.copy(...batchOf(path, folder, { far: [extent(offset, bytes.length)] }));
    expect(sha256Of(readFileSync(join(folder, 'far')))).toBe(sha256Of(bytes));
  });

  test.each([0, 1, 55, 56, 63, 64, 65, 8 * MIB - 1, 8 * MIB, 8 * MIB + 1, 25 * MIB])(
    'hashes %i bytes',
    async (length) => {
      const bytes = noise('hash', length);
      expect(await hash(imageOf(bytes))).toBe(sha256Of(bytes));
    },
  );

  test('reports progress, and stops when cancelled', async () => {
    const path = imageOf('');
    truncateSync(path, 64 * GIB);
    const abort = new AbortController();
    const reports = [];
    const onProgress = ({ bytes }) => reports.push(bytes) === 2 && abort.abort();
    await expect(hash(path, { signal: abort.signal, onProgress })).rejects.toMatchObject({ code: 'cancelled' });
    expect(reports[1]).toBeGreaterThan(reports[0]);
  });

  test('knows a file that cannot seek, and copies it', async () => {
    const [pipe, target] = ['pipe', 'copy/a.iso'].map((name) => join(scratchFolder(), name));
    execFileSync('mkfifo', [pipe]);
    expect((await subject.io.fileFacts(placeAt(pipe))).value.canSeek).toBe(false);
    const bytes = noise('piped', 3 * MIB);
    const [done] = await Promise.all([
      subject.io.spool({ taskId: 'spool', image: placeAt(pipe), target: placeAt(target) }),
      writeFile(pipe, bytes),
    ]);
    expect(done).toEqual({});
    expect(sha256Of(readFileSync(target))).toBe(sha256Of(bytes));
  });
}
