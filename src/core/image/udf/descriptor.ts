/** What all UDF structures share: a 16-byte tag (ECMA-167 3/7.2), and their way of writing text (UDF §2.1.1). */
import { Problem } from '../../problem';
import { field, u16, u8, utf16be } from '../fields';

export const TAG = {
  anchor: 2,
  partition: 5,
  logicalVolume: 6,
  terminator: 8,
  fileSet: 256,
  fileIdentifier: 257,
  allocationExtent: 258,
  fileEntry: 261,
  extendedFileEntry: 266,
} as const;

const TAG_BYTES = 16;
const CHECKSUM_AT = 4;

/** The kind of a descriptor, or undefined where its tag's checksum fails. */
export function tagOf(descriptor: Uint8Array): number | undefined {
  let sum = 0;
  for (let at = 0; at < TAG_BYTES; at++) if (at !== CHECKSUM_AT) sum += u8(descriptor, at);
  return sum % 256 === u8(descriptor, CHECKSUM_AT) ? u16(descriptor, 0) : undefined;
}

export function requireTag(descriptor: Uint8Array, tag: number): Uint8Array {
  if (tagOf(descriptor) !== tag) throw new Problem('image-malformed');
  return descriptor;
}

/** The first byte gives the width of the code units that follow: 8 or 16 bits. */
export function decodeName(bytes: Uint8Array): string {
  if (bytes.length === 0) return '';
  if (bytes[0] === 8) return String.fromCharCode(...bytes.subarray(1));
  if (bytes[0] === 16) return utf16be(bytes.subarray(1));
  throw new Problem('image-malformed');
}

/** A fixed field whose last byte is the length in use (ECMA-167 1/7.2.12). */
export const decodeLabel = (bytes: Uint8Array) => decodeName(field(bytes, 0, u8(bytes, bytes.length - 1)));
