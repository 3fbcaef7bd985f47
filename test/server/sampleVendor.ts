import { createHash } from 'node:crypto';
import * as pgp from 'openpgp';
import type { SourceEntry } from '../../src/core/catalog/sourceEntry';
import type { FixtureServer } from './fixtureServer';
import type { Route } from './respond';

export const sha256Of = (bytes: Uint8Array | string) => createHash('sha256').update(bytes).digest('hex');

/** A made-up vendor's key, and its two ways of signing. */
export async function createSigner(options: { date?: Date; type?: 'rsa' | 'ecc'; rsaBits?: number } = {}) {
  const { privateKey, publicKey } = await pgp.generateKey({
    userIDs: { name: 'Sample vendor' },
    format: 'object',
    ...options,
  });
  const signing = { signingKeys: privateKey, date: options.date };
  return {
    privateKey,
    armoredKey: publicKey.armor(),
    fingerprint: publicKey.getFingerprint().toUpperCase(),
    detach: async (text: string) =>
      (await pgp.sign({
        ...signing,
        message: await pgp.createMessage({ binary: Buffer.from(text) }),
        detached: true,
      })) as string,
    clearSign: async (text: string) => pgp.sign({ ...signing, message: await pgp.createCleartextMessage({ text }) }),
  };
}

/** Publishes an image with a signed list, and returns `entry` with its addresses moved to the fixture server. */
export async function publishRelease(
  server: FixtureServer,
  entry: SourceEntry,
  image: Route & { body: Uint8Array },
  fileName = entry.image?.fileName ?? '',
): Promise<SourceEntry> {
  const signer = await createSigner();
  const folder = `/${entry.id}`;
  const list = `${sha256Of('torrent')}  ${fileName}.torrent\n${sha256Of(image.body)}  ${fileName}\n`;
  const listUrl = server.serve(`${folder}/SHA256SUMS`, { body: list });
  server.serve(`${folder}/${fileName}`, image);
  return {
    ...entry,
    directUrl: `${server.origin}${folder}/${entry.image?.fileName}`,
    alternateUrls: [],
    image: entry.image && { ...entry.image, sizeBytes: image.body.length, sha256: sha256Of(image.body) },
    currentListUrl: entry.currentListUrl && listUrl,
    list: {
      url: listUrl,
      signature: {
        kind: 'detached',
        url: server.serve(`${folder}/SHA256SUMS.gpg`, { body: await signer.detach(list) }),
        keyUrl: server.serve(`${folder}/key.asc`, { body: signer.armoredKey }),
        keyFingerprint: signer.fingerprint,
      },
    },
  };
}
