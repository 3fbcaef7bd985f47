import { examineImage } from '../image/examine';
import { readHead } from '../image/sniff';
import { locateImage, sourceOfImage } from '../io/imageFile';
import type { Ports } from '../ports';
import type { HttpResponse } from '../ports/imageFetcher';
import { ignoring, Problem } from '../problem';
import type { DownloadJob } from './downloadJob';

/** The last look before a download may replace the user's image: what is wrong with the file itself, if anything. */
export async function findStagedFileProblem(
  { io, storage }: Pick<Ports, 'io' | 'storage'>,
  job: DownloadJob,
  response: HttpResponse | undefined,
): Promise<Problem | undefined> {
  if (job.receivedBytes === 0) return new Problem('download-empty');
  const file = await locateImage(io, storage.placeOf(job.id, job.fileName)).catch(ignoring('file-unavailable'));
  if (file?.sizeBytes !== job.receivedBytes) return new Problem('storage-failed');

  const source = sourceOfImage(io, file);
  const { obstacle } = await examineImage(source);
  const isCalledText = /^text\/|json/i.test(response?.headers['content-type'] ?? '');
  const isErrorText = obstacle?.code === 'not-an-image' && isCalledText && !(await readHead(source)).includes(0);
  if (obstacle?.code === 'web-page' || isErrorText) return new Problem('link-is-web-page');
  // Without a length, a dropped connection can look like the end of the file. The image knows its own size.
  if (obstacle?.code === 'image-truncated' && job.totalBytes === undefined) return Problem.from(obstacle);
  return undefined;
}
