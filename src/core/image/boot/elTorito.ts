/**
 * An El Torito catalog is a row of 32-byte entries: a validation entry, the default boot image, then sections,
 * each a header and its boot images (El Torito 1.0 §2). UEFI's boot image is a FAT volume (UEFI §13.3.2.1).
 */
import { type ByteSource, type Extent, readIfPresent } from '../byteSource';
import { hasMagic, u32, u8 } from '../fields';
import { SECTOR_BYTES } from '../iso9660/volumeDescriptors';

const ENTRY_BYTES = 32;
const AT = { kind: 0, platform: 1, sector: 8, key: 30 } as const;
const HEADER_KINDS = [0x01, 0x90, 0x91];
const BOOTABLE = 0x88;
const EFI_PLATFORM = 0xef;

/** Each runs to the end of the image: the catalog's own 16-bit length is often 0 or 1, and FAT knows its size. */
export async function findEfiBootImages(source: ByteSource, catalogSector: number): Promise<Extent[]> {
  const catalog = await readIfPresent(source, catalogSector * SECTOR_BYTES, SECTOR_BYTES);
  if (!catalog || !hasMagic(catalog, AT.key, '\x55\xaa')) return [];

  const images: Extent[] = [];
  let platform: number | undefined;
  for (let at = 0; at < catalog.length; at += ENTRY_BYTES) {
    const kind = u8(catalog, at + AT.kind);
    if (HEADER_KINDS.includes(kind)) platform = u8(catalog, at + AT.platform);
    const offset = u32(catalog, at + AT.sector) * SECTOR_BYTES;
    if (kind === BOOTABLE && platform === EFI_PLATFORM && offset < source.size) {
      images.push({ offset, length: source.size - offset });
    }
  }
  return images;
}
