/** A UDF folder's content is a row of file identifiers (ECMA-167 4/14.4), each a name and the block of its entry. */
import { pace } from '../../pace';
import { type ByteSource, type Extent, sourceOfExtents } from '../byteSource';
import { field, u16, u32, u8 } from '../fields';
import type { FileTree } from '../fileTree';
import { requireWithinLimit, tallyAgainst } from '../limit';
import { type Child, walkFolders } from '../walk';
import { decodeName, requireTag, TAG } from './descriptor';
import { FILE_TYPE, fileEntryReader } from './fileEntry';
import type { UdfVolume } from './udfVolume';

const AT = { traits: 18, nameLength: 19, entryBlock: 24, privateLength: 36, private: 38 } as const;
const TRAIT = { deleted: 0x04, parent: 0x08 } as const;
/** Kinds 1 to 4 of a link's components (4/14.16.1); kind 5 carries a name. */
const FIXED_COMPONENTS = [undefined, '', '', '..', '.'];

function parseLinkTarget(bytes: Uint8Array): string {
  const names: string[] = [];
  for (let at = 0; at < bytes.length; at += 4 + u8(bytes, at + 1)) {
    requireWithinLimit('pathLength', names.length);
    names.push(FIXED_COMPONENTS[u8(bytes, at)] ?? decodeName(field(bytes, at + 4, u8(bytes, at + 1))));
  }
  return names.join('/') || '/';
}

export function readUdfTree(source: ByteSource, volume: UdfVolume): Promise<FileTree> {
  const countRecord = tallyAgainst('records');
  const countEntry = tallyAgainst('entries');
  const countLinkLength = tallyAgainst('totalPathLength');
  const readFileEntry = fileEntryReader(source, volume, tallyAgainst('extents'));

  function readContent(extents: Extent[]) {
    const content = sourceOfExtents(source, extents);
    requireWithinLimit('directoryBytes', content.size);
    return content.read(0, content.size);
  }

  async function readChild(name: string, block: number): Promise<Child> {
    countEntry();
    const { type, extents } = await readFileEntry(block);
    if (type === FILE_TYPE.folder) return { name, kind: 'folder', location: block };
    if (type === FILE_TYPE.file || type === FILE_TYPE.realTimeFile) return { name, kind: 'file', extents };
    if (type !== FILE_TYPE.link) return { name, kind: 'special' };
    const components = await readContent(extents);
    countLinkLength(components.length);
    return { name, kind: 'link', target: parseLinkTarget(components) };
  }

  return walkFolders(source.size, volume.rootBlock, async (block) => {
    const directory = await readContent((await readFileEntry(block)).extents);
    const children: Child[] = [];
    for (let at = 0; at < directory.length;) {
      countRecord();
      const identifier = requireTag(directory.subarray(at), TAG.fileIdentifier);
      const nameAt = AT.private + u16(identifier, AT.privateLength);
      const rawName = field(identifier, nameAt, u8(identifier, AT.nameLength));
      at += Math.ceil((nameAt + rawName.length) / 4) * 4;

      const hasNoName = rawName.length <= 1;
      if (hasNoName || u8(identifier, AT.traits) & (TRAIT.deleted | TRAIT.parent)) continue;
      children.push(await readChild(decodeName(rawName), u32(identifier, AT.entryBlock)));
      await pace();
    }
    return children;
  });
}
