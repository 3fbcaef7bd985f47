import * as v from 'valibot';
import { listSourceFor, officialNameOf } from '../catalog/releases';
import type { SourceEntry } from '../catalog/sourceEntry';
import { isProblem, Problem } from '../problem';
import { findPublished, mentions, PublishedSchema } from './published';
import { UNCHECKED_CAUSES } from './signature';
import { fetchVendorList, type ListPorts, type VendorList } from './vendorList';

/** What the vendor says of one file. It is kept with the image, so no later release or lost network spoils it. */
export const VendorFingerprintSchema = v.object({
  ...PublishedSchema.entries,
  trust: v.picklist(['signed', 'unchecked', 'bundled', 'bad']),
  uncheckedCause: v.optional(v.picklist(UNCHECKED_CAUSES)),
  host: v.optional(v.string()),
});

export type VendorFingerprint = v.InferOutput<typeof VendorFingerprintSchema>;

export function fingerprintInList({ result, cause, host, text }: VendorList, fileName: string): VendorFingerprint {
  if (result === 'bad') return { trust: 'bad', host, candidates: [], isListed: false };
  const { candidates, isListed } = findPublished(text, fileName);
  // Unlike a line that the user chose, a list of one line may be of another release.
  return { trust: result, uncheckedCause: cause, host, candidates, isListed: isListed && mentions(text, fileName) };
}

export function bundledFingerprint({ image }: SourceEntry, fileName: string): VendorFingerprint | undefined {
  if (image?.fileName !== fileName || !image.sha256) return undefined;
  return { trust: 'bundled', candidates: [image.sha256], isListed: true };
}

/** From the vendor's list or, where that is gone or has moved on, from the library. */
export async function fetchVendorFingerprint(
  ports: ListPorts,
  entry: SourceEntry,
  savedAs: string,
): Promise<VendorFingerprint> {
  const fileName = officialNameOf(entry, savedAs) ?? savedAs;
  const source = listSourceFor(entry, fileName);
  const bundled = bundledFingerprint(entry, fileName);
  try {
    if (!source) throw new Problem('list-unavailable');
    const fetched = fingerprintInList(await fetchVendorList(ports, source), fileName);
    // A name such as "latest" has stood for many releases, so another hash under it proves nothing.
    if (entry.image?.isAlias && fileName === entry.image.fileName) return { ...fetched, isListed: false };
    return fetched.isListed || fetched.trust === 'bad' ? fetched : (bundled ?? fetched);
  } catch (error) {
    if (bundled && isProblem(error, 'list-unavailable')) return bundled;
    throw error;
  }
}
