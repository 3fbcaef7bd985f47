import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test, vi } from 'vitest';
import { newDownloadJob } from '../../src/core/download/downloadJob';
import { checkLink } from '../../src/core/download/headerCheck';
import { runDownload } from '../../src/core/download/runDownload';
import { newId } from '../../src/core/ids';
import { MIB } from '../../src/core/limits';
import { noise } from '../images/tools';
import { startFixtureServer } from '../server/fixtureServer';
import { sha256Of } from '../server/sampleVendor';
import { createNodeStorage } from '../standins/nodeStorage';

const BODY = noise('download', 3 * MIB);
const FILE_NAME = 'صورة %3a.iso';

export function transferHelpers(subject) {
  const status = async () => (await subject.fetcher.status()).transfer;
  const until = (expected) =>
    vi.waitFor(async () => expect(await status()).toMatchObject(expected), { timeout: 30_000, interval: 20 });
  const serve = (route, path = `/${newId()}.iso`) => ({ path, url: subject.server.serve(path, route) });
  async function start(url, more = {}) {
    const request = { id: newId(), fileName: FILE_NAME, url, headers: {}, ...more };
    await subject.fetcher.start(request);
    return { id: request.id, file: join(subject.storageFolder, request.id, FILE_NAME) };
  }
  const get = (url, more = {}) =>
    subject.fetcher.request({ url, method: 'GET', headers: {}, maxBodyBytes: 100, ...more });
  return { status, until, serve, start, get };
}

export function transferContract(subject) {
  const { status, until, serve, start, get } = transferHelpers(subject);

  test('makes a small request with our headers, and cuts its body at the limit', async () => {
    const { url } = serve({ body: BODY, headers: { 'X-Mixed-Case': 'yes' } });
    const { response, body } = await get(url, { headers: { Range: 'bytes=10-' } });
    expect(response).toMatchObject({ status: 206, url, headers: { 'x-mixed-case': 'yes' } });
    expect(Buffer.from(body)).toEqual(BODY.subarray(10, 110));
    expect((await get(url, { method: 'HEAD', maxBodyBytes: 0 })).response.headers['content-length']).toBe(
      String(BODY.length),
    );
  });

  test('reports a refusal and a redirect as they are, and sends no cookie back', async () => {
    const target = serve({ body: 'x', headers: { 'set-cookie': 'seen=1' } });
    expect((await get(serve({ status: 500 }).url)).response.status).toBe(500);
    expect((await get(serve({ redirectTo: target.url }).url)).response).toMatchObject({
      status: 302,
      headers: { location: target.url },
    });
    await get(target.url);
    await get(target.url);
    expect(
      subject.server.requests.filter(({ path }) => path === target.path).map(({ headers }) => headers.cookie),
    ).toEqual([undefined, undefined]);
  });

  test('sends nothing to a server whose certificate it does not trust, and tells a dead one', async () => {
    const stranger = await startFixtureServer();
    const url = stranger.serve('/a.iso', { body: 'x' });
    expect((await get(url)).failure).toBeDefined();
    expect(stranger.requests).toEqual([]);
    await stranger.close();
    expect(await get(url)).toEqual({ failure: { layer: 'connection' } });
  });

  test('stages a whole file, reports it, and still knows it after a relaunch', async () => {
    const events = [];
    subject.fetcher.addListener('onTransfer', (event) => events.push(event));
    const { url } = serve({ body: BODY });
    const { id, file } = await start(url);
    const finished = {
      id,
      phase: 'finished',
      receivedBytes: BODY.length,
      response: { status: 200, url, bodyOffset: 0 },
    };
    await vi.waitFor(() => expect(events.at(-1)).toMatchObject(finished), 30_000);
    expect(sha256Of(readFileSync(file))).toBe(sha256Of(BODY));

    await subject.relaunch();
    expect(await status()).toMatchObject(finished);
    await subject.fetcher.forget();
    expect([await status(), existsSync(file)]).toEqual([undefined, true]);
  });

  test("does not stage a refusal's page", async () => {
    const { file } = await start(serve({ status: 404 }).url);
    await until({ phase: 'finished', receivedBytes: 0, response: { status: 404 } });
    expect(existsSync(file)).toBe(false);
  });

  test('pauses a silent connection at once, and is stopped after a kill', async () => {
    async function startStalling() {
      const { path, url } = serve({ body: BODY, stallAt: MIB });
      await start(url);
      await vi.waitFor(() => expect(subject.server.requests.at(-1).path).toBe(path), 30_000);
      expect(await status()).toMatchObject({ phase: 'running' });
    }
    await startStalling();
    await subject.fetcher.pause();
    expect(await status()).toMatchObject({ phase: 'stopped' });
    expect((await status()).failure).toBeUndefined();

    await startStalling();
    await subject.relaunch();
    await until({ phase: 'stopped' });
  });

  test.each([
    ['completed', 'behind a redirect', {}],
    ['completed', 'of unknown length', { hidesLength: true }],
    ['paused', 'that is cut short', { cutAt: MIB }],
    ['paused', 'of unknown length that is cut short', { cutAt: MIB, hidesLength: true }],
  ])('leaves the download %s for a body %s', async (state, _, route) => {
    const { url } = serve({ redirectTo: serve({ body: BODY, ...route }).url });
    const job = { ...newDownloadJob(await checkLink(subject.fetcher, url)), finalUrl: url };
    const ports = { ...subject, storage: createNodeStorage(subject.storageFolder) };
    expect(await runDownload(ports, job, { save: () => undefined })).toMatchObject({ state });
  });
}

