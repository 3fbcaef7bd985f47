/** Lays out one part of a split WIM: a header, some of the blobs as they are stored, their table, and the XML. */
import { type Extent, sliceExtents } from '../image/byteSource';
import { BLOB_ENTRY, type BlobTable } from '../image/wim/blobTable';
import { HEADER_AT, HEADER_BYTES, type Resource, RESOURCE_AT, type WimHeader } from '../image/wim/wimHeader';
import { forEachPaced } from '../pace';
import type { Piece } from './plannedFile';

const SPANNED_FLAG = 0x8;

export interface WholeWim {
  extents: readonly Extent[];
  header: WimHeader;
  table: BlobTable;
}

interface Part {
  number: number;
  count: number;
  /** In the order in which they are stored. */
  blobs: readonly Resource[];
}

function setU64(view: DataView, at: number, value: number): void {
  view.setUint32(at, value % 2 ** 32, true);
  view.setUint32(at + 4, Math.floor(value / 2 ** 32), true);
}

function buildHeader({ header }: WholeWim, part: Part, table: Extent): Uint8Array {
  const bytes = new Uint8Array(HEADER_BYTES);
  bytes.set(header.bytes.subarray(0, HEADER_AT.optional));
  const view = new DataView(bytes.buffer);
  view.setUint32(HEADER_AT.flags, view.getUint32(HEADER_AT.flags, true) | SPANNED_FLAG, true);
  view.setUint16(HEADER_AT.partNumber, part.number, true);
  view.setUint16(HEADER_AT.partCount, part.count, true);
  view.setUint32(HEADER_AT.blobTable + RESOURCE_AT.storedBytes, table.length, true);
  setU64(view, HEADER_AT.blobTable + RESOURCE_AT.offset, table.offset);
  setU64(view, HEADER_AT.blobTable + RESOURCE_AT.originalBytes, table.length);
  setU64(view, HEADER_AT.xml + RESOURCE_AT.offset, table.offset + table.length);
  return bytes;
}

/** Entries keep the order of the whole WIM's table, which is what numbers the editions. */
async function buildTable({ table }: WholeWim, part: Part, offsets: Map<Resource, number>): Promise<Uint8Array> {
  const bytes = new Uint8Array(part.blobs.length * BLOB_ENTRY.bytes);
  const view = new DataView(bytes.buffer);
  let at = 0;
  await forEachPaced(table.blobs, (blob, index) => {
    const offset = offsets.get(blob);
    if (offset === undefined) return;
    bytes.set(table.bytes.subarray(index * BLOB_ENTRY.bytes, (index + 1) * BLOB_ENTRY.bytes), at);
    setU64(view, at + RESOURCE_AT.offset, offset);
    view.setUint16(at + BLOB_ENTRY.partNumberAt, part.number, true);
    at += BLOB_ENTRY.bytes;
  });
  return bytes;
}

export async function piecesOfPart(wim: WholeWim, part: Part): Promise<Piece[]> {
  const offsets = new Map<Resource, number>();
  const runs: Extent[] = [];
  let position = HEADER_BYTES;
  await forEachPaced(part.blobs, (blob) => {
    offsets.set(blob, position);
    position += blob.length;
    const run = runs[runs.length - 1];
    if (run && run.offset + run.length === blob.offset) run.length += blob.length;
    else runs.push({ offset: blob.offset, length: blob.length });
  });

  const table = await buildTable(wim, part, offsets);
  const header = buildHeader(wim, part, { offset: position, length: table.length });
  const inImage = ({ offset, length }: Extent) => sliceExtents(wim.extents, offset, length);
  return [header, ...runs.flatMap(inImage), table, ...inImage(wim.header.xml)];
}
