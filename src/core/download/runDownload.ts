import { NETWORK_LIMITS } from '../limits';
import type { Ports } from '../ports';
import type { ImageFetcher } from '../ports/imageFetcher';
import { isProblem, Problem, reasonOf } from '../problem';
import { type DownloadJob, haltedBy, withoutKeptBytes, withState } from './downloadJob';
import { PLAIN_BYTES } from './http';
import { type Judgement, judgeTransfer } from './judgeTransfer';
import { validatorFor } from './remoteFile';
import { findStagedFileProblem } from './stagedFile';

const MAX_FRESH_STARTS = 2;

export interface DownloadControl {
  /** Pauses the download. */
  signal?: AbortSignal;
  onProgress?: (job: DownloadJob) => void;
  /** Called before each request, with all that a later run needs to judge its answer. Must throw if it cannot save. */
  save: (job: DownloadJob) => void;
}

/** Resolves at the transfer's next news, or at once if there was some since the last wait. */
function watchTransfer(fetcher: ImageFetcher, signal: AbortSignal | undefined) {
  let ring: () => void;
  const arm = () => new Promise<void>((resolve) => (ring = resolve));
  let news = arm();
  const onNews = () => ring();
  const subscription = fetcher.addListener('onTransfer', onNews);
  signal?.addEventListener('abort', onNews);
  return {
    async next() {
      await news;
      news = arm();
    },
    stop() {
      subscription.remove();
      signal?.removeEventListener('abort', onNews);
    },
  };
}

class DownloadRun {
  private readonly news;
  private redirects = 0;
  private freshStarts = 0;
  private hasTriedOriginalLink = false;

  constructor(
    private readonly ports: Pick<Ports, 'fetcher' | 'io' | 'storage'>,
    private job: DownloadJob,
    private readonly control: DownloadControl,
  ) {
    this.news = watchTransfer(ports.fetcher, control.signal);
  }

  async run(): Promise<DownloadJob> {
    try {
      await this.transferAll();
      await this.checkStagedFile();
      return withState({ ...this.job, totalBytes: this.job.receivedBytes, resumeData: undefined }, 'completed');
    } catch (error) {
      // While the network is away the transfer stays on hand: Android lets only a running service resume unseen.
      if (!isProblem(error, 'network-lost')) await this.ports.fetcher.pause().catch(() => undefined);
      return isProblem(error, 'cancelled') ? withState(this.job, 'paused') : haltedBy(this.job, reasonOf(error));
    } finally {
      this.news.stop();
    }
  }

  private async transferAll(): Promise<void> {
    // What happened while the app was away counts, except that an old refusal deserves a new try.
    if ((await this.followTransfer())?.next === 'finish') return;

    for (let url = this.job.finalUrl; ;) {
      await this.startTransfer(url);
      const keptBytes = this.job.receivedBytes;
      const judgement = await this.followTransfer();
      if (!judgement) throw new Problem('storage-failed');
      if (judgement.next === 'finish') return;

      this.redirects = judgement.next === 'follow' ? this.redirects + 1 : 0;
      if (this.redirects > NETWORK_LIMITS.redirects) throw new Problem('too-many-redirects');
      if (judgement.next === 'follow') url = judgement.url;
      if (judgement.next === 'halt') url = this.addressToRetry(judgement.problem, this.job.receivedBytes > keptBytes);
      if (judgement.next === 'start-over') await this.countFreshStart();
    }
  }

  private addressToRetry(problem: Problem, hasAdvanced: boolean): string {
    const { url, finalUrl } = this.job;
    if (problem.code === 'network-lost' && hasAdvanced) return finalUrl;
    // The mirror may be down or its signed address spent, while the link that led there still works.
    const mayBeTheMirror = ['network-lost', 'http-error', 'link-expired'].includes(problem.code) && finalUrl !== url;
    if (!mayBeTheMirror || this.hasTriedOriginalLink) throw problem;
    this.hasTriedOriginalLink = true;
    return url;
  }

  /** A server that neither resumes nor holds a connection would otherwise be asked for ever. */
  private async countFreshStart(): Promise<void> {
    if (++this.freshStarts <= MAX_FRESH_STARTS) return;
    await this.ports.fetcher.pause();
    throw new Problem('network-lost');
  }

  private async startTransfer(url: string): Promise<void> {
    if (this.control.signal?.aborted) throw new Problem('cancelled');
    const validator = this.job.resumeData && this.job.remote && validatorFor(this.job.remote, url);
    if (!validator && this.job.receivedBytes > 0) {
      await this.countFreshStart();
      this.job = withoutKeptBytes(this.job, 'cannot-resume');
    }
    this.control.save(this.job);
    const { id, fileName, resumeData } = this.job;
    const request = { id, fileName, url, headers: PLAIN_BYTES };
    await this.ports.fetcher.start(
      validator ? { ...request, headers: { ...PLAIN_BYTES, 'If-Range': validator }, resumeToken: resumeData } : request,
    );
  }

  /** Follows this job's transfer until there is something to do. Undefined if it has none. */
  private async followTransfer(): Promise<Judgement | undefined> {
    for (;;) {
      if (this.control.signal?.aborted) await this.ports.fetcher.pause();
      const { transfer } = await this.ports.fetcher.status();
      if (transfer?.id !== this.job.id) {
        this.job = { ...this.job, resumeData: undefined };
        return undefined;
      }
      const judgement = judgeTransfer(this.job, transfer);
      this.job = judgement.job;
      if (this.control.signal?.aborted) throw new Problem('cancelled');
      this.control.onProgress?.(this.job);
      if (judgement.next !== 'wait') return judgement;
      await this.news.next();
    }
  }

  private async checkStagedFile(): Promise<void> {
    const { fetcher, storage } = this.ports;
    const problem = await findStagedFileProblem(this.ports, this.job, (await fetcher.status()).transfer?.response);
    if (!problem) return;
    this.job = withoutKeptBytes(this.job);
    await storage.remove(this.job.id);
    await fetcher.forget();
    throw problem;
  }
}

/** Starts, resumes or picks up a download, and returns it completed, paused or failed. */
export function runDownload(
  ports: Pick<Ports, 'fetcher' | 'io' | 'storage'>,
  job: DownloadJob,
  control: DownloadControl,
) {
  return new DownloadRun(ports, withState(job, 'running'), control).run();
}
