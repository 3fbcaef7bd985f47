import { Problem } from '../problem';

export interface Extent {
  offset: number;
  length: number;
}

/** What every reader reads from: an image, a partition of one, or a file inside one. */
export interface ByteSource {
  readonly size: number;
  /** Exactly `length` bytes, which the caller must not change. */
  read(offset: number, length: number): Promise<Uint8Array>;
}

export function requireInside(size: number, offset: number, length: number): void {
  if (!(offset >= 0 && length >= 0 && offset + length <= size)) throw new Problem('image-malformed');
}

export const totalLength = (parts: readonly { length: number }[]) => parts.reduce((sum, part) => sum + part.length, 0);

/** Where a range of a file lies, given where the file's extents lie. */
export function sliceExtents(extents: readonly Extent[], start: number, length: number): Extent[] {
  const slices: Extent[] = [];
  let position = 0;
  for (const extent of extents) {
    const from = Math.max(start, position);
    const to = Math.min(start + length, position + extent.length);
    if (from < to) slices.push({ offset: extent.offset + from - position, length: to - from });
    position += extent.length;
  }
  return slices;
}

export function concatBytes(parts: readonly Uint8Array[]): Uint8Array {
  if (parts.length === 1 && parts[0]) return parts[0];
  const joined = new Uint8Array(totalLength(parts));
  let position = 0;
  for (const part of parts) {
    joined.set(part, position);
    position += part.length;
  }
  return joined;
}

export function sourceOfExtents(parent: ByteSource, extents: readonly Extent[]): ByteSource {
  const size = totalLength(extents);
  return {
    size,
    async read(offset, length) {
      requireInside(size, offset, length);
      const parts: Uint8Array[] = [];
      for (const slice of sliceExtents(extents, offset, length))
        parts.push(await parent.read(slice.offset, slice.length));
      return concatBytes(parts);
    },
  };
}

/** For a structure that a file may simply not have: undefined where the file ends before it. */
export async function readIfPresent(source: ByteSource, offset: number, length: number) {
  return offset + length <= source.size ? source.read(offset, length) : undefined;
}
