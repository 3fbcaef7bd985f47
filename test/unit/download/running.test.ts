import { appendFileSync, readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { newDownloadJob } from '../../../src/core/download/downloadJob';
import { checkLink } from '../../../src/core/download/headerCheck';
import { judgeTransfer } from '../../../src/core/download/judgeTransfer';
import { runDownload } from '../../../src/core/download/runDownload';
import { fixtureBytes } from '../../fixtures';
import { noise } from '../../images/tools';
import { sha256Of } from '../../server/sampleVendor';
import { pathOf } from '../../standins/nodeImageIo';
import { startNetwork } from '../../support/network';

const [BODY, OTHER] = [noise('one', 90_000), noise('two', 90_000)];
const CUT = 40_000;

async function begin(route) {
  const { server, ports } = await startNetwork();
  const serve = (next) => server.serve('/a.iso', next);
  let job = newDownloadJob(await checkLink(ports.fetcher, serve(route)));
  const file = pathOf(ports.storage.placeOf(job.id, job.fileName));
  const run = async () => (job = await runDownload(ports, job, { save() {} }));
  return { server, serve, run, file, content: () => sha256Of(readFileSync(file)) };
}

async function cutShort(route = {}) {
  const download = await begin({ body: BODY, cutAt: CUT, ...route });
  expect(await download.run()).toMatchObject({ state: 'paused', error: 'network-lost', receivedBytes: CUT });
  return download;
}

describe('a resume', () => {
  test('asks for the rest of the same file', async () => {
    const { server, serve, run, content } = await cutShort();
    serve({ body: BODY });
    const job = await run();
    expect([job.state, job.startedOver, content()]).toEqual(['completed', undefined, sha256Of(BODY)]);
    expect(server.requests.at(-1).headers).toMatchObject({
      range: `bytes=${CUT}-`,
      'if-range': expect.stringMatching(/^"/),
    });
  });

  test.each([
    ['the file changed', { body: OTHER }, 'file-changed'],
    ['the file changed and the server ignores If-Range', { body: OTHER, ignoresIfRange: true }, 'file-changed'],
    [
      'the file is now shorter than the kept part',
      { body: OTHER.subarray(0, 100), ignoresIfRange: true },
      'file-changed',
    ],
    ['the server ignores ranges', { body: BODY, ignoresRanges: true }, 'cannot-resume'],
    ['the server answers another range', { body: BODY, rangeShift: 7 }, 'cannot-resume'],
  ])('starts over, and says so, when %s', async (_, route, startedOver) => {
    const { serve, run, content } = await cutShort();
    serve(route);
    expect(await run()).toMatchObject({ state: 'completed', startedOver, totalBytes: route.body.length });
    expect(content()).toBe(sha256Of(route.body));
  });

  test('is not tried where nothing could show the file to be the same', async () => {
    const { serve, run, content } = await cutShort({ hidesValidators: true });
    serve({ body: OTHER, hidesValidators: true });
    expect(await run()).toMatchObject({ state: 'completed', startedOver: 'cannot-resume' });
    expect(content()).toBe(sha256Of(OTHER));
  });

  test.each([
    ['exactly complete', '', undefined],
    ['too long', '!', 'cannot-resume'],
  ])('answered 416 with the kept part %s', async (_, extra, startedOver) => {
    const { server, serve, run, file, content } = await cutShort();
    serve({ status: 500 });
    await run();
    appendFileSync(file, Buffer.concat([BODY.subarray(CUT), Buffer.from(extra)]));
    serve({ body: BODY });
    const job = await run();
    expect(server.requests.map(({ headers }) => headers.range)).toContain(`bytes=${BODY.length + extra.length}-`);
    expect([job.state, job.startedOver, content()]).toEqual(['completed', startedOver, sha256Of(BODY)]);
  });

  test.each([
    ['link-expired', { status: 403 }],
    ['link-expired', { body: '<html>', headers: { 'content-type': 'text/html' } }],
    ['http-error', { status: 500 }],
    ['redirect-not-https', { redirectTo: 'http://localhost/a.iso' }],
    ['too-many-redirects', { redirectTo: '/a.iso' }],
  ])('keeps its bytes through %s', async (error, route) => {
    const { server, serve, run } = await cutShort();
    serve(route);
    expect(await run()).toMatchObject({ state: 'failed', error, receivedBytes: CUT });
    serve({ body: BODY });
    expect((await run()).state).toBe('completed');
    expect(server.requests.at(-1).headers.range).toBe(`bytes=${CUT}-`);
  });
});

test.each([
  ['a 404 page', { body: BODY }, { getStatus: 404 }, { code: 'http-error', status: 404 }],
  ['a 200 with no body', { body: BODY }, { body: '' }, { code: 'download-empty' }],
  [
    'a page that says it is one',
    { body: BODY },
    { body: 'Sign in', headers: { 'content-type': 'text/html' } },
    { code: 'link-is-web-page' },
  ],
  ['a page that does not', { body: BODY }, { body: '<!doctype html>' }, { code: 'link-is-web-page' }],
  [
    'an error in JSON',
    { body: BODY },
    { body: '{}', headers: { 'content-type': 'application/json' } },
    { code: 'link-is-web-page' },
  ],
  [
    'half an image, with no length',
    { body: BODY, hidesLength: true },
    { body: fixtureBytes('kali').subarray(0, 300_000), hidesLength: true },
    { code: 'image-truncated' },
  ],
])('fails when HEAD answers 200 and GET ends in %s', async (_, atHead, atGet, problem) => {
  const { serve, run } = await begin(atHead);
  serve(atGet);
  expect(await run()).toMatchObject({ state: 'failed', problem, receivedBytes: 0 });
  serve({ body: BODY });
  expect((await run()).state).toBe('completed');
});

describe('a system that resumes and follows redirects by itself', () => {
  const url = 'https://example.org/a.iso';
  const job = {
    ...newDownloadJob({ url, fileName: 'a.iso', remote: { url } }),
    receivedBytes: 40,
    remote: { url, etag: '"1"', totalBytes: 100 },
  };
  const finished = (response, receivedBytes = 100) =>
    judgeTransfer(job, { phase: 'finished', receivedBytes, response: { url, ...response } });
  const partial = (etag) => ({ status: 206, headers: { etag, 'content-range': 'bytes 70-99/100' } });

  test('is trusted only as far as its last answer and the size agree', () => {
    expect(finished(partial('"1"')).next).toBe('finish');
    expect(finished(partial('"2"')).next).toBe('start-over');
    expect(finished(partial('"1"'), 99).next).toBe('halt');
    expect(finished({ ...partial('"1"'), url: 'http://example.org/a.iso' })).toMatchObject({
      next: 'halt',
      problem: { code: 'redirect-not-https' },
      job: { receivedBytes: 0 },
    });
  });

  test('may have started over with a changed file, and the user is told', () => {
    expect(finished({ status: 200, bodyOffset: 0, headers: { etag: '"2"', 'content-length': '100' } })).toMatchObject({
      next: 'finish',
      job: { startedOver: 'file-changed' },
    });
  });
});