/** What Foundation on Linux lacks: resume data, and a code of its own for a certificate error. */
export function resumingContract(subject) {
  const { status, until, serve, start, get } = transferHelpers(subject);

  async function keepFirstMebibyte() {
    const { path, url } = serve({ body: BODY, stallAt: MIB });
    const { id, file } = await start(url);
    await until({ receivedBytes: MIB });
    const resume = async () => start(url, { id, resumeToken: (await status()).resumeToken });
    return { path, url, id, file, resume };
  }

  test.each([
    ['a pause', () => subject.fetcher.pause()],
    ['a kill', () => subject.relaunch()],
  ])('resumes from the kept offset after %s', async (_, interrupt) => {
    const { path, file, resume } = await keepFirstMebibyte();
    await interrupt();
    serve({ body: BODY }, path);
    await resume();
    await until({ phase: 'finished', receivedBytes: BODY.length, response: { status: 206, bodyOffset: MIB } });
    expect(subject.server.requests.at(-1).headers.range).toBe(`bytes=${MIB}-`);
    expect(sha256Of(readFileSync(file))).toBe(sha256Of(BODY));
  });

  test.each([
    [200, { body: BODY, ignoresRanges: true }],
    [403, { status: 403 }],
  ])('leaves the kept bytes alone when a resume is answered %i', async (code, route) => {
    const { path, resume } = await keepFirstMebibyte();
    serve(route, path);
    await resume();
    await until({ phase: 'finished', receivedBytes: MIB, response: { status: code } });
    expect((await status()).response.bodyOffset).toBeUndefined();
  });

  test('starts from nothing without a token', async () => {
    const { id } = await keepFirstMebibyte();
    await start(serve({ body: 'short' }).url, { id });
    await until({ phase: 'finished', receivedBytes: 5 });
  });

  test('tells a certificate error from a lost connection', async () => {
    const stranger = await startFixtureServer();
    expect(await get(`${stranger.origin}/a.iso`)).toEqual({ failure: { layer: 'tls' } });
    await start(`${stranger.origin}/a.iso`);
    await until({ phase: 'stopped', failure: { layer: 'tls' } });
    await stranger.close();
  });
}
