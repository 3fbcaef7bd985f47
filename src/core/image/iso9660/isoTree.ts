/**
 * An ISO 9660 folder is a run of sectors holding one record for each item, "." first (ECMA-119 §6.8).
 * A file over 4 GiB takes several records in a row. The same files may be named three ways;
 * Rock Ridge's names are the truest, then Joliet's, then the plain ones.
 */
import { pace } from '../../pace';
import { Problem } from '../../problem';
import type { ByteSource, Extent } from '../byteSource';
import { utf16be, utf8 } from '../fields';
import type { FileTree } from '../fileTree';
import { requireWithinLimit, tallyAgainst } from '../limit';
import { type Child, walkFolders } from '../walk';
import { type DirectoryRecord, parseDirectoryRecord, recordsOfSector } from './directoryRecord';
import { findFieldOffsets, type RockRidgeFacts, rockRidgeReader } from './rockRidge';
import { type IsoVolume, SECTOR_BYTES } from './volumeDescriptors';

interface Naming {
  decode: (rawName: Uint8Array) => string;
  readRockRidge?: (record: DirectoryRecord) => Promise<RockRidgeFacts>;
}

const BLOCK_SIZES = [512, 1024, 2048];

/** "README.;1" is "README": every file has a dot and a version (§7.5.1). */
const withoutVersion = (name: string) => name.replace(/\.?(;\d+)?$/, '');

const rootBlockOf = (volume: IsoVolume) => parseDirectoryRecord(volume.rootRecord).firstBlock;

async function readOwnRecord(source: ByteSource, volume: IsoVolume, block: number): Promise<DirectoryRecord> {
  if (!BLOCK_SIZES.includes(volume.blockBytes)) throw new Problem('image-malformed');
  const [length = 0] = await source.read(block * volume.blockBytes, 1);
  const own = parseDirectoryRecord(await source.read(block * volume.blockBytes, length));
  if (!own.isFolder || !own.isUnlisted) throw new Problem('image-malformed');
  return own;
}

function toChild(name: string, record: DirectoryRecord, extents: Extent[], posix?: RockRidgeFacts): Child {
  if (posix?.movedToBlock !== undefined) return { name, kind: 'folder', location: posix.movedToBlock };
  if (record.isFolder) return { name, kind: 'folder', location: record.firstBlock };
  if (posix?.linkTarget !== undefined) return { name, kind: 'link', target: posix.linkTarget };
  if (record.isInterleaved) throw new Problem('feature-unsupported', { subject: 'ISO 9660 interleaving' });
  return posix?.isSpecial ? { name, kind: 'special' } : { name, kind: 'file', extents };
}

function readTree(source: ByteSource, volume: IsoVolume, naming: Naming): Promise<FileTree> {
  const countRecord = tallyAgainst('records');
  const countEntry = tallyAgainst('entries');
  const countExtent = tallyAgainst('extents');
  const countNameLength = tallyAgainst('totalPathLength');

  return walkFolders(source.size, rootBlockOf(volume), async (block) => {
    const { sizeBytes } = await readOwnRecord(source, volume, block);
    requireWithinLimit('directoryBytes', sizeBytes);
    const directory = await source.read(block * volume.blockBytes, sizeBytes);
    const children: Child[] = [];
    let extents: Extent[] = [];

    for (let sectorStart = 0; sectorStart < sizeBytes; sectorStart += SECTOR_BYTES) {
      for (const record of recordsOfSector(directory, sectorStart)) {
        countRecord();
        if (record.isUnlisted) continue;
        countExtent();
        extents.push({ offset: record.firstBlock * volume.blockBytes, length: record.sizeBytes });
        if (record.continuesInNextRecord) continue;

        countEntry();
        const posix = naming.readRockRidge && (await naming.readRockRidge(record));
        const name = posix?.name ?? withoutVersion(naming.decode(record.rawName));
        countNameLength(name.length + (posix?.linkTarget?.length ?? 0));
        if (!posix?.isMoved) children.push(toChild(name, record, extents, posix));
        extents = [];
      }
      await pace();
    }
    if (extents.length > 0) throw new Problem('image-malformed');
    return children;
  });
}

async function findRockRidge(source: ByteSource, volume: IsoVolume): Promise<Naming['readRockRidge']> {
  const { systemUse } = await readOwnRecord(source, volume, rootBlockOf(volume));
  const offsets = findFieldOffsets(systemUse);
  const readFacts = rockRidgeReader(source, volume.blockBytes, tallyAgainst('records'));
  if (!offsets || !(await readFacts(systemUse.subarray(offsets.inRoot))).hasPosixFields) return undefined;
  return (record) => readFacts(record.systemUse.subarray(offsets.elsewhere));
}

export async function readIsoTree(source: ByteSource, primary: IsoVolume, joliet?: IsoVolume): Promise<FileTree> {
  const readRockRidge = await findRockRidge(source, primary);
  if (joliet && !readRockRidge) return readTree(source, joliet, { decode: utf16be });
  return readTree(source, primary, { decode: utf8, readRockRidge });
}
