/**
 * FAT12, 16 and 32, far enough to list a folder (Microsoft FAT specification §3 and §4). A volume is reserved
 * sectors, the tables that chain clusters, a fixed root directory (before FAT32), and the clusters.
 */
import { Problem } from '../../problem';
import { type ByteSource, concatBytes, type Extent, readIfPresent, sourceOfExtents } from '../byteSource';
import { u16, u32, u8 } from '../fields';
import { ENTRY_BYTES, type FatEntry, parseFatDirectory } from './fatDirectory';

const AT = {
  sectorBytes: 11,
  clusterSectors: 13,
  reservedSectors: 14,
  tableCount: 16,
  rootEntries: 17,
  sectors16: 19,
  media: 21,
  tableSectors16: 22,
  sectors32: 32,
  tableSectors32: 36,
  rootCluster: 44,
} as const;
const FIRST_CLUSTER = 2;
const MAX_VOLUMES = 16;
const FAT12_CLUSTER_LIMIT = 4085;
const MAX_DIRECTORY_BYTES = 65_536 * ENTRY_BYTES;

export interface FatVolume {
  sizeBytes: number;
  /** Empty where there is no such folder. */
  list(lowerCaseNames: readonly string[]): Promise<FatEntry[]>;
}

function isFatBootSector(boot: Uint8Array): boolean {
  const clusterSectors = u8(boot, AT.clusterSectors);
  return (
    [512, 1024, 2048, 4096].includes(u16(boot, AT.sectorBytes)) &&
    Number.isInteger(Math.log2(clusterSectors)) &&
    u16(boot, AT.reservedSectors) > 0 &&
    u8(boot, AT.tableCount) > 0 &&
    (u8(boot, AT.media) === 0xf0 || u8(boot, AT.media) >= 0xf8)
  );
}

/** Undefined where `source` is not a FAT volume. */
export async function openFatVolume(source: ByteSource): Promise<FatVolume | undefined> {
  const boot = await readIfPresent(source, 0, 512);
  if (!boot || !isFatBootSector(boot)) return undefined;

  const sectorBytes = u16(boot, AT.sectorBytes);
  const clusterBytes = u8(boot, AT.clusterSectors) * sectorBytes;
  const sizeBytes = (u16(boot, AT.sectors16) || u32(boot, AT.sectors32)) * sectorBytes;
  const isFat32 = u16(boot, AT.tableSectors16) === 0;
  const tableBytes = (isFat32 ? u32(boot, AT.tableSectors32) : u16(boot, AT.tableSectors16)) * sectorBytes;
  const tableStart = u16(boot, AT.reservedSectors) * sectorBytes;
  const rootStart = tableStart + u8(boot, AT.tableCount) * tableBytes;
  const rootBytes = Math.ceil((u16(boot, AT.rootEntries) * ENTRY_BYTES) / sectorBytes) * sectorBytes;
  const dataStart = rootStart + rootBytes;
  const clusterCount = Math.floor((sizeBytes - dataStart) / clusterBytes);

  async function clusterAfter(cluster: number): Promise<number> {
    if (isFat32) return u32(await source.read(tableStart + cluster * 4, 4), 0) & 0x0fff_ffff;
    if (clusterCount >= FAT12_CLUSTER_LIMIT) return u16(await source.read(tableStart + cluster * 2, 2), 0);
    const pair = u16(await source.read(tableStart + Math.floor(cluster * 1.5), 2), 0);
    return cluster % 2 === 0 ? pair & 0x0fff : pair >> 4;
  }

  async function readChain(first: number): Promise<Uint8Array> {
    const clusters: Uint8Array[] = [];
    for (let at = first; at >= FIRST_CLUSTER && at < FIRST_CLUSTER + clusterCount; at = await clusterAfter(at)) {
      if (clusters.length * clusterBytes >= MAX_DIRECTORY_BYTES) throw new Problem('image-malformed');
      clusters.push(await source.read(dataStart + (at - FIRST_CLUSTER) * clusterBytes, clusterBytes));
    }
    return concatBytes(clusters);
  }

  return {
    sizeBytes,
    async list(lowerCaseNames) {
      const root = await (isFat32 ? readChain(u32(boot, AT.rootCluster)) : source.read(rootStart, rootBytes));
      let entries = parseFatDirectory(root);
      for (const name of lowerCaseNames) {
        const folder = entries.find((entry) => entry.kind === 'folder' && entry.name.toLowerCase() === name);
        if (!folder) return [];
        entries = parseFatDirectory(await readChain(isFat32 ? folder.cluster : folder.cluster & 0xffff));
      }
      return entries;
    },
  };
}

/** The FAT volumes among an image's partitions and boot images. */
export async function openFatVolumesAt(source: ByteSource, extents: readonly Extent[]): Promise<FatVolume[]> {
  const volumes: FatVolume[] = [];
  for (const { offset, length } of extents.slice(0, MAX_VOLUMES)) {
    const inside = { offset, length: Math.min(length, source.size - offset) };
    const volume = await openFatVolume(sourceOfExtents(source, [inside]));
    if (volume) volumes.push(volume);
  }
  return volumes;
}
