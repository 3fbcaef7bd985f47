import { forEachPaced } from '../../pace';
import { Problem } from '../../problem';
import type { ByteSource } from '../byteSource';
import { requireWithinLimit } from '../limit';
import { parseResource, type Resource, type WimHeader } from './wimHeader';

/** A resource header, the part number, a reference count and a SHA-1. */
export const BLOB_ENTRY = { bytes: 50, partNumberAt: 24 } as const;

export interface BlobTable {
  bytes: Uint8Array;
  /** One for each entry of `bytes`, in order. */
  blobs: Resource[];
}

export async function readBlobTable(wim: ByteSource, { blobTable }: WimHeader): Promise<BlobTable> {
  const count = blobTable.length / BLOB_ENTRY.bytes;
  requireWithinLimit('wimBlobs', count);
  if (!Number.isInteger(count) || count === 0) throw new Problem('wim-malformed');

  const bytes = await wim.read(blobTable.offset, blobTable.length);
  const blobs = new Array<Resource>(count);
  await forEachPaced(blobs.keys(), (index) => {
    blobs[index] = parseResource(bytes, index * BLOB_ENTRY.bytes);
  });
  return { bytes, blobs };
}
