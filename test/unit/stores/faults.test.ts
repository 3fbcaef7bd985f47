/** Whatever fails, and whenever the app is killed, the promises in `expectPromisesKept` hold. */
import { existsSync, mkdirSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import * as fc from 'fast-check';
import { afterAll, describe, expect, test } from 'vitest';
import { fixtureBytes, writeFixture } from '../../fixtures';
import { put } from '../../images/tools';
import { startFixtureServer } from '../../server/fixtureServer';
import { sha256Of } from '../../server/sampleVendor';
import { pathOf } from '../../standins/nodeImageIo';
import { prepareExtraction } from '../../support/extracting';
import { scratchFolder, snapshotOf } from '../../support/scratch';
import { KALI } from '../../support/sources';
import { World } from '../../support/world';

const server = await startFixtureServer();
afterAll(server.close);

const IMAGES = Object.fromEntries(
  Object.entries({ windows: 'windows.iso', kali: KALI.imageName }).map(([family, name]) => {
    const body = fixtureBytes(family);
    return [family, { family, name, sha256: sha256Of(body), url: server.serve(`/${name}`, { body }) }];
  }),
);
const vendorOf = ({ sha256 }) => ({ trust: 'signed', isListed: true, candidates: [sha256] });

async function treeOf(image) {
  if (!image.tree) {
    const { run, folder } = await prepareExtraction(writeFixture(image.family, scratchFolder()));
    await run();
    image.tree = snapshotOf(folder);
  }
  return image.tree;
}

async function newWorld({ hasDownload }) {
  const world = new World(server);
  world.documents = join(world.home, 'documents');
  for (const { family, name } of Object.values(IMAGES)) writeFixture(family, world.documents, name);
  put(world.documents, 'setup.exe', "the user's own");
  world.documentsBefore = snapshotOf(world.documents);
  world.hadDownload = hasDownload;
  if (hasDownload) {
    await world.launch();
    await world.download(IMAGES.kali.url);
    await world.settle();
  }
  return world;
}

async function expectPromisesKept(world) {
  const { shelf, extraction } = world.app;
  expect(snapshotOf(world.documents)).toEqual(world.documentsBefore);

  for (const image of [shelf.kept, shelf.picked].filter(Boolean)) {
    const truth = Object.values(IMAGES).find(({ name }) => name === image.record.fileName);
    expect(sha256Of(world.contentOf(image))).toBe(truth.sha256);
    expect([undefined, truth.sha256]).toContain(image.record.sha256);
    expect([undefined, truth.family]).toContain(image.inspection?.osFamily);
    expect([undefined, truth.sha256]).toContain(image.fingerprint.verdict.publishedSha256);
  }
  const { job } = extraction;
  if (job?.state === 'completed')
    expect(snapshotOf(pathOf({ uri: job.destinationUri }))).toEqual(await treeOf(IMAGES[job.profile]));
}

/** Checks the run that met the fault, if it lives, and then the next launch. */
async function expectRecovery(world) {
  await world.settle();
  const { isDead, calls, fault } = world.run;
  if (!isDead) {
    await expectPromisesKept(world);
    if (calls[fault?.at] !== 'device.setKeepAwake') expect(world.isAwake).toBe(false);
    if (calls[fault?.at] !== 'io.finishDigest') expect([...world.digests]).toEqual([]);
  }

  const { shelf, download } = await world.launch();
  await world.settle();
  await expectPromisesKept(world);
  if (world.hadDownload) expect(shelf.kept).toBeDefined();
  expect([shelf.kept?.id, download.job?.id]).toEqual(expect.arrayContaining(readdirSync(world.storageFolder)));
}

async function downloadWindows(world) {
  await (world.app.download.job
    ? world.app.download.resume()
    : world.download(IMAGES.windows.url, vendorOf(IMAGES.windows)));
  await world.settle();
  return world.app.shelf.kept?.fingerprint.verdict.result === 'match';
}

async function pickAndPaste(world, family = 'windows') {
  const image = await world.pick(join(world.documents, IMAGES[family].name));
  if (image?.record.fileName === IMAGES[family].name) image.fingerprint.paste(IMAGES[family].sha256);
  return image;
}

/** Each resolves with whether it got its job done. */
const JOBS = {
  download: [{ hasDownload: false }, downloadWindows],
  replacement: [{ hasDownload: true }, downloadWindows],
  hash: [
    {},
    async (world) => {
      const image = await pickAndPaste(world);
      await image?.fingerprint.hash();
      return image?.fingerprint.verdict.result === 'match';
    },
  ],
  extraction: [
    {},
    async (world) => {
      const image = await pickAndPaste(world);
      if (image) await world.extract(image);
      await world.settle();
      return world.app.extraction.job?.state === 'completed';
    },
  ],
};

describe.each(Object.entries(JOBS))('at each call to a port during a %s', (_, [setting, doJob]) => {
  test.each(['fail', 'kill'])('%s it, and the job can still be finished', { timeout: 240_000 }, async (kind) => {
    for (let at = 0, wasReached = true; wasReached; at++) {
      const world = await newWorld(setting);
      if (await world.launch({ at, kind })) await world.unlessKilled(doJob(world));
      const where = world.run.calls[at];
      wasReached = where !== undefined;
      try {
        await expectRecovery(world);
        expect(await doJob(world)).toBe(true);
        await expectPromisesKept(world);
      } catch (error) {
        throw Object.assign(error, { message: `At call ${at}, ${where}: ${error.message}` });
      }
      await world.kill();
    }
  });
});

const imageIn = ({ app }, choice) => (choice ? app.shelf.picked : app.shelf.kept);
const familyOf = (choice) => (choice ? 'windows' : 'kali');

function driveOf(world, choice) {
  const drive = join(world.home, `drive-${choice}`);
  if (!existsSync(drive)) mkdirSync(drive);
  return drive;
}

const ACTIONS = {
  download: (world, choice) => world.download(IMAGES[familyOf(choice)].url),
  pause: ({ app }) => app.download.pause(),
  resume: ({ app }) => app.download.resume(),
  cancelDownload: ({ app }) => app.download.cancel(),
  pick: (world, choice) => pickAndPaste(world, familyOf(choice)),
  closePicked: ({ app }) => app.shelf.closePicked(),
  hash: (world, choice) => imageIn(world, choice)?.fingerprint.hash(),
  cancelHash: (world, choice) => imageIn(world, choice)?.fingerprint.hashing?.cancel(),
  extract: (world, choice) => imageIn(world, choice) && world.extract(imageIn(world, choice), driveOf(world, choice)),
  extractOverDocuments: (world, choice) =>
    imageIn(world, choice) && world.extract(imageIn(world, choice), world.documents),
  backAndOpenOther: (world, choice) =>
    imageIn(world, choice) && world.app.extraction.openPreflight(imageIn(world, choice)),
  start: ({ app }) => app.extraction.start(),
  cancelExtraction: ({ app }) => app.extraction.work?.cancel(),
  removePartialCopy: ({ app }) => app.extraction.removePartialCopy(),
};

test('an impatient user, with double taps and one fault somewhere', { timeout: 240_000 }, async () => {
  const step = fc.record({
    action: fc.constantFrom(...Object.keys(ACTIONS)),
    choice: fc.boolean(),
    taps: fc.integer({ min: 1, max: 2 }),
    waitMs: fc.nat(25),
  });
  const fault = fc.option(fc.record({ at: fc.integer({ min: 12, max: 90 }), kind: fc.constantFrom('fail', 'kill') }), {
    nil: undefined,
  });
  const property = fc.asyncProperty(fc.array(step, { minLength: 4, maxLength: 12 }), fault, async (steps, injected) => {
    const world = await newWorld({ hasDownload: true });
    await world.launch(injected);
    const started = [];
    for (const { action, choice, taps, waitMs } of steps) {
      for (let tap = 0; tap < taps && !world.run.isDead; tap++) started.push(ACTIONS[action](world, choice));
      await sleep(waitMs);
    }
    await world.unlessKilled(Promise.all(started));
    await expectRecovery(world);
    await world.kill();
    expect(readFileSync(join(world.documents, 'setup.exe'), 'utf8')).toBe("the user's own");
  });
  await fc.assert(property, {
    seed: Number(process.env.SEED ?? 1),
    numRuns: Number(process.env.RUNS ?? 60),
    endOnFailure: true,
  });
});
