import { KIB } from '../limits';
import { type ByteSource, requireInside } from './byteSource';
import { requireWithinLimit } from './limit';

const BLOCK_BYTES = 256 * KIB;
const KEPT_BLOCKS = 32;

/**
 * Turns a reader's many small reads into few large ones, since each crosses to native code.
 * It also bounds how much one listing of an image can read.
 */
export function cachedSource(source: ByteSource): ByteSource {
  const blocks = new Map<number, Uint8Array>();
  let askedBytes = 0;
  let fetchedBytes = 0;

  function fetchBytes(offset: number, length: number) {
    requireWithinLimit('structureBytes', (fetchedBytes += Math.max(length, BLOCK_BYTES)));
    return source.read(offset, length);
  }

  return {
    size: source.size,
    async read(offset, length) {
      requireInside(source.size, offset, length);
      requireWithinLimit('structureBytes', (askedBytes += length));
      const start = offset - (offset % BLOCK_BYTES);
      if (offset + length > start + BLOCK_BYTES) return fetchBytes(offset, length);

      const block = blocks.get(start) ?? (await fetchBytes(start, Math.min(BLOCK_BYTES, source.size - start)));
      // A Map keeps insertion order, so its first key is the block used longest ago.
      blocks.delete(start);
      blocks.set(start, block);
      for (const oldest of blocks.keys()) {
        if (blocks.size <= KEPT_BLOCKS) break;
        blocks.delete(oldest);
      }
      return block.subarray(offset - start, offset - start + length);
    },
  };
}
