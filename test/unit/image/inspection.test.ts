import { gzipSync } from 'node:zlib';
import { describe, expect, test } from 'vitest';
import { fixtureBytes } from '../../fixtures';
import { noise } from '../../images/tools';
import { EDITIONS } from '../../images/windows';
import { inspectBytes, KALI } from '../../support/sources';

const inspect = (name, identity) => inspectBytes(fixtureBytes(name), identity);

function edited(name, from, to) {
  const bytes = fixtureBytes(name);
  for (let at = bytes.indexOf(from); at >= 0; at = bytes.indexOf(from, at + 1)) bytes.write(to, at);
  return bytes;
}

describe('Windows', () => {
  test('is found on the UDF side, and described from the WIM', async () => {
    expect(await inspect('windows', { fileName: 'misnamed.img' })).toMatchObject({
      format: 'iso',
      fileSystem: 'udf',
      osFamily: 'windows',
      volumeLabel: 'CCCOMA_X64FRE_AR-SA_DV9',
      hasEfiBoot: true,
      largeWim: false,
      supported: true,
      reasons: [],
      extractProfile: 'windows',
      windows: { editions: EDITIONS, builds: ['26300.9457'], architectures: ['x64'], languages: ['ar-SA'] },
    });
  });

  test.each([
    ['windows-solid-esd', ['x64'], ['x64']],
    ['windows-already-split', ['x64'], ['x64']],
    ['windows-two-architectures', ['x64', 'x86'], ['x64', 'x86']],
    ['windows-arm64-upper-case', ['arm64'], ['arm64']],
    ['windows-no-loader', ['x64'], []],
  ])('is found in %s', async (name, architectures, copiedEfiLoaders) => {
    expect(await inspect(name)).toMatchObject({
      extractProfile: 'windows',
      windows: { architectures },
      copiedEfiLoaders,
    });
  });
});

describe('Kali', () => {
  const named = { fileName: KALI.imageName };

  test.each([
    KALI.imageName,
    KALI.imageName.toUpperCase(),
    ...[' (1)', '(12)', '-2', ' 2'].map((mark) => KALI.imageName.replace('.iso', `${mark}.iso`)),
    `${KALI.imageName} (1)`,
  ])('is the specified image as %s', async (fileName) => {
    expect(await inspect('kali', { fileName })).toMatchObject({
      extractProfile: 'kali',
      release: expect.stringContaining('2026.3'),
    });
  });

  test('is the specified image by its fingerprint or its label, under any name', async () => {
    expect((await inspect('kali', { sha256: KALI.sha256 })).extractProfile).toBe('kali');
    const bytes = edited('kali', 'Kali Linux amd64 1', KALI.imageName.slice(0, 32));
    bytes.write(`\0${[...KALI.imageName.slice(0, 16)].join('\0')}`, bytes.indexOf('\0K\0a\0l\0i\0 \0L'), 'latin1');
    expect((await inspectBytes(bytes)).extractProfile).toBe('kali');
  });

  test.each([
    ['with only the label of all releases', () => inspect('kali'), 'other-kali-image'],
    ['of another release, renamed', () => inspectBytes(edited('kali', '2026.3', '2025.4'), named), 'other-kali-image'],
    ['with no x64 loader', () => inspectBytes(edited('kali', 'bootx64.efi', 'bootarm.efi'), named), 'other-kali-image'],
    ['that is a renamed Debian', () => inspect('linux', { ...named, sha256: KALI.sha256 }), 'other-system'],
  ])('is not an image %s', async (_, inspecting, reason) => {
    expect(await inspecting()).toMatchObject({ extractProfile: 'none', supported: false, reasons: [reason] });
  });
});

test.each([
  [
    'linux',
    { format: 'iso', efiLoaders: ['x64'], copiedEfiLoaders: [], release: expect.stringMatching(/^Debian.*NETINST$/) },
  ],
  ['links', { hasEfiBoot: false }],
  ['udf-only', { fileSystem: 'udf', supported: false, reasons: ['udf-unsupported'] }],
  ['fat12-volume', { format: 'img', fileSystem: 'fat', efiLoaders: ['x86'], volumeLabel: 'RESCUE' }],
  ['mbr-fat16', { format: 'img', fileSystem: 'fat', efiLoaders: ['x64'], reasons: ['raw-disk-image'] }],
  ['gpt-fat32', { format: 'img', fileSystem: 'fat', efiLoaders: ['riscv64'] }],
])('describes %s', async (name, expected) => {
  expect(await inspect(name)).toMatchObject(expected);
});

test.each(['windows', 'kali', 'mbr-fat16', 'gpt-fat32'])(
  '%s is whole with zeros appended, and not when cut in half',
  async (name) => {
    const bytes = fixtureBytes(name);
    expect(await inspectBytes(bytes, { size: bytes.length + 1_000_001 })).toEqual(await inspectBytes(bytes));
    const { obstacle } = await inspectBytes(bytes.subarray(0, bytes.length / 2));
    expect(obstacle).toMatchObject({ code: 'image-truncated', actualBytes: bytes.length / 2 });
    expect(obstacle.expectedBytes / bytes.length).toBeGreaterThan(0.9);
  },
);

test.each([
  ['file-empty', Buffer.alloc(0)],
  ['web-page', Buffer.from('\ufeff\r\n <!DOCTYPE html><title>Expired</title>')],
  ['web-page', Buffer.from('<?xml version="1.0"?><Error>AccessDenied</Error>')],
  ['compressed-file', gzipSync(fixtureBytes('kali'))],
  ['not-an-image', noise('anything', 100_000)],
])('tells a %s', async (code, bytes) => {
  expect(await inspectBytes(bytes)).toMatchObject({ format: 'unknown', reasons: [code] });
});
