import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { stepsOf } from '../../src/core/extraction/batches';
import { newId } from '../../src/core/ids';
import { placeAt } from '../standins/nodeImageIo';
import { scratchFolder } from '../support/scratch';

export function imageOf(bytes, name = 'image.iso') {
  const path = join(scratchFolder(), name);
  writeFileSync(path, bytes);
  return path;
}

/** The arguments of `copy` or `compare`. `files` maps each path to its pieces. */
export function batchOf(image, folder, files, folders = []) {
  const { steps, literals } = stepsOf({ files: Object.values(files).map((pieces) => ({ pieces })) });
  return [
    { taskId: newId(), image: placeAt(image), folder: placeAt(folder), folders, files: Object.keys(files), steps },
    literals,
  ];
}

export const extent = (offset, length) => ({ offset, length });
