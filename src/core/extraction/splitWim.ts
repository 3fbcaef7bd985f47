import { type ByteSource, sourceOfExtents, totalLength } from '../image/byteSource';
import type { FileEntry } from '../image/fileTree';
import { BLOB_ENTRY, readBlobTable } from '../image/wim/blobTable';
import { HEADER_BYTES, readWimHeader, type Resource, RESOURCE_FLAG } from '../image/wim/wimHeader';
import { forEachPaced, sortPaced } from '../pace';
import { Problem } from '../problem';
import type { PlannedFile } from './plannedFile';
import { piecesOfPart, type WholeWim } from './wimPart';

export interface SizeLimits {
  maxFileBytes: number;
  /** A part is larger only where one blob is. */
  partBytes: number;
}

/** Fills parts in storage order, so each is nearly one run of the image. Every edition's metadata goes in the first. */
async function assignToParts({ header, table, extents }: WholeWim, partBytes: number): Promise<Resource[][]> {
  const isMetadata = (blob: Resource) => (blob.flags & RESOURCE_FLAG.metadata) !== 0;
  const emptyPartBytes = HEADER_BYTES + header.xml.length;
  const metadata = table.blobs.filter(isMetadata);
  const first: Resource[] = [];
  const parts = [first];
  let current = first;
  let currentBytes = emptyPartBytes + totalLength(metadata) + metadata.length * BLOB_ENTRY.bytes;
  let storedUpTo = HEADER_BYTES;

  await forEachPaced(await sortPaced(table.blobs, (blob) => blob.offset), (blob) => {
    if (blob.length > 0 && blob.offset < storedUpTo) throw new Problem('wim-malformed');
    storedUpTo = Math.max(storedUpTo, blob.offset + blob.length);
    if (isMetadata(blob)) return void first.push(blob);

    const addedBytes = blob.length + BLOB_ENTRY.bytes;
    if (currentBytes + addedBytes > partBytes) {
      parts.push((current = []));
      currentBytes = emptyPartBytes;
    }
    current.push(blob);
    currentBytes += addedBytes;
  });
  if (metadata.length === 0 || storedUpTo > totalLength(extents)) throw new Problem('wim-malformed');
  return parts;
}

/** The `install.swm`, `install2.swm`… that Setup accepts in place of one large install image. */
export async function splitWim(image: ByteSource, file: FileEntry, limits: SizeLimits): Promise<PlannedFile[]> {
  const source = sourceOfExtents(image, file.extents);
  const header = await readWimHeader(source);
  if (header.partCount !== 1) throw new Problem('file-too-large', { path: file.path, actualBytes: file.sizeBytes });
  const wim = { extents: file.extents, header, table: await readBlobTable(source, header) };
  if (wim.table.blobs.some((blob) => blob.flags & RESOURCE_FLAG.solid)) throw new Problem('solid-esd');

  const parts = await assignToParts(wim, limits.partBytes);
  const files: PlannedFile[] = [];
  for (const [index, blobs] of parts.entries()) {
    const pieces = await piecesOfPart(wim, { number: index + 1, count: parts.length, blobs });
    const sizeBytes = totalLength(pieces);
    if (sizeBytes > limits.maxFileBytes) throw new Problem('wim-blob-too-large');
    files.push({ path: file.path.replace(/\.\w+$/, `${index === 0 ? '' : index + 1}.swm`), sizeBytes, pieces });
  }
  return files;
}
