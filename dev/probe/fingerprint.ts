import { readFile } from 'node:fs/promises';
import { text } from 'node:stream/consumers';
import { bundledCatalog } from '../../src/core/catalog/bundledCatalog';
import { findEntry } from '../../src/core/catalog/sourceEntry';
import { compareWith, findPublished } from '../../src/core/fingerprint/published';
import { checkSignature } from '../../src/core/fingerprint/signature';
import { isProblem, Problem } from '../../src/core/problem';

export async function compare(fileName: string, sha256: string) {
  try {
    return { result: compareWith(findPublished(await text(process.stdin), fileName), sha256.toLowerCase()) };
  } catch (error) {
    if (isProblem(error, 'text-too-long')) return { result: 'not-a-fingerprint', cause: error.code };
    if (isProblem(error, 'other-algorithm', 'not-a-fingerprint')) return { result: error.code };
    throw error;
  }
}

const read = (path: string) =>
  readFile(path).catch((cause: unknown) => Promise.reject(new Problem('file-unavailable', { path }, { cause })));

export async function signature(sourceId: string, keyPath: string, listPath: string, signaturePath?: string) {
  const entry = findEntry(bundledCatalog, sourceId);
  if (!entry) throw new Error(`The library has no entry "${sourceId}"`);
  const pinned = entry.list?.signature;
  const { result, cause } = await checkSignature(() => import('openpgp'), {
    key: await read(keyPath),
    list: await read(listPath),
    signature: signaturePath === undefined ? undefined : await read(signaturePath),
    pinnedFingerprint: pinned && 'keyFingerprint' in pinned ? pinned.keyFingerprint : '',
  });
  return { result, cause };
}
