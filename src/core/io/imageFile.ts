import type { ByteSource } from '../image/byteSource';
import { cachedSource } from '../image/cachedSource';
import type { ImageIo, Place } from '../ports/imageIo';
import { Problem } from '../problem';
import { valueOf } from './failures';

interface Stamp {
  sizeBytes: number;
  modifiedMs: number;
}

/** A file as it was at one moment. What was learned of it holds only while it stays so. */
export interface ImageFile extends Stamp {
  place: Place;
}

export async function locateImage(io: ImageIo, place: Place): Promise<ImageFile> {
  const { sizeBytes, modifiedMs } = valueOf(await io.fileFacts(place));
  return { place, sizeBytes, modifiedMs };
}

export const isUnchanged = (before: Stamp, now: Stamp) =>
  before.sizeBytes === now.sizeBytes && before.modifiedMs === now.modifiedMs;

export async function requireUnchanged(io: ImageIo, image: ImageFile): Promise<void> {
  if (!isUnchanged(image, await locateImage(io, image.place))) throw new Problem('image-changed');
}

export function sourceOfImage(io: ImageIo, { place, sizeBytes }: ImageFile): ByteSource {
  return cachedSource({
    size: sizeBytes,
    read: async (offset, length) => valueOf(await io.read({ image: place, offset, length })),
  });
}
