import * as v from 'valibot';
import { PublishedSchema } from '../core/fingerprint/published';
import { VendorFingerprintSchema } from '../core/fingerprint/vendorFingerprint';
import { ImageFactsSchema } from '../core/image/imageFacts';
import { Count, FileName, HttpsUrl, Id, Sha256 } from '../core/schemas';

/** The inspection, the profile and the match are worked out from these fields each time, so they cannot go stale. */
export const ImageRecordSchema = v.object({
  id: Id,
  origin: v.picklist(['library', 'link', 'files']),
  /** Absent for a file in the app's own storage. */
  localUri: v.optional(v.string()),
  bookmark: v.optional(v.string()),
  fileName: FileName,
  /** With `modifiedMs`, the state of the file that `facts` and `sha256` are true of. */
  sizeBytes: Count,
  modifiedMs: v.number(),
  facts: v.optional(ImageFactsSchema),
  sha256: v.optional(Sha256),
  vendor: v.optional(VendorFingerprintSchema),
  pasted: v.optional(PublishedSchema),
  sourceId: v.optional(v.string()),
  url: v.optional(HttpsUrl),
  downloadedBytes: v.optional(Count),
});

export type ImageRecord = v.InferOutput<typeof ImageRecordSchema>;

/** Marks the working copy of a picked file, which is never mistaken for a download. */
export const COPY_PREFIX = 'copy-';
