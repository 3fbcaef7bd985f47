/**
 * A WIM is a 208-byte header, stored blobs, a table of those blobs, and XML that describes its editions
 * (Microsoft's "Windows Imaging File Format"). Nothing here decompresses a blob.
 */
import { Problem } from '../../problem';
import { type ByteSource, type Extent, readIfPresent } from '../byteSource';
import { hasMagic, u16, u32, u64, u8 } from '../fields';

export const HEADER_BYTES = 208;
export const HEADER_AT = {
  headerBytes: 8,
  flags: 16,
  partNumber: 40,
  partCount: 42,
  blobTable: 48,
  xml: 72,
  /** Boot metadata, the boot index and the integrity table start here. */
  optional: 96,
} as const;
export const RESOURCE_AT = { storedBytes: 0, flags: 7, offset: 8, originalBytes: 16 } as const;
export const RESOURCE_FLAG = { metadata: 0x02, compressed: 0x04, solid: 0x10 } as const;

export interface Resource extends Extent {
  flags: number;
}

export interface WimHeader {
  bytes: Uint8Array;
  partCount: number;
  blobTable: Resource;
  xml: Resource;
}

export function parseResource(bytes: Uint8Array, at: number): Resource {
  return {
    // Seven bytes, with the flags in the eighth.
    length: u32(bytes, at) + (u32(bytes, at + 4) & 0xff_ffff) * 2 ** 32,
    flags: u8(bytes, at + RESOURCE_AT.flags),
    offset: u64(bytes, at + RESOURCE_AT.offset),
  };
}

export async function readWimHeader(wim: ByteSource): Promise<WimHeader> {
  const bytes = await readIfPresent(wim, 0, HEADER_BYTES);
  if (!bytes || !hasMagic(bytes, 0, 'MSWIM\0\0\0') || u32(bytes, HEADER_AT.headerBytes) !== HEADER_BYTES) {
    throw new Problem('wim-malformed');
  }
  const blobTable = parseResource(bytes, HEADER_AT.blobTable);
  const xml = parseResource(bytes, HEADER_AT.xml);
  for (const { offset, length, flags } of [blobTable, xml]) {
    if (offset + length > wim.size || flags & RESOURCE_FLAG.compressed) throw new Problem('wim-malformed');
  }
  return { bytes, partCount: u16(bytes, HEADER_AT.partCount), blobTable, xml };
}
