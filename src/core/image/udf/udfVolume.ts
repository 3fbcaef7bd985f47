/**
 * UDF is found by following pointers (ECMA-167 parts 3 and 4): the anchor at sector 256 names a sequence of
 * descriptors, which give the partition and the file set, which names the root folder. This reads what mastering
 * tools write for bridge images: 2 KiB blocks and one plain partition.
 */
import { ignoring, Problem } from '../../problem';
import type { ByteSource } from '../byteSource';
import { field, u16, u32, u8, unpadded } from '../fields';
import { SECTOR_BYTES } from '../iso9660/volumeDescriptors';
import { decodeLabel, requireTag, TAG, tagOf } from './descriptor';

const ANCHOR_SECTOR = 256;
const MAX_SEQUENCE_SECTORS = 256;
/** Each is a length in bytes, then a sector. */
const ANCHOR_AT = { mainSequence: 16, reserveSequence: 24 } as const;
const PARTITION_AT = { number: 22, firstSector: 188 } as const;
const VOLUME_AT = {
  label: 84,
  blockBytes: 212,
  fileSetBlock: 252,
  mapCount: 268,
  mapType: 440,
  mapNumber: 444,
} as const;
const ROOT_BLOCK_AT = 404;
const LABEL_BYTES = 128;
const PLAIN_PARTITION = 1;

export interface UdfVolume {
  label: string;
  rootBlock: number;
  /** Where a block of the partition lies in the image. */
  offsetOf(block: number): number;
}

const readSector = (source: ByteSource, sector: number) => source.read(sector * SECTOR_BYTES, SECTOR_BYTES);

async function readSequence(source: ByteSource, anchor: Uint8Array, at: number): Promise<UdfVolume> {
  const sectorCount = Math.min(u32(anchor, at) / SECTOR_BYTES, MAX_SEQUENCE_SECTORS);
  const partitionStarts = new Map<number, number>();
  let volume: Uint8Array | undefined;
  for (let index = 0; index < sectorCount; index++) {
    const descriptor = await readSector(source, u32(anchor, at + 4) + index);
    const tag = tagOf(descriptor);
    if (!tag || tag === TAG.terminator) break;
    if (tag === TAG.logicalVolume) volume = descriptor;
    if (tag === TAG.partition) {
      partitionStarts.set(u16(descriptor, PARTITION_AT.number), u32(descriptor, PARTITION_AT.firstSector));
    }
  }

  if (!volume || u32(volume, VOLUME_AT.blockBytes) !== SECTOR_BYTES) throw new Problem('image-malformed');
  if (u32(volume, VOLUME_AT.mapCount) !== 1 || u8(volume, VOLUME_AT.mapType) !== PLAIN_PARTITION) {
    throw new Problem('feature-unsupported', { subject: 'UDF type 2 partitions' });
  }
  const start = partitionStarts.get(u16(volume, VOLUME_AT.mapNumber));
  if (start === undefined) throw new Problem('image-malformed');
  const fileSet = requireTag(await readSector(source, start + u32(volume, VOLUME_AT.fileSetBlock)), TAG.fileSet);
  return {
    label: unpadded(decodeLabel(field(volume, VOLUME_AT.label, LABEL_BYTES))),
    rootBlock: u32(fileSet, ROOT_BLOCK_AT),
    offsetOf: (block) => (start + block) * SECTOR_BYTES,
  };
}

export async function readUdfVolume(source: ByteSource): Promise<UdfVolume> {
  const anchor = requireTag(await readSector(source, ANCHOR_SECTOR), TAG.anchor);
  const main = await readSequence(source, anchor, ANCHOR_AT.mainSequence).catch(ignoring('image-malformed'));
  return main ?? readSequence(source, anchor, ANCHOR_AT.reserveSequence);
}
