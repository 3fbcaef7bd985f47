import { mkdir } from 'node:fs/promises';
import { type ExtractionJob, newExtractionJob, stoppedBy, withProgress } from '../../src/core/extraction/extractionJob';
import { blockersOfPlan, planExtraction } from '../../src/core/extraction/plan';
import { checkDestination } from '../../src/core/extraction/preflight';
import { runExtraction } from '../../src/core/extraction/runExtraction';
import { findPublished } from '../../src/core/fingerprint/published';
import { locateImage, sourceOfImage } from '../../src/core/io/imageFile';
import { nameOf } from '../../src/core/paths';
import type { ImageIo } from '../../src/core/ports/imageIo';
import { reasonOf } from '../../src/core/problem';
import { createNodeImageIo, placeAt } from '../../test/standins/nodeImageIo';
import { inspect } from './image';
import type { Options } from './main';

const seeingNoDrives = (io: ImageIo): ImageIo => ({
  ...io,
  folderFacts: (folder) =>
    io.folderFacts(folder).then((facts) => (facts.failure ? facts : { value: { ...facts.value, isRemovable: false } })),
});

export async function extract(
  imagePath: string,
  folderPath: string,
  options: Options,
  native = createNodeImageIo(),
): Promise<ExtractionJob> {
  const io = seeingNoDrives(native);
  const folder = placeAt(folderPath);
  let job = newExtractionJob(nameOf(imagePath), folder.uri);
  try {
    const accepted =
      options.sha256 === undefined ? undefined : findPublished(options.sha256, nameOf(imagePath)).candidates;
    const { obstacle } = await inspect(imagePath);
    if (obstacle) return stoppedBy(job, [obstacle]);

    const image = await locateImage(io, placeAt(imagePath));
    const plan = await planExtraction(sourceOfImage(io, image));
    job = newExtractionJob(job.imageId, folder.uri, plan);
    const blockers = blockersOfPlan(plan, { splitWim: options['split-wim'] ?? false });
    if (blockers.length > 0) return stoppedBy(job, blockers);

    // If it cannot be made, the check says why.
    await mkdir(folderPath).catch(() => undefined);
    const extraction = { io, image, plan, folder };
    const check = await checkDestination(extraction, []);
    job = { ...job, destinationFs: check.destinationFs };
    if (check.blockers.length > 0) return stoppedBy(job, check.blockers);

    const skip = new AbortController();
    const verification = await runExtraction(extraction, check, {
      signal: skip.signal,
      saveJournal: () => undefined,
      onProgress: (progress) => {
        job = withProgress(job, progress);
        if (progress.phase === 'verifying' && options['skip-read-back']) skip.abort();
      },
      fingerprint: accepted && { accepted, onHashed: () => undefined },
    });
    return { ...job, state: 'completed', verification };
  } catch (error) {
    return stoppedBy(job, [reasonOf(error)]);
  }
}
