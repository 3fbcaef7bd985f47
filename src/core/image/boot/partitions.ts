/**
 * MBR: four 16-byte entries at the end of sector 0 (UEFI §5.2). GPT: a header in sector 1 that points to an array
 * of entries (§5.3). Logical partitions are not followed: firmware boots from primary ones.
 */
import { Problem } from '../../problem';
import { type ByteSource, type Extent, readIfPresent } from '../byteSource';
import { field, hasMagic, u32, u64, u8 } from '../fields';

const MBR = { bytes: 512, entries: [446, 462, 478, 494], signatureAt: 510, protectiveType: 0xee } as const;
const MBR_AT = { status: 0, type: 4, firstSector: 8, sectorCount: 12 } as const;
const GPT = { sectorSizes: [512, 4096], headerBytes: 92, minEntryBytes: 128, maxTableBytes: 1 << 20 } as const;
const GPT_AT = { tableSector: 72, entryCount: 80, entryBytes: 84 } as const;
const GPT_ENTRY_AT = { type: 0, firstSector: 32, lastSector: 40 } as const;

async function readMbr(source: ByteSource): Promise<Extent[] | undefined> {
  const sector = await readIfPresent(source, 0, MBR.bytes);
  if (!sector || !hasMagic(sector, MBR.signatureAt, '\x55\xaa')) return undefined;
  // A file system's boot sector has the same signature, with code where the entries would be.
  if (MBR.entries.some((at) => (u8(sector, at + MBR_AT.status) & 0x7f) !== 0)) return undefined;
  return MBR.entries
    .filter((at) => u8(sector, at + MBR_AT.type) !== MBR.protectiveType)
    .map((at) => ({
      offset: u32(sector, at + MBR_AT.firstSector) * MBR.bytes,
      length: u32(sector, at + MBR_AT.sectorCount) * MBR.bytes,
    }))
    .filter((partition) => partition.length > 0);
}

async function readGpt(source: ByteSource, sectorBytes: number): Promise<Extent[] | undefined> {
  const header = await readIfPresent(source, sectorBytes, GPT.headerBytes);
  if (!header || !hasMagic(header, 0, 'EFI PART')) return undefined;
  const entryBytes = u32(header, GPT_AT.entryBytes);
  const tableBytes = entryBytes * u32(header, GPT_AT.entryCount);
  if (entryBytes < GPT.minEntryBytes || tableBytes > GPT.maxTableBytes) throw new Problem('image-malformed');

  const table = await source.read(u64(header, GPT_AT.tableSector) * sectorBytes, tableBytes);
  const partitions: Extent[] = [];
  for (let at = 0; at < tableBytes; at += entryBytes) {
    if (field(table, at + GPT_ENTRY_AT.type, 16).every((byte) => byte === 0)) continue;
    const offset = u64(table, at + GPT_ENTRY_AT.firstSector) * sectorBytes;
    const end = (u64(table, at + GPT_ENTRY_AT.lastSector) + 1) * sectorBytes;
    if (end > offset) partitions.push({ offset, length: end - offset });
  }
  return partitions;
}

/** Undefined where there is no partition table. */
export async function readPartitions(source: ByteSource): Promise<Extent[] | undefined> {
  for (const sectorBytes of GPT.sectorSizes) {
    const partitions = await readGpt(source, sectorBytes);
    if (partitions) return partitions;
  }
  return readMbr(source);
}
