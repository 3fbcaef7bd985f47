/**
 * Rock Ridge (IEEE P1282) adds POSIX names and links to ISO 9660 as tagged fields after each record's name.
 * A field is two letters, its length, a version and its data (SUSP, IEEE P1281 §4.1). Fields that do not fit
 * go on in a continuation area. Compressed (zisofs) and sparse files are named as unsupported.
 */
import { Problem } from '../../problem';
import { type ByteSource, concatBytes, type Extent } from '../byteSource';
import { field, hasMagic, u32, u8, utf8 } from '../fields';
import { requireWithinLimit, type Tally } from '../limit';

const AT = { length: 2, data: 4 } as const;
const CONTINUATION_AT = { block: 0, offset: 8, length: 16 } as const;
const COMPONENT = { continues: 0x01, current: 0x02, parent: 0x04, root: 0x08 } as const;
const MODE = { typeMask: 0o170000, special: [0o010000, 0o020000, 0o060000, 0o140000] };
const USED_TAGS = ['NM', 'SL', 'CL', 'RE', 'ZF', 'Z2', 'SF', 'PX', 'CE'];
const SHARING_MAGIC = 'SP\x07\x01\xbe\xef';
/** CD-ROM XA puts 14 bytes of its own first. */
const SHARING_OFFSETS = [0, 14];

export interface RockRidgeFacts {
  hasPosixFields: boolean;
  name?: string;
  linkTarget?: string;
  isSpecial?: boolean;
  /** This record stands for a folder that was moved there, to keep ISO 9660's depth of eight. */
  movedToBlock?: number;
  /** This record is such a moved folder, in its hiding place. */
  isMoved?: boolean;
}

/** Where fields start in the root's own record and in all others; undefined if the volume has none (SUSP §5.3). */
export function findFieldOffsets(rootSystemUse: Uint8Array) {
  const inRoot = SHARING_OFFSETS.find((at) => hasMagic(rootSystemUse, at, SHARING_MAGIC));
  return inRoot === undefined ? undefined : { inRoot, elsewhere: u8(rootSystemUse, inRoot + SHARING_MAGIC.length) };
}

/** A link's target is a list of components: flags, length, text (RRIP §4.1.3.1). */
function parseLinkTarget(components: Uint8Array): string {
  const names: string[] = [];
  let pieces: Uint8Array[] = [];
  for (let at = 0; at < components.length; at += 2 + u8(components, at + 1)) {
    const flags = u8(components, at);
    pieces.push(field(components, at + 2, u8(components, at + 1)));
    if (flags & COMPONENT.continues) continue;
    if (flags & COMPONENT.current) names.push('.');
    else if (flags & COMPONENT.parent) names.push('..');
    else names.push(flags & COMPONENT.root ? '' : utf8(concatBytes(pieces)));
    pieces = [];
  }
  return names.join('/') || '/';
}

export function rockRidgeReader(source: ByteSource, blockBytes: number, countRecord: Tally) {
  return async function readFacts(systemUse: Uint8Array): Promise<RockRidgeFacts> {
    const facts: RockRidgeFacts = { hasPosixFields: false };
    const name: Uint8Array[] = [];
    const link: Uint8Array[] = [];
    let area: Uint8Array | undefined = systemUse;

    for (let continuations = 0; area; continuations++) {
      requireWithinLimit('continuationAreas', continuations);
      let next: Extent | undefined;
      for (let at = 0; at + AT.data <= area.length;) {
        const length = u8(area, at + AT.length);
        const tag = String.fromCharCode(u8(area, at), u8(area, at + 1));
        // Some tools leave stray bytes after the last field.
        const isStray = at + length > area.length && !USED_TAGS.includes(tag);
        if (length < AT.data || tag === 'ST' || isStray) break;
        countRecord();
        const data = field(area, at + AT.data, length - AT.data);
        at += length;

        if (tag === 'NM') name.push(data.subarray(1));
        else if (tag === 'SL') link.push(data.subarray(1));
        else if (tag === 'CL') facts.movedToBlock = u32(data, 0);
        else if (tag === 'RE') facts.isMoved = true;
        else if (tag === 'ZF' || tag === 'Z2') throw new Problem('feature-unsupported', { subject: 'zisofs' });
        else if (tag === 'SF') throw new Problem('feature-unsupported', { subject: 'Rock Ridge sparse files' });
        else if (tag === 'PX') {
          facts.hasPosixFields = true;
          facts.isSpecial = MODE.special.includes(u32(data, 0) & MODE.typeMask);
        } else if (tag === 'CE') {
          const offset = u32(data, CONTINUATION_AT.block) * blockBytes + u32(data, CONTINUATION_AT.offset);
          next = { offset, length: u32(data, CONTINUATION_AT.length) };
          if (next.length > 2 * blockBytes) throw new Problem('image-malformed');
        }
      }
      area = next && (await source.read(next.offset, next.length));
    }

    if (name.length > 0) facts.name = utf8(concatBytes(name));
    if (link.length > 0) facts.linkTarget = parseLinkTarget(concatBytes(link));
    requireWithinLimit('pathLength', Math.max(facts.name?.length ?? 0, facts.linkTarget?.length ?? 0));
    return facts;
  };
}
