/** The download's rules: what a transfer's status means for its job. They decide, and do no work. */
import type { TransferStatus } from '../ports/imageFetcher';
import { Problem, type ProblemCode, reasonOf } from '../problem';
import { type DownloadJob, withoutKeptBytes } from './downloadJob';
import { problemOfRefusal } from './headerCheck';
import { problemOfNetwork, redirectTarget } from './http';
import { compareRemoteFiles, contentRangeOf, isWebPage, remoteFileOf } from './remoteFile';

type Response = NonNullable<TransferStatus['response']>;

export type Judgement = { job: DownloadJob } & (
  | { next: 'wait' | 'start-over' | 'finish' }
  | { next: 'follow'; url: string }
  /** The kept bytes are sound, and the rest did not come. */
  | { next: 'halt'; problem: Problem }
);

const halt = (job: DownloadJob, code: ProblemCode): Judgement => ({ next: 'halt', job, problem: new Problem(code) });

const showsOtherFile = ({ remote }: DownloadJob, response: Response) =>
  remote !== undefined && compareRemoteFiles(remote, remoteFileOf(response)) === 'different';

function startOver(job: DownloadJob, response: Response): Judgement {
  const hasChanged = showsOtherFile(job, response);
  const emptied = withoutKeptBytes(job, hasChanged ? 'file-changed' : 'cannot-resume');
  return { next: 'start-over', job: hasChanged ? { ...emptied, totalBytes: undefined } : emptied };
}

/** The job once this response's body counts as part of the file; undefined if it must not. */
function acceptBody(job: DownloadJob, response: Response): DownloadJob | undefined {
  const answered = remoteFileOf(response);
  const accepted = { ...job, finalUrl: response.url, totalBytes: answered.totalBytes ?? job.totalBytes };
  const start = response.status === 200 ? 0 : contentRangeOf(response).start;
  if (response.bodyOffset === 0 && start === 0) {
    return {
      ...accepted,
      remote: answered,
      startedOver: showsOtherFile(job, response) ? 'file-changed' : job.startedOver,
    };
  }

  const isInPlace = response.status === 206 && start !== undefined && start === (response.bodyOffset ?? start);
  // A system that resumed by itself before the app saw its first answer has checked the validator itself.
  const known = job.remote ?? (response.bodyOffset === undefined ? answered : undefined);
  return isInPlace && known && !showsOtherFile(job, response) ? { ...accepted, remote: known } : undefined;
}

function judgeProgress(job: DownloadJob, { phase, failure, response }: TransferStatus): Judgement {
  if (phase === 'running') return { next: 'wait', job };
  if (failure) return { next: 'halt', job, problem: problemOfNetwork(failure) };
  // With no length to go by, only the end of the stream says that the file is whole.
  const isWhole = phase === 'finished' && response && job.receivedBytes === (job.totalBytes ?? job.receivedBytes);
  return isWhole ? { next: 'finish', job } : halt(job, 'network-lost');
}

export function judgeTransfer(earlier: DownloadJob, status: TransferStatus): Judgement {
  const { response, receivedBytes } = status;
  const job = { ...earlier, receivedBytes, resumeData: status.resumeToken };
  if (!response) return judgeProgress(job, status);
  // iOS drops its partial file by itself when a resume is refused or answered from the start.
  const isFromStart = receivedBytes === 0 || response.bodyOffset === 0;
  if (isFromStart && receivedBytes < earlier.receivedBytes) job.startedOver ??= 'cannot-resume';
  if (!response.url.startsWith('https://')) return halt(withoutKeptBytes(job), 'redirect-not-https');

  try {
    const url = redirectTarget(response);
    if (url !== undefined) return { next: 'follow', job, url };
  } catch (error) {
    return halt(job, reasonOf(error).code);
  }
  if (response.status === 416) {
    const isSameFile = job.remote && !showsOtherFile(job, response);
    const totalBytes = contentRangeOf(response).totalBytes ?? job.remote?.totalBytes;
    return isSameFile && receivedBytes === totalBytes ? { next: 'finish', job } : startOver(job, response);
  }
  if (response.status !== 200 && response.status !== 206) {
    return { next: 'halt', job, problem: problemOfRefusal(response.status, job.url, job.remote !== undefined) };
  }
  if (isWebPage(response)) {
    // An expired link often leads to a page. Unless it was written over them, the kept bytes wait for a fresh link.
    const wasWritten = response.status === 206 || response.bodyOffset === 0;
    return wasWritten ? halt(withoutKeptBytes(job), 'link-is-web-page') : halt(job, 'link-expired');
  }
  const accepted = acceptBody(job, response);
  if (!accepted || receivedBytes > (accepted.remote?.totalBytes ?? Infinity)) return startOver(job, response);
  if (receivedBytes > (accepted.totalBytes ?? Infinity)) accepted.totalBytes = undefined;
  return judgeProgress(accepted, status);
}
