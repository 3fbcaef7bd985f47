import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { join } from 'node:path';
import { when } from 'mobx';
import { afterAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { fixtureBytes, writeFixture } from '../../fixtures';
import { put } from '../../images/tools';
import { startFixtureServer } from '../../server/fixtureServer';
import { sha256Of } from '../../server/sampleVendor';
import { pathOf, placeAt } from '../../standins/nodeImageIo';
import { World } from '../../support/world';

const server = await startFixtureServer();
afterAll(server.close);
const [WINDOWS, LINUX] = [fixtureBytes('windows'), fixtureBytes('linux')];
const KEPT = 300_000;

async function launched({ hasDownload = false } = {}) {
  const world = new World(server);
  onTestFinished(() => world.kill());
  await world.launch();
  if (hasDownload) await world.download(server.serve('/kept.iso', { body: WINDOWS }));
  await world.settle();
  return world;
}

async function halfDownloaded(world) {
  await world.download(server.serve('/new.iso', { body: LINUX, stallAt: KEPT }));
  await vi.waitFor(async () => expect((await world.run.fetcher.status()).transfer.receivedBytes).toBe(KEPT), 20_000);
  server.serve('/new.iso', { body: LINUX });
}

const keptContent = (world) => sha256Of(world.contentOf(world.app.shelf.kept));

describe('the kept download', () => {
  test.each([{ getStatus: 500 }, { body: '<html></html>' }, { cutAt: 100 }])(
    'outlives a new one that meets %j and is cancelled',
    async (route) => {
      const world = await launched({ hasDownload: true });
      await world.download(server.serve('/new.iso', { body: LINUX, ...route }));
      await world.settle();
      await world.app.download.cancel();
      expect([keptContent(world), fs.readdirSync(world.storageFolder).length]).toEqual([sha256Of(WINDOWS), 1]);
    },
  );

  test('is not replaced without a yes, nor displaced by a picked file', async () => {
    const world = await launched({ hasDownload: true });
    world.agrees = false;
    await world.download(server.serve('/new.iso', { body: LINUX }));
    await world.pick(writeFixture('linux', world.home));
    await world.settle();
    expect([keptContent(world), world.app.download.job]).toEqual([sha256Of(WINDOWS), undefined]);
  });

  test('is no longer whole or matching once it is emptied between launches', async () => {
    const world = await launched({ hasDownload: true });
    world.app.shelf.kept.fingerprint.paste(sha256Of(WINDOWS));
    await world.app.shelf.kept.fingerprint.hash();
    fs.truncateSync(pathOf(world.app.shelf.kept.place));
    const { kept } = (await world.launch()).shelf;
    await world.settle();
    expect([kept.isAsDownloaded, kept.record.sha256, kept.inspection.reasons, kept.nextStep]).toEqual([
      false,
      undefined,
      ['file-empty'],
      'get-again',
    ]);
  });

  test.each(['{"version":1,"val', '{"version":2,"value":{}}', 'null'])(
    'and a download under way both outlive records that read %s',
    async (text) => {
      const world = await launched({ hasDownload: true });
      await halfDownloaded(world);
      await world.kill();
      for (const key of world.keyValues.keys()) world.keyValues.set(key, text);
      await world.launch();
      const { download } = await world.launch();
      expect([keptContent(world), download.job]).toMatchObject([
        sha256Of(WINDOWS),
        { state: 'paused', receivedBytes: KEPT },
      ]);
    },
  );
});

describe('a download', () => {
  test('goes on from its offset after the app is killed', async () => {
    const world = await launched();
    await halfDownloaded(world);
    await world.launch();
    await world.settle();
    expect([keptContent(world), server.requests.at(-1).headers.range]).toEqual([sha256Of(LINUX), `bytes=${KEPT}-`]);
  });

  test('that finished while the app was not running is kept with no new request', async () => {
    const world = await launched();
    await world.download(server.serve('/new.iso', { body: LINUX, bytesPerSecond: 2e6 }));
    await when(() => world.app.download.job.receivedBytes > 0);
    world.run.die();
    await vi.waitFor(async () => expect((await world.run.fetcher.status()).transfer.phase).toBe('finished'), 20_000);
    const requestCount = server.requests.length;
    await world.launch();
    await world.settle();
    expect([keptContent(world), server.requests.length]).toEqual([sha256Of(LINUX), requestCount]);
  });

  test('goes on by itself when the network returns, unless the user paused it', async () => {
    const world = await launched();
    await halfDownloaded(world);
    world.setOnScreen(false);
    world.setOnline(false);
    await world.settle();
    expect(world.app.download.job).toMatchObject({ state: 'paused', error: 'network-lost' });
    world.setOnline(true);
    await world.settle();
    expect(keptContent(world)).toBe(sha256Of(LINUX));

    await halfDownloaded(world);
    await world.app.download.pause();
    for (const isOnline of [false, true]) world.setOnline(isOnline);
    await world.settle();
    expect(world.app.download.job).toMatchObject({ state: 'paused', receivedBytes: KEPT });
  });

  test.each([
    ['the same file keeps its bytes', LINUX, `bytes=${KEPT}-`],
    ['another file starts from nothing', WINDOWS, undefined],
  ])('from a fresh link to %s', async (_, body, range) => {
    const world = await launched();
    await halfDownloaded(world);
    await world.app.download.pause();
    await world.app.download.continueFrom(server.serve('/fresh.iso', { body }));
    await world.settle();
    expect([keptContent(world), server.requests.at(-1).headers.range]).toEqual([sha256Of(body), range]);
  });
});

describe('a picked file', () => {
  test('loses its hash and inspection when it changes, and Start notices', async () => {
    const world = await launched();
    const path = writeFixture('windows', world.home);
    const image = await world.pick(path);
    await image.fingerprint.hash();
    const preflight = await world.preflight(image);
    fs.writeFileSync(path, LINUX);
    expect(await world.app.extraction.start()).toBe(false);
    expect([preflight.imageBlockers, image.record.sha256, image.inspection.osFamily]).toEqual([
      [{ code: 'image-changed' }],
      undefined,
      'other',
    ]);
  });

  test('that cannot seek is copied, and the copy is removed afterwards', async () => {
    const world = await launched();
    const pipe = join(world.home, 'cloud.iso');
    execFileSync('mkfifo', [pipe]);
    const [image] = await Promise.all([world.pick(pipe), fs.promises.writeFile(pipe, WINDOWS)]);
    await world.settle();
    expect([image.inspection.osFamily, world.grants.size]).toEqual(['windows', 0]);
    expect([(await world.launch()).shelf.kept, fs.readdirSync(world.storageFolder)]).toEqual([undefined, []]);
  });

  test('is never deleted, and access is released when it is no longer needed', async () => {
    const world = await launched();
    const [first, second] = ['linux', 'windows'].map((name) => writeFixture(name, world.home));
    await world.pick(first);
    await world.extract(await world.pick(second));
    await world.settle();
    expect([...world.grants]).toEqual([placeAt(second).uri]);
    await world.app.shelf.closePicked();
    expect([world.grants.size, fs.existsSync(first), fs.existsSync(second)]).toEqual([0, true, true]);
  });
});

describe('Start', () => {
  test('runs the checks again', async () => {
    const world = await launched({ hasDownload: true });
    const preflight = await world.preflight(world.app.shelf.kept);
    put(world.drive, 'added-since.txt', '');
    expect([preflight.canStart, await world.app.extraction.start(), fs.readdirSync(world.drive)]).toEqual([
      true,
      false,
      ['added-since.txt'],
    ]);
  });

  test('stays blocked by a mismatch when the field is emptied or spoiled', async () => {
    const world = await launched({ hasDownload: true });
    const { kept } = world.app.shelf;
    await kept.fingerprint.hash();
    for (const text of [sha256Of(LINUX), '', 'nonsense']) kept.fingerprint.paste(text);
    expect(await world.extract(kept)).toBe(false);
  });

  test('holds the image, keeps the screen awake, and warns if the app is left', async () => {
    const world = await launched({ hasDownload: true });
    await world.extract(world.app.shelf.kept);
    expect(world.isAwake).toBe(true);
    for (const isOnScreen of [false, true]) world.setOnScreen(isOnScreen);
    await world.app.shelf.clearKept();
    await world.settle();
    expect(world.notices.slice(-3)).toEqual(['left-screen', 'busy', 'extraction-complete']);
  });
});
