/**
 * Each UDF file and folder has an entry of one block (ECMA-167 4/14.9 and 4/14.17) that gives its type, its size
 * and its extents. A small file may lie inside the entry. A long list of extents goes on in further blocks.
 */
import { Problem } from '../../problem';
import type { ByteSource, Extent } from '../byteSource';
import { field, u16, u32, u64, u8 } from '../fields';
import { SECTOR_BYTES } from '../iso9660/volumeDescriptors';
import type { Tally } from '../limit';
import { requireTag, TAG, tagOf } from './descriptor';
import type { UdfVolume } from './udfVolume';

export const FILE_TYPE = { folder: 4, file: 5, link: 12, realTimeFile: 249 } as const;

const AT = { fileType: 27, flags: 34, sizeBytes: 56 } as const;
/** Two lengths stand here, of the attributes and of the allocation; then come the two themselves. */
const LENGTHS_AT: Partial<Record<number, number>> = { [TAG.fileEntry]: 168, [TAG.extendedFileEntry]: 208 };
const CONTINUATION_AT = { length: 20, descriptors: 24 } as const;
const EMBEDDED = 3;
/** Short and long allocation descriptors (4/14.14) both start with a length and a block. */
const DESCRIPTOR_BYTES = [8, 16];
const EXTENT_TYPE = { recorded: 0, moreDescriptors: 3 } as const;

export function fileEntryReader(source: ByteSource, volume: UdfVolume, countExtent: Tally) {
  async function readExtents(first: Uint8Array, descriptorBytes: number, sizeBytes: number): Promise<Extent[]> {
    const extents: Extent[] = [];
    let descriptors = first;
    for (let remaining = sizeBytes; remaining > 0;) {
      countExtent();
      const type = u32(descriptors, 0) >>> 30;
      const length = Math.min(u32(descriptors, 0) & 0x3fff_ffff, remaining);
      const offset = volume.offsetOf(u32(descriptors, 4));
      if (length === 0) throw new Problem('image-malformed');
      if (type === EXTENT_TYPE.moreDescriptors) {
        const more = requireTag(await source.read(offset, SECTOR_BYTES), TAG.allocationExtent);
        descriptors = field(more, CONTINUATION_AT.descriptors, u32(more, CONTINUATION_AT.length));
        continue;
      }
      if (type !== EXTENT_TYPE.recorded) throw new Problem('feature-unsupported', { subject: 'UDF sparse files' });
      extents.push({ offset, length });
      remaining -= length;
      descriptors = descriptors.subarray(descriptorBytes);
    }
    return extents;
  }

  return async function readFileEntry(block: number): Promise<{ type: number; extents: Extent[] }> {
    const entry = await source.read(volume.offsetOf(block), SECTOR_BYTES);
    const lengthsAt = LENGTHS_AT[tagOf(entry) ?? 0];
    if (lengthsAt === undefined) throw new Problem('image-malformed');
    const allocationAt = lengthsAt + 8 + u32(entry, lengthsAt);
    const allocation = field(entry, allocationAt, u32(entry, lengthsAt + 4));
    const allocationKind = u16(entry, AT.flags) & 0b111;
    const sizeBytes = u64(entry, AT.sizeBytes);
    const type = u8(entry, AT.fileType);

    if (allocationKind === EMBEDDED && sizeBytes <= allocation.length) {
      return { type, extents: [{ offset: volume.offsetOf(block) + allocationAt, length: sizeBytes }] };
    }
    const descriptorBytes = DESCRIPTOR_BYTES[allocationKind];
    if (descriptorBytes === undefined) throw new Problem('image-malformed');
    return { type, extents: await readExtents(allocation, descriptorBytes, sizeBytes) };
  };
}
