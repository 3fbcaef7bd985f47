/**
 * An optical image opens with 16 sectors that are free for a partition table, then one descriptor a sector:
 * ISO 9660's ("CD001", ECMA-119 §8) and after them UDF's markers ("BEA01", "NSR02", "TEA01", ECMA-167 2/9).
 * Only the first recording of a multi-session disc is read.
 */
import { type ByteSource, readIfPresent } from '../byteSource';
import { field, hasMagic, u16, u32, u8, unpadded, utf16be, utf8 } from '../fields';

export const SECTOR_BYTES = 2048;

const FIRST_SECTOR = 16;
const LAST_SECTOR = 80;
const TYPE = { boot: 0, primary: 1, supplementary: 2, terminator: 255 } as const;
const AT = { type: 0, magic: 1, label: 40, blockCount: 80, escapes: 88, blockBytes: 128, rootRecord: 156 } as const;
const BOOT_AT = { system: 7, catalogSector: 71 } as const;
const LABEL_BYTES = 32;
const ROOT_RECORD_BYTES = 34;
const JOLIET_ESCAPES = ['%/@', '%/C', '%/E'];

export interface IsoVolume {
  label: string;
  sizeBytes: number;
  blockBytes: number;
  rootRecord: Uint8Array;
}

export interface VolumeDescriptors {
  primary?: IsoVolume;
  joliet?: IsoVolume;
  bootCatalogSector?: number;
  hasUdf: boolean;
}

function parseVolume(sector: Uint8Array, decode: (bytes: Uint8Array) => string): IsoVolume {
  const blockBytes = u16(sector, AT.blockBytes);
  return {
    label: unpadded(decode(field(sector, AT.label, LABEL_BYTES))),
    sizeBytes: u32(sector, AT.blockCount) * blockBytes,
    blockBytes,
    rootRecord: field(sector, AT.rootRecord, ROOT_RECORD_BYTES),
  };
}

export async function readVolumeDescriptors(source: ByteSource): Promise<VolumeDescriptors> {
  const found: VolumeDescriptors = { hasUdf: false };
  let isInIsoSet = true;
  let blankSectors = 0;
  // UDF on 4 KiB blocks leaves every second sector blank, so one blank sector is not the end.
  for (let number = FIRST_SECTOR; number <= LAST_SECTOR && blankSectors < 2; number++) {
    const sector = await readIfPresent(source, number * SECTOR_BYTES, SECTOR_BYTES);
    if (!sector) break;
    const is = (magic: string) => hasMagic(sector, AT.magic, magic);
    if (is('NSR02') || is('NSR03')) return { ...found, hasUdf: true };
    blankSectors = is('CD001') || is('BEA01') ? 0 : blankSectors + 1;

    const type = u8(sector, AT.type);
    isInIsoSet &&= is('CD001') && type !== TYPE.terminator;
    if (!isInIsoSet) continue;
    if (type === TYPE.primary) {
      found.primary ??= parseVolume(sector, utf8);
    } else if (type === TYPE.supplementary && JOLIET_ESCAPES.some((escape) => hasMagic(sector, AT.escapes, escape))) {
      found.joliet ??= parseVolume(sector, utf16be);
    } else if (type === TYPE.boot && hasMagic(sector, BOOT_AT.system, 'EL TORITO SPECIFICATION')) {
      found.bootCatalogSector ??= u32(sector, BOOT_AT.catalogSector);
    }
  }
  return found;
}

/** Joliet's label keeps letter case and any script, but holds only 16 characters and has "_" for those it forbids. */
export function isoLabel({ primary, joliet }: VolumeDescriptors): string {
  const plain = primary?.label ?? '';
  const wide = joliet?.label ?? '';
  const asJoliet = plain.replace(/[*/:;?\\]/g, '_');
  const isPoorer =
    (plain.length > wide.length || asJoliet !== plain) && asJoliet.toUpperCase().startsWith(wide.toUpperCase());
  return isPoorer ? plain : wide;
}
