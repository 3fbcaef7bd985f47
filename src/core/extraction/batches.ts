import type { Extent } from '../image/byteSource';
import type { RunningDigest } from '../io/imageDigest';
import { StepList } from '../io/stepList';
import { MIB } from '../limits';
import { forEachPaced } from '../pace';
import type { Plan } from './plan';
import { isExtent, type PlannedFile } from './plannedFile';

/** A batch is one native call and one entry in the journal: the most that a killed app has to write again. */
const BATCH = { files: 1000, bytes: 1024 * MIB } as const;

export interface FileBatch {
  /** Into the plan. */
  indexes: number[];
  files: PlannedFile[];
  sizeBytes: number;
}

export async function toBatches(plan: Plan, isWanted: (index: number) => boolean): Promise<FileBatch[]> {
  const batches: FileBatch[] = [];
  await forEachPaced(plan.files, (file, index) => {
    if (!isWanted(index)) return;
    let batch = batches.at(-1);
    if (!batch || batch.files.length === BATCH.files || batch.sizeBytes + file.sizeBytes > BATCH.bytes) {
      batches.push((batch = { indexes: [], files: [], sizeBytes: 0 }));
    }
    batch.indexes.push(index);
    batch.files.push(file);
    batch.sizeBytes += file.sizeBytes;
  });
  return batches;
}

/** Lets a copy hash the image in the same pass. */
export interface HashAlong {
  digest: RunningDigest;
  inOrder: ReadonlySet<Extent>;
}

/**
 * A digest takes the image strictly in order. These are the extents that no later one lies before;
 * the few others, such as the XML that each WIM part repeats, are hashed when the copy passes their place.
 */
export async function findExtentsInOrder(batches: readonly FileBatch[]): Promise<Set<Extent>> {
  const inOrder = new Set<Extent>();
  let lowestLaterOffset = Infinity;
  await forEachPaced(batches.flatMap((batch) => batch.files).reverse(), (file) => {
    for (const extent of file.pieces.filter(isExtent).reverse()) {
      if (extent.offset > lowestLaterOffset) continue;
      inOrder.add(extent);
      lowestLaterOffset = extent.offset;
    }
  });
  return inOrder;
}

export function stepsOf({ files }: FileBatch, along?: HashAlong): StepList {
  const list = new StepList();
  for (const [file, { pieces }] of files.entries()) {
    for (const piece of pieces) {
      if (!isExtent(piece)) {
        list.addLiteral(piece, file);
      } else if (along?.inOrder.has(piece) && piece.offset >= along.digest.position) {
        const { position } = along.digest;
        list.addImageRange({ offset: position, length: piece.offset - position }, { hash: true });
        list.addImageRange(piece, { hash: true, file });
        along.digest.position = piece.offset + piece.length;
      } else {
        list.addImageRange(piece, { hash: false, file });
      }
    }
    list.endFile(file);
  }
  return list;
}
