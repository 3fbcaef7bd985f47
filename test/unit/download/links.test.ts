import { describe, expect, test } from 'vitest';
import { toSafeName } from '../../../src/core/download/fileName';
import { checkLink, storageWarningFor } from '../../../src/core/download/headerCheck';
import { parseLink } from '../../../src/core/download/link';
import { startNetwork } from '../../support/network';

const LINK = 'https://example.org/a.iso?x=1';

describe('a pasted link', () => {
  test.each([
    `\u200f ${LINK}\u200e\r\n`,
    `\ufeff\u2066${LINK}\u2069\u00a0`,
    `<${LINK}>`,
    `"${LINK}"`,
    `${LINK}#top`,
    'HTTPS://EXAMPLE.org/a.iso?x=1',
  ])('%j is the clean link', (text) => {
    expect(parseLink(text)).toBe(LINK);
  });

  test.each([
    ['link-not-https', 'http://example.org/a.iso'],
    ['link-not-https', 'file:///a.iso'],
    ['link-invalid', 'example.org/a.iso'],
    ['link-invalid', 'https://'],
    ['link-invalid', 'https:///a.iso'],
    ['link-invalid', 'https://vendor.example@other.example/a.iso'],
    ['link-invalid', `${LINK}\n${LINK}`],
    ['link-too-long', LINK.padEnd(2049, 'a')],
  ])('%s: %j', (code, text) => {
    expect(() => parseLink(text)).toThrow(code);
  });

  test('may be 2,048 characters long', () => expect(parseLink(LINK.padEnd(2048, 'a'))).toHaveLength(2048));
});

describe('the header check', () => {
  async function check(route, path = '/a%20b%253a.iso') {
    const { server, ports } = await startNetwork();
    const url = server.serve(path.split('?')[0], { body: '12345', ...route }) + (path.match(/\?.*/) ?? '');
    return { server, result: await checkLink(ports.fetcher, url).catch((problem) => problem) };
  }

  test('falls back on a one-byte GET where HEAD is refused', async () => {
    const { server, result } = await check({ headStatus: 405 });
    expect(result).toMatchObject({ fileName: 'a b%3a.iso', remote: { totalBytes: 5 } });
    expect(server.requests.map(({ method, headers }) => [method, headers.range, headers['accept-encoding']])).toEqual([
      ['HEAD', undefined, 'identity'],
      ['GET', 'bytes=0-0', 'identity'],
    ]);
  });

  test.each([
    [{ status: 404 }, { code: 'http-error', details: { status: 404 } }],
    [{ status: 500 }, { code: 'http-error', details: { status: 500 } }],
    [{ redirectTo: 'http://localhost/a.iso' }, { code: 'redirect-not-https' }],
    [{ redirectTo: '/a%20b%253a.iso' }, { code: 'too-many-redirects' }],
    [{ headers: { 'content-type': 'text/html; charset=utf-8' } }, { code: 'link-is-web-page' }],
    [{ body: '' }, { code: 'download-empty' }],
  ])('refuses %j', async (route, expected) => {
    expect((await check(route)).result).toMatchObject(expected);
  });

  test("knows an expired link of Microsoft's", async () => {
    expect((await check({ status: 403 }, '/a.iso?P1=1700000000')).result).toMatchObject({
      code: 'link-expired',
      details: { status: 403 },
    });
  });

  test.each([
    ['attachment; filename="../../.profile"', 'profile'],
    ['attachment; filename="C:\\\\dir\\\\a:b.iso"', 'a_b.iso'],
    ['attachment; filename=".."', 'image.iso'],
    ["attachment; filename=x.iso; filename*=UTF-8''%D8%B5%E2%80%AEosi.iso", 'صosi.iso'],
    [`attachment; filename=${'n'.repeat(400)}.iso`, `${'n'.repeat(196)}.iso`],
  ])('takes only a name from %s', async (disposition, fileName) => {
    expect((await check({ headers: { 'content-disposition': disposition } })).result.fileName).toBe(fileName);
  });
});

test('half of a surrogate pair, which no URI can hold, is not kept in a name', () => {
  expect(toSafeName('a\ud800😀.iso')).toBe('a_😀.iso');
});

test('warns below the size plus 500 MB, and when the size is unknown', () => {
  expect(storageWarningFor({ totalBytes: 1e9 }, 1.5e9)).toBeUndefined();
  expect(storageWarningFor({ totalBytes: 1e9 }, 1.5e9 - 1)).toMatchObject({ kind: 'low', neededBytes: 1.5e9 });
  expect(storageWarningFor({}, 1e12)).toEqual({ kind: 'unknown-size' });
});
