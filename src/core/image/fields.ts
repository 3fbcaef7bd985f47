/** Little-endian fields of an on-disk structure. One that runs past its structure means a damaged image. */
import { Problem } from '../problem';
import { requireInside } from './byteSource';

export function u8(bytes: Uint8Array, at: number): number {
  const value = bytes[at];
  if (value === undefined) throw new Problem('image-malformed');
  return value;
}

export const u16 = (bytes: Uint8Array, at: number) => (bytes[at] ?? 0) | (u8(bytes, at + 1) << 8);

export const u32 = (bytes: Uint8Array, at: number) =>
  ((bytes[at] ?? 0) | ((bytes[at + 1] ?? 0) << 8) | ((bytes[at + 2] ?? 0) << 16) | (u8(bytes, at + 3) << 24)) >>> 0;

/** Exact up to 2^53; anything larger fails the range check that follows it. */
export const u64 = (bytes: Uint8Array, at: number) => u32(bytes, at) + u32(bytes, at + 4) * 2 ** 32;

export function field(bytes: Uint8Array, at: number, length: number): Uint8Array {
  requireInside(bytes.length, at, length);
  return bytes.subarray(at, at + length);
}

/** `magic` holds one byte in each character. */
export function hasMagic(bytes: Uint8Array, at: number, magic: string): boolean {
  for (let index = 0; index < magic.length; index++) if (bytes[at + index] !== magic.charCodeAt(index)) return false;
  return true;
}

function decoderFor(encoding: string) {
  const decoder = new TextDecoder(encoding);
  return (bytes: Uint8Array) => decoder.decode(bytes);
}

export const utf8 = decoderFor('utf-8');
export const latin1 = decoderFor('latin1');
export const utf16be = decoderFor('utf-16be');
export const utf16le = decoderFor('utf-16le');

/** Labels are padded with spaces or zeros. */
export const unpadded = (label: string) => (label.split('\0')[0] ?? '').trim();
