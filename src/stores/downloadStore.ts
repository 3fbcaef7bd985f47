import { action, when } from 'mobx';
import { type DownloadJob, haltedBy, newDownloadJob, withState } from '../core/download/downloadJob';
import { checkLink } from '../core/download/headerCheck';
import { parseLink } from '../core/download/link';
import type { Offer } from '../core/download/offer';
import { compareRemoteFiles } from '../core/download/remoteFile';
import { runDownload } from '../core/download/runDownload';
import { locateImage } from '../core/io/imageFile';
import { type Reason, reasonOf, throwIfCancelled } from '../core/problem';
import { bestEffort, type Context } from './context';
import { assign, makeStore } from './observable';
import type { Shelf } from './shelf';
import { Work } from './work';

/** The one download, from the user's yes until it becomes the kept image. */
export class DownloadStore {
  /** Set while the transfer is being followed. Its cancel pauses. */
  work?: Work = undefined;
  linkProblem?: Reason = undefined;
  /** The image that the last download became. */
  completedId?: string = undefined;
  private isStarting = false;
  private running: Promise<void> = Promise.resolve();
  private commands: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly context: Context,
    private readonly shelf: Shelf,
  ) {
    makeStore(this);
  }

  /** With no network, iOS waits and reports nothing, so the pause is shown from here. */
  get job(): DownloadJob | undefined {
    const job = this.context.saved.get('download');
    return job?.state === 'running' && !this.context.presence.isOnline ? haltedBy(job, { code: 'network-lost' }) : job;
  }

  /** Resolves with whether it started. */
  async start(offer: Offer): Promise<boolean> {
    if (this.isStarting) return false;
    this.isStarting = true;
    return this.confirmAndBegin(offer).finally(action(() => (this.isStarting = false)));
  }

  private async confirmAndBegin(offer: Offer): Promise<boolean> {
    const { messages, device } = this.context;
    if (this.job && !(await messages.ask({ kind: 'abandon-download', subject: this.job.fileName }))) return false;
    const { kept } = this.shelf;
    if (kept && !(await messages.ask({ kind: 'replace-download', subject: kept.record.fileName }))) return false;
    await bestEffort(device.askToNotify());
    const started = await this.command(async () => {
      await this.stop();
      // The download under way has just become the kept one, and the user has not agreed to replace that.
      if (this.shelf.kept && this.shelf.kept !== kept) return false;
      await this.begin(offer);
      return true;
    });
    return started ?? false;
  }

  async pause(): Promise<void> {
    await this.command(async () => {
      await this.stop();
      await this.context.fetcher.pause();
      if (this.job?.state === 'paused') this.context.saved.note('download', withState(this.job, 'paused'));
    });
  }

  async resume(): Promise<void> {
    await this.command(async () => {
      if (this.work && this.job?.state === 'running') return;
      await this.stop();
      this.run();
    });
  }

  async cancel(): Promise<void> {
    const { job } = this;
    if (!job || !(await this.context.messages.ask({ kind: 'cancel-download', subject: job.fileName }))) return;
    await this.command(async () => {
      if (this.job?.id === job.id) await this.discard();
    });
  }

  /** Goes on from a new link to the same file. Another file starts from nothing, if the user agrees. */
  async continueFrom(pasted: string): Promise<void> {
    const { fetcher, messages, saved } = this.context;
    const { job } = this;
    this.linkProblem = undefined;
    try {
      const link = await checkLink(fetcher, parseLink(pasted));
      const isSame = job?.remote && compareRemoteFiles(job.remote, link.remote) === 'same';
      if (!isSame && job?.receivedBytes && !(await messages.ask({ kind: 'start-other-file', subject: link.fileName })))
        return;
      await this.command(async () => {
        await this.stop();
        if (!this.job || this.job.id !== job?.id) return;
        if (!isSame)
          return this.begin({
            ...link,
            sourceId: job.sourceId,
            vendor: link.fileName === job.fileName ? job.vendor : undefined,
          });
        saved.commit('download', { ...this.job, url: link.url, finalUrl: link.remote.url });
        this.run();
      });
    } catch (error) {
      assign<DownloadStore>(this, { linkProblem: reasonOf(error) });
    }
  }

  /** One at a time, so a double tap or a cancel at the last moment finds a settled state. */
  private command<Value>(work: () => Promise<Value>): Promise<Value | undefined> {
    const result = this.commands.then(() => this.context.messages.reporting(work));
    this.commands = result;
    return result;
  }

  private async stop(): Promise<void> {
    this.work?.cancel();
    await this.running;
  }

  /** In this order, a partial file always has the status that marks it as partial. */
  private async discard(): Promise<void> {
    const { fetcher, storage, saved } = this.context;
    await this.stop();
    const { job } = this;
    if (!job) return;
    await fetcher.pause();
    await storage.remove(job.id);
    await fetcher.forget();
    saved.note('download', undefined);
  }

  private async begin(offer: Offer): Promise<void> {
    await this.discard();
    this.context.saved.commit('download', newDownloadJob(offer));
    this.run();
  }

  private run(): void {
    const { job } = this;
    if (!job) return;
    this.completedId = undefined;
    const work = (this.work = new Work(job.totalBytes));
    this.running = this.follow(job, work).finally(() => assign<DownloadStore>(this, { work: undefined }));
  }

  private async follow(job: DownloadJob, work: Work): Promise<void> {
    const { saved } = this.context;
    saved.note('download', withState(job, 'running'));
    const ended = await runDownload(this.context, job, {
      signal: work.signal,
      save: (now) => saved.commit('download', now),
      onProgress: (now) => {
        saved.remember('download', now);
        work.advance(now.receivedBytes, now.totalBytes);
      },
    });
    if (ended.state !== 'completed') return void saved.note('download', ended);
    await this.keep(ended, work.signal).catch((error: unknown) =>
      saved.note('download', work.signal.aborted ? withState(ended, 'paused') : haltedBy(ended, reasonOf(error))),
    );
  }

  private async keep(
    { id, fileName, sourceId, url, vendor, receivedBytes }: DownloadJob,
    signal: AbortSignal,
  ): Promise<void> {
    const { io, storage, fetcher, saved, messages } = this.context;
    const { shelf } = this;
    const { sizeBytes, modifiedMs } = await locateImage(io, storage.placeOf(id, fileName));
    await when(() => !shelf.inUse || shelf.inUse !== shelf.kept, { signal });
    throwIfCancelled(signal);
    const origin = sourceId === undefined ? 'link' : 'library';
    await shelf.replace('kept', {
      id,
      origin,
      fileName,
      sizeBytes,
      modifiedMs,
      sourceId,
      url,
      vendor,
      downloadedBytes: receivedBytes,
    });
    saved.note('settings', { ...saved.get('settings'), lastImageId: id });
    await bestEffort(fetcher.forget());
    assign<DownloadStore>(this, { completedId: id });
    saved.note('download', undefined);
    messages.tell({ kind: 'download-complete' });
  }
}
