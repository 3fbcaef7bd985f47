import type { Extent } from '../image/byteSource';

/** An extent of the image, or a few bytes of the app's own making. */
export type Piece = Extent | Uint8Array;

export interface PlannedFile {
  path: string;
  sizeBytes: number;
  pieces: Piece[];
}

export const isExtent = (piece: Piece): piece is Extent => !(piece instanceof Uint8Array);

export const firstOffsetOf = (file: PlannedFile) => file.pieces.find(isExtent)?.offset ?? 0;
