import { execFile } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { fixtureBytes, writeFixture } from '../../fixtures';
import { put } from '../../images/tools';
import { createSigner, sha256Of } from '../../server/sampleVendor';
import { startNetwork } from '../../support/network';
import { scratchFolder } from '../../support/scratch';

/** Resolves with the exit code and the answer. Anything on standard error fails the test. */
const probe = (args, { input = '', env = {} } = {}) =>
  new Promise((resolve, reject) => {
    const done = (error, stdout, stderr) =>
      stderr ? reject(new Error(stderr)) : resolve([error?.code ?? 0, JSON.parse(stdout)]);
    execFile('npm', ['run', '-s', 'probe', '--', ...args], { env: { ...process.env, ...env } }, done).stdin.end(input);
  });

test('inspect, list, hash and compare', async () => {
  const image = writeFixture('common-udf', scratchFolder());
  const sha256 = sha256Of(readFileSync(image));
  expect(await probe(['inspect', image])).toMatchObject([0, { format: 'iso', extractProfile: 'none' }]);
  expect(await probe(['list', image])).toEqual([
    0,
    expect.arrayContaining([{ path: 'EMPTY', bytes: 0, sha256: sha256Of('') }]),
  ]);
  expect(await probe(['hash', image])).toEqual([0, { sha256 }]);
  expect(await probe(['compare', 'a.iso', sha256], { input: 'words' })).toEqual([0, { result: 'not-a-fingerprint' }]);
});

test('a bad file gets an answer and no stack trace', async () => {
  const page = put(scratchFolder(), 'page.iso', '<html>');
  expect(await probe(['list', page])).toEqual([1, { error: 'web-page' }]);
  expect(await probe(['hash', `${page}.gone`])).toEqual([1, { error: 'file-unavailable' }]);
});

test('extract', async () => {
  const [small, large] = ['windows', 'windows-large-wim'].map((name) => writeFixture(name, scratchFolder()));
  const folder = scratchFolder();
  expect(await probe(['extract', large, folder])).toMatchObject([1, { state: 'failed', failures: ['large-wim'] }]);
  expect(await probe(['extract', small, folder])).toMatchObject([
    0,
    { state: 'completed', filesDone: 22, filesTotal: 22 },
  ]);
  expect(await probe(['extract', small, folder])).toMatchObject([1, { failures: ['destination-not-empty'] }]);
});

test('signature trusts only the pinned key', async () => {
  const [signer, folder] = [await createSigner(), scratchFolder()];
  const files = [put(folder, 'key', signer.armoredKey), put(folder, 'list', await signer.clearSign('list'))];
  expect(await probe(['signature', 'fedora', ...files])).toMatchObject([0, { result: 'unchecked' }]);
});

test('download resumes when it is run again', async () => {
  const { server } = await startNetwork();
  const [body, folder] = [fixtureBytes('linux'), scratchFolder()];
  const env = { NODE_EXTRA_CA_CERTS: put(scratchFolder(), 'certificate.pem', server.certificate) };
  const download = (route) => probe(['download', server.serve('/a.iso', { body, ...route }), folder], { env });
  expect(await download({ cutAt: 1000 })).toMatchObject([1, { state: 'paused', receivedBytes: 1000 }]);
  expect(await download({})).toMatchObject([0, { state: 'completed', fileName: 'a.iso' }]);
  expect([
    server.requests.at(-1).headers.range,
    readdirSync(folder),
    sha256Of(readFileSync(join(folder, 'a.iso'))),
  ]).toEqual(['bytes=1000-', ['a.iso'], sha256Of(body)]);
});
