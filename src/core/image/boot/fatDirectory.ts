/**
 * A FAT directory is a row of 32-byte entries (Microsoft FAT specification §6). Each has an 8.3 name;
 * a long name is spread over the entries before it, last part first (§7).
 */
import { concatBytes } from '../byteSource';
import { field, latin1, u16, u32, u8, unpadded, utf16le } from '../fields';

export const ENTRY_BYTES = 32;

const AT = { attributes: 11, clusterHigh: 20, clusterLow: 26, sizeBytes: 28 } as const;
const ATTRIBUTE = { label: 0x08, folder: 0x10, longName: 0x0f, longNameMask: 0x3f } as const;
const FIRST_BYTE = { end: 0x00, deleted: 0xe5 } as const;

export interface FatEntry {
  kind: 'file' | 'folder' | 'label';
  name: string;
  cluster: number;
  sizeBytes: number;
}

/** A name that truly starts with the "deleted" byte is stored with 0x05. */
const storedName = (entry: Uint8Array) => latin1(field(entry, 0, 11)).replace('\x05', '\xe5');

function shortName(entry: Uint8Array): string {
  const stored = storedName(entry);
  return [stored.slice(0, 8).trimEnd(), stored.slice(8).trimEnd()].filter(Boolean).join('.');
}

export function parseFatDirectory(directory: Uint8Array): FatEntry[] {
  const entries: FatEntry[] = [];
  let longName = '';
  for (let at = 0; at < directory.length && directory[at] !== FIRST_BYTE.end; at += ENTRY_BYTES) {
    const entry = field(directory, at, ENTRY_BYTES);
    const attributes = u8(entry, AT.attributes);
    if (entry[0] === FIRST_BYTE.deleted) {
      longName = '';
    } else if ((attributes & ATTRIBUTE.longNameMask) === ATTRIBUTE.longName) {
      longName = utf16le(concatBytes([field(entry, 1, 10), field(entry, 14, 12), field(entry, 28, 4)])) + longName;
    } else {
      const kind = attributes & ATTRIBUTE.label ? 'label' : attributes & ATTRIBUTE.folder ? 'folder' : 'file';
      entries.push({
        kind,
        name: kind === 'label' ? unpadded(storedName(entry)) : unpadded(longName) || shortName(entry),
        cluster: u16(entry, AT.clusterHigh) * 0x1_0000 + u16(entry, AT.clusterLow),
        sizeBytes: u32(entry, AT.sizeBytes),
      });
      longName = '';
    }
  }
  return entries;
}
