import { planExtraction } from '../../src/core/extraction/plan';
import { checkDestination } from '../../src/core/extraction/preflight';
import { runExtraction } from '../../src/core/extraction/runExtraction';
import { locateImage, sourceOfImage } from '../../src/core/io/imageFile';
import { createNodeImageIo, placeAt } from '../standins/nodeImageIo';
import { scratchFolder } from './scratch';

/** An image, a destination, and a journal that lasts from one run to the next. */
export async function prepareExtraction(
  imagePath,
  { limits = undefined, folder = scratchFolder(), io = createNodeImageIo() } = {},
) {
  const image = await locateImage(io, placeAt(imagePath));
  const extraction = {
    io,
    image,
    plan: await planExtraction(sourceOfImage(io, image), limits),
    folder: placeAt(folder),
  };
  const journals = [];
  const check = (changedIo = {}) => checkDestination({ ...extraction, io: { ...io, ...changedIo } }, journals);
  const run = async (control = {}, changedIo = {}) =>
    runExtraction({ ...extraction, io: { ...io, ...changedIo } }, await check(changedIo), {
      saveJournal: (journal) => (journals[0] = journal),
      ...control,
    });
  return { extraction, plan: extraction.plan, io, imagePath, folder, journals, check, run };
}

/** A `copy` that stops after so many slices in all, the last only half written, as in a killed app or a pulled drive. */
export function copyStoppingAfter(io, sliceCount, how) {
  let left = sliceCount;
  return async (batch, literals) => {
    const steps = batch.steps.map((step) => ({
      ...step,
      slices: step.slices.flatMap((slice) =>
        --left >= 0 ? slice : left === -1 ? { ...slice, length: slice.length >> 1, isLast: false } : [],
      ),
    }));
    const result = await io.copy({ ...batch, steps }, literals);
    if (left >= 0) return result;
    if (how === 'kill') throw new Error('killed');
    return {
      ...result,
      failure: { side: 'destination', operation: 'write', errno: how, path: batch.files[result.filesBegun - 1] },
    };
  };
}
