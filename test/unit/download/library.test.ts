import { describe, expect, test, vi } from 'vitest';
import { findStaleness } from '../../../scripts/catalogStaleness';
import { bundledCatalog } from '../../../src/core/catalog/bundledCatalog';
import { findVendorOf, newestReleaseIn } from '../../../src/core/catalog/releases';
import { searchEntries } from '../../../src/core/catalog/search';
import { findEntry } from '../../../src/core/catalog/sourceEntry';
import { offerFromLibrary } from '../../../src/core/download/offer';
import { fetchVendorFingerprint } from '../../../src/core/fingerprint/vendorFingerprint';
import { NETWORK_LIMITS } from '../../../src/core/limits';
import { publishRelease, sha256Of } from '../../server/sampleVendor';
import { startNetwork } from '../../support/network';

const entryOf = (id) => findEntry(bundledCatalog, id);
const IMAGE = Buffer.from('an image');

async function published(id, fileName) {
  const { server, ports } = await startNetwork();
  const entry = await publishRelease(server, entryOf(id), { body: IMAGE }, fileName);
  entry.officialPageUrl = server.serve('/page', { body: 'page' });
  return { server, ports, entry, offer: (mayUseHost) => offerFromLibrary(ports, entry, mayUseHost) };
}

test('the library has 20 systems, and no fingerprint that a vendor did not publish', () => {
  expect(new Set(bundledCatalog.entries.map((entry) => entry.id)).size).toBe(20);
  expect(findVendorOf(bundledCatalog, entryOf('windows-server-2025').image.fileName)).toBeUndefined();
});

test.each([
  ['UBUNTU', ['ubuntu']],
  ['اوبونتو', ['ubuntu']],
  ['إوبونتو', ['ubuntu']],
  ['كَالى', ['kali']],
  ['كـــالي لينكس', ['kali']],
  ['ارتش', ['arch']],
  ['ويندوز ١١', ['windows-11']],
  ['win۱۱', ['windows-11']],
  ['linuxmint', ['linux-mint']],
  ['\u200fمايكروسوفت ', ['windows-11', 'windows-10', 'windows-server-2025']],
  ['canonical', ['ubuntu']],
  ['nothing', []],
])('a search for %s', (query, ids) => {
  expect(searchEntries(bundledCatalog.entries, query).map((entry) => entry.id)).toEqual(ids);
});

test('a search takes ة and ه alike', () => {
  expect(searchEntries([{ name: '', vendor: '', arabicNames: ['توزيعة'] }], 'توزيعه')).toHaveLength(1);
});

test.each([
  ['ubuntu', ['26.04', '26.04.10', '26.04.9'].map((version) => `*ubuntu-${version}-desktop-amd64.iso`), '26.04.10'],
  ['ubuntu', ['26.04.5.1', '26.04.5'].map((version) => `*ubuntu-${version}-desktop-amd64.iso`), '26.04.5.1'],
  ['proxmox-ve', ['proxmox-ve_9.3-1.iso', 'proxmox-ve_10.0-1-arm64.iso', 'proxmox-ve_9.3-2.iso'], '9.3-2'],
  ['rocky', ['(Rocky-10-latest-x86_64-minimal.iso)', '(Rocky-10.3-20261113.0-x86_64-minimal.iso)'], '10.3-20261113.0'],
])('the current release of %s', (id, names, version) => {
  expect(newestReleaseIn(entryOf(id), names.join('\n')).version).toBe(version);
});

describe('a library download', () => {
  const NEWER = 'debian-13.9.0-amd64-netinst.iso';

  test('takes the current version, with the fingerprint from the same signed list', async () => {
    const { offer } = await published('debian', NEWER);
    expect(await offer()).toMatchObject({
      fileName: NEWER,
      version: '13.9.0',
      vendor: { trust: 'signed', isListed: true, candidates: [sha256Of(IMAGE)] },
    });
  });

  test("stays on the specified Kali image when the vendor's list has moved on", async () => {
    const { server, entry, offer } = await published('kali', 'kali-linux-2026.4-installer-amd64.iso');
    server.serve(`/kali/${entry.kaliImageName}`, { body: IMAGE });
    expect(await offer()).toMatchObject({ fileName: entry.kaliImageName, vendor: { trust: 'bundled' } });
  });

  test.each([
    ['SHA256SUMS', { status: 404 }, { trust: 'bundled' }],
    ['SHA256SUMS', { body: '<html>Sign in</html>' }, { trust: 'bundled' }],
    ['SHA256SUMS', { body: Buffer.alloc(NETWORK_LIMITS.listBytes + 1) }, { trust: 'bundled' }],
    ['SHA256SUMS', { body: `${sha256Of(IMAGE)}  a.iso` }, { trust: 'bad', candidates: [] }],
    ['SHA256SUMS.gpg', { status: 404 }, { trust: 'unchecked', uncheckedCause: 'signature-unavailable' }],
    ['key.asc', { redirectTo: 'http://localhost/key' }, { trust: 'unchecked', uncheckedCause: 'key-unavailable' }],
  ])('goes ahead whatever becomes of %s: case %#', async (name, route, vendor) => {
    const { server, offer } = await published('debian');
    server.serve(`/debian/${name}`, route);
    expect((await offer()).vendor).toMatchObject(vendor);
  });

  test("moves past dead links, and asks before it contacts a host that is not the vendor's", async () => {
    const { server, entry, offer } = await published('kali');
    server.serve(`/kali/${entry.kaliImageName}`, { status: 404 });
    const mirror = server.serve('/mirror.iso', { body: IMAGE }).replace('localhost', '127.0.0.1');
    entry.alternateUrls = [server.serve('/insecure.iso', { redirectTo: 'http://localhost/a.iso' }), mirror];

    const refuse = vi.fn(async () => false);
    await expect(offer(refuse)).rejects.toMatchObject({ code: 'links-stale' });
    expect(refuse.mock.calls).toEqual([['127.0.0.1']]);
    expect(server.requests.map(({ path }) => path)).not.toContain('/mirror.iso');
    expect(await offer(async () => true)).toMatchObject({ url: mirror, fileName: entry.kaliImageName });
  });
});

test("an older image is not called a mismatch by today's list", async () => {
  const { ports, entry } = await published('debian');
  expect(await fetchVendorFingerprint(ports, entry, 'debian-12.1.0-amd64-netinst.iso')).toMatchObject({
    isListed: false,
  });
  const arch = await published('arch');
  expect(await fetchVendorFingerprint(arch.ports, arch.entry, 'archlinux-x86_64.iso')).toMatchObject({
    isListed: false,
  });
});

describe('catalog:check', () => {
  test('finds nothing in a current entry', async () => {
    const { ports, entry } = await published('debian');
    expect(await findStaleness(ports, entry)).toEqual([]);
  });

  test('reports a dead link, a list that moved on, a newer release and a missing key', async () => {
    const { server, ports, entry } = await published('debian', 'debian-14.0.0-amd64-netinst.iso');
    server.serve('/debian/key.asc', { status: 404 });
    expect(await findStaleness(ports, entry)).toEqual([
      expect.stringMatching(/netinst\.iso: http-error 404/),
      expect.stringMatching(/key-unavailable/),
      expect.stringMatching(/no longer names/),
      expect.stringMatching(/current release is debian-14/),
    ]);
  });
});
