import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { signature as probeSignature } from '../../dev/probe/fingerprint';
import { checkSignature } from '../../src/core/fingerprint/signature';
import { scratchFolder } from '../support/scratch';
import { outsidePath } from './outside';

const at = (path) => path && outsidePath('catalog/published', path);
const read = (path) => path && readFileSync(at(path));

/** `sourceId` is given where the library pins the key that signed the sample. */
const SAMPLES = [
  ['ubuntu', 'ubuntu/key.asc', 'ubuntu/26.04/SHA256SUMS', '.gpg'],
  ['debian', 'debian/key.asc', 'debian/13.8.0-arm64/SHA256SUMS', '.sign'],
  ['debian', 'debian/key.asc', 'debian/11.2.0/SHA256SUMS', '.sign'],
  ['debian', 'debian/key.asc', 'debian/11.2.0/SHA512SUMS', '.sign'],
  ['linux-mint', 'linuxmint/key.asc', 'linuxmint/20/sha256sum.txt', '.gpg'],
  ['rocky', 'rocky/RPM-GPG-KEY-Rocky-10', 'rocky/10.2-aarch64/CHECKSUM', '.asc'],
  ['fedora', 'fedora/RPM-GPG-KEY-fedora-45-primary', 'fedora/Fedora-Server-45-1.4-x86_64-CHECKSUM'],
  ['almalinux', 'almalinux/RPM-GPG-KEY-AlmaLinux-10', 'almalinux/10.2-aarch64/CHECKSUM'],
  ['freebsd', 'freebsd/key.asc', 'freebsd/CHECKSUM.SHA256-FreeBSD-15.1-RELEASE-amd64.asc'],
  [undefined, 'fedora/RPM-GPG-KEY-fedora-44-primary', 'fedora/Fedora-KDE-44-1.7-x86_64-CHECKSUM'],
  [undefined, 'kali/2020.1b/retired-key.asc', 'kali/2020.1b/SHA256SUMS', '.gpg'],
].map(([sourceId, key, list, suffix]) => ({ sourceId, key, list, signature: suffix && list + suffix }));

/** The primary key that gpg finds a valid signature by. */
function signerByGpg({ key, list, signature }) {
  const options = ['--homedir', scratchFolder(), '--batch', '--no-autostart', '--status-fd', '1'];
  spawnSync('gpg', [...options, '--import', at(key)]);
  const { stdout } = spawnSync('gpg', [...options, '--verify', ...[at(signature), at(list)].filter(Boolean)]);
  return /VALIDSIG .* (\w{40})$/m.exec(String(stdout))?.[1];
}

describe.each(SAMPLES)('$list', (sample) => {
  const check = async (changes = {}) => {
    const files = { list: read(sample.list), signature: read(sample.signature), key: read(sample.key) };
    return (
      await checkSignature(() => import('openpgp'), { ...files, pinnedFingerprint: signerByGpg(sample), ...changes })
    ).result;
  };
  const text = readFileSync(at(sample.list), 'utf8');
  const signatureSlot = sample.signature ? 'signature' : 'list';

  test('is signed by the key that gpg names', async () => expect(await check()).toBe('signed'));

  test('is signed for the library only under its pinned key', async () => {
    const { result } = await probeSignature(
      sample.sourceId ?? 'kali',
      at(sample.key),
      at(sample.list),
      at(sample.signature),
    );
    expect(result).toBe(sample.sourceId ? 'signed' : 'unchecked');
  });

  test('is bad with one digit changed', async () => {
    const changed = text.replace(/[0-9a-f](?=[0-9a-f]{63})/, (digit) => (digit === '0' ? '1' : '0'));
    expect(await check({ list: Buffer.from(changed) })).toBe('bad');
  });

  test('is bad with a line added before or after', async () => {
    const line = `${'0'.repeat(64)}  added.iso\n`;
    expect(await check({ list: Buffer.from(line + text) })).toBe('bad');
    expect(await check({ list: Buffer.from(text + line) })).toBe('bad');
  });

  test("is unchecked with another vendor's key, an empty signature or a web page", async () => {
    expect(await check({ key: read('alpine/key.asc') })).toBe('unchecked');
    expect(await check({ [signatureSlot]: Buffer.alloc(0) })).toBe('unchecked');
    expect(await check({ [signatureSlot]: Buffer.from('<html>Not found</html>') })).toBe('unchecked');
  });
});

test("openSUSE's version 3 signature, which gpg accepts, is reported as not checked", async () => {
  const sample = {
    key: 'opensuse/RPM-GPG-KEY-openSUSE-2022',
    list: 'opensuse/Tumbleweed-NET.sha256',
    signature: 'opensuse/Tumbleweed-NET.sha256.asc',
  };
  expect(signerByGpg(sample)).toBeDefined();
  const verdict = await probeSignature('opensuse-tumbleweed', at(sample.key), at(sample.list), at(sample.signature));
  expect(verdict).toEqual({ result: 'unchecked', cause: 'kind-unsupported' });
});
