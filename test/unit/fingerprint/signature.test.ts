import * as pgp from 'openpgp';
import { describe, expect, test } from 'vitest';
import { checkSignature } from '../../../src/core/fingerprint/signature';
import { createSigner, sha256Of } from '../../server/sampleVendor';

const LIST = `${sha256Of('image')}  a.iso\n`;
const ADDED = `${sha256Of('evil')}  b.iso\n`;
const DAY = 86_400_000;
const [vendor, stranger] = await Promise.all([createSigner({ date: new Date(Date.now() - 30 * DAY) }), createSigner()]);

function check(files) {
  const asBytes = Object.entries({ key: vendor.armoredKey, ...files }).map(([name, content]) => [
    name,
    content === undefined ? content : Buffer.from(content),
  ]);
  return checkSignature(async () => pgp, { ...Object.fromEntries(asBytes), pinnedFingerprint: vendor.fingerprint });
}

const reissued = async (daysAgo, lifeDays) =>
  (
    await pgp.reformatKey({
      privateKey: vendor.privateKey,
      userIDs: { name: 'Sample vendor' },
      date: new Date(Date.now() - daysAgo * DAY),
      keyExpirationTime: (lifeDays * DAY) / 1000,
    })
  ).publicKey;

describe.each([
  ['detached', async (signer) => ({ list: LIST, signature: await signer.detach(LIST) })],
  ['clear-signed', async (signer) => ({ list: await signer.clearSign(LIST) })],
])('a %s list', (_, signedBy) => {
  test('is signed, and gives only its own text', async () => {
    expect(await check(await signedBy(vendor))).toEqual({ result: 'signed', text: LIST });
  });

  test('is signed when the key comes in a ring, in binary, or with its life extended', async () => {
    const ring = `Our keys\n${stranger.armoredKey}\n${vendor.armoredKey}`;
    for (const key of [ring, vendor.privateKey.toPublic().write(), await reissued(1, 900)]) {
      expect((await check({ ...(await signedBy(vendor)), key })).result).toBe('signed');
    }
  });

  test('is bad with a digit changed or a line added', async () => {
    const files = await signedBy(vendor);
    for (const list of [files.list.replace('6105d6', '7105d6'), files.list + ADDED, ADDED + files.list]) {
      expect((await check({ ...files, list })).result).toBe('bad');
    }
  });

  test.each([
    ['key-not-pinned', stranger, stranger.armoredKey],
    ['key-not-pinned', stranger, vendor.armoredKey],
    ['key-unavailable', vendor, '<html>Not found</html>'],
    ['key-unavailable', vendor, undefined],
  ])('is unchecked: %s', async (cause, signer, key) => {
    expect(await check({ ...(await signedBy(signer)), key })).toEqual({ result: 'unchecked', cause, text: LIST });
  });
});

test.each(['', '<html>Not found</html>', '-----BEGIN PGP SIGNATURE-----\n\n-----END PGP SIGNATURE-----\n'])(
  '%j is no signature',
  async (signature) => {
    expect((await check({ list: LIST, signature })).result).toBe('unchecked');
  },
);

test('a key counts by its state when it signed', async () => {
  const key = await reissued(30, 10);
  const afterExpiry = await pgp.sign({
    signingKeys: vendor.privateKey,
    message: await pgp.createMessage({ binary: Buffer.from(LIST) }),
    detached: true,
  });
  expect((await check({ list: LIST, signature: await vendor.detach(LIST), key })).result).toBe('signed');
  expect((await check({ list: LIST, signature: afterExpiry, key })).result).toBe('bad');
});

test('a revoked key signs nothing', async () => {
  const { publicKey: key } = await pgp.revokeKey({ key: vendor.privateKey });
  expect((await check({ list: LIST, signature: await vendor.detach(LIST), key })).result).toBe('bad');
});
