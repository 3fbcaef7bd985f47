import { createHash } from 'node:crypto';
import { existsSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join, parse } from 'node:path';
import * as v from 'valibot';
import { type DownloadJob, DownloadJobSchema, haltedBy, newDownloadJob } from '../../src/core/download/downloadJob';
import { checkLink } from '../../src/core/download/headerCheck';
import { parseLink } from '../../src/core/download/link';
import { runDownload } from '../../src/core/download/runDownload';
import { reasonOf } from '../../src/core/problem';
import { NodeFetcher } from '../../test/standins/nodeFetcher';
import { createNodeImageIo, pathOf } from '../../test/standins/nodeImageIo';
import { createNodeStorage } from '../../test/standins/nodeStorage';

function freeNameIn(folder: string, fileName: string): string {
  const { name, ext } = parse(fileName);
  let free = fileName;
  for (let copy = 1; existsSync(join(folder, free)); copy++) free = `${name} (${copy})${ext}`;
  return free;
}

/** An unfinished download waits in a hidden folder, named after its link, for the next run. */
async function downloadInto(folder: string, url: string): Promise<DownloadJob> {
  const staging = join(folder, `.download-${createHash('sha256').update(url).digest('hex').slice(0, 16)}`);
  const jobFile = join(staging, 'job.json');
  const storageFolder = join(staging, 'files');
  const fetcher = new NodeFetcher({ storageFolder, statusFile: join(staging, 'transfer.json') });
  const earlier = existsSync(jobFile)
    ? v.parse(DownloadJobSchema, JSON.parse(readFileSync(jobFile, 'utf8')))
    : newDownloadJob(await checkLink(fetcher, url));

  const storage = createNodeStorage(storageFolder);
  const save = (job: DownloadJob) => {
    writeFileSync(`${jobFile}.new`, JSON.stringify(job));
    renameSync(`${jobFile}.new`, jobFile);
  };
  const pause = new AbortController();
  process.once('SIGINT', () => pause.abort());
  const job = await runDownload({ fetcher, storage, io: createNodeImageIo() }, earlier, { save, signal: pause.signal });

  const isComplete = job.state === 'completed';
  const fileName = isComplete ? freeNameIn(folder, job.fileName) : job.fileName;
  if (isComplete) renameSync(pathOf(storage.placeOf(job.id, job.fileName)), join(folder, fileName));
  if (isComplete || job.receivedBytes === 0) rmSync(staging, { recursive: true });
  return { ...job, fileName };
}

export async function download(pasted: string, folder: string): Promise<DownloadJob> {
  try {
    return await downloadInto(folder, parseLink(pasted));
  } catch (error) {
    return haltedBy(newDownloadJob({ url: pasted, fileName: '', remote: { url: pasted } }), reasonOf(error));
  }
}
