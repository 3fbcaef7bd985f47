import fs from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { removePartialCopy } from '../../../src/core/extraction/partialCopy';
import { writeFixture } from '../../fixtures';
import { put } from '../../images/tools';
import { copyStoppingAfter, prepareExtraction } from '../../support/extracting';
import { scratchFolder, snapshotOf } from '../../support/scratch';

async function interrupted(how = 'EIO') {
  const job = await prepareExtraction(writeFixture('kali', scratchFolder()));
  await expect(job.run({}, { copy: copyStoppingAfter(job.io, 8, how) })).rejects.toThrow();
  const [finished, unfinished, untouched] = [7, 8, 9].map((index) => join(job.folder, job.plan.files[index].path));
  const remove = async () => removePartialCopy(job.extraction, await job.check(), {});
  return { ...job, finished, unfinished, untouched, remove };
}

test.each(['EIO', 'ECANCELED', 'kill'])('a copy stopped by %s is continued to the same tree', async (how) => {
  const { run, check, folder, imagePath } = await interrupted(how);
  expect(await check()).toMatchObject({ hasPartialCopy: true, blockers: [] });
  await run();
  const whole = await prepareExtraction(imagePath);
  await whole.run();
  expect(snapshotOf(folder)).toEqual(snapshotOf(whole.folder));
});

test('finished files are kept, and only the unfinished one is written again', async () => {
  const { run, finished, unfinished } = await interrupted();
  for (const path of [finished, unfinished]) fs.utimesSync(path, 1, 1);
  await run();
  expect([finished, unfinished].map((path) => fs.statSync(path).mtimeMs === 1000)).toEqual([true, false]);
});

test.each([
  [
    'a finished file edited since',
    ({ finished }) => fs.writeFileSync(finished, fs.readFileSync(finished).fill('!', 0, 1)),
  ],
  ['a finished file that grew', ({ finished }) => fs.appendFileSync(finished, '!')],
  ['a file of the plan that the app never began', ({ untouched }) => fs.writeFileSync(untouched, '!')],
  ["a file of the user's among the app's", ({ folder }) => put(folder, 'pool/mine.txt', '')],
  ['no journal', ({ journals }) => journals.pop()],
  ["another image's journal", ({ journals }) => (journals[0].plan += '0')],
  ["another drive's journal", ({ journals }) => (journals[0].destination += '0')],
])('with %s, nothing is continued or removed', async (_, change) => {
  const job = await interrupted();
  change(job);
  const before = snapshotOf(job.folder);
  await expect(job.run()).rejects.toMatchObject({ code: 'destination-not-empty' });
  await expect(job.remove()).rejects.toMatchObject({ code: 'destination-not-empty' });
  expect(snapshotOf(job.folder)).toEqual(before);
});

test("removing a partial copy leaves only what was the system's", async () => {
  const { remove, folder } = await interrupted();
  for (const path of ['.DS_Store', 'pool/.DS_Store']) put(folder, path, '');
  await remove();
  expect(fs.readdirSync(folder)).toEqual(['.DS_Store']);
});
