import { when } from 'mobx';
import { newExtractionJob, stoppedBy, withProgress } from '../core/extraction/extractionJob';
import { type Journal, MARK } from '../core/extraction/journal';
import { removePartialCopy } from '../core/extraction/partialCopy';
import type { PlannedFile } from '../core/extraction/plannedFile';
import type { DestinationCheck, Extraction } from '../core/extraction/preflight';
import type { Phase, PhaseProgress } from '../core/extraction/progress';
import { runExtraction } from '../core/extraction/runExtraction';
import type { WriteControl } from '../core/extraction/writeFiles';
import { blockersOfVerdict } from '../core/fingerprint/verdict';
import { Problem, reasonOf } from '../core/problem';
import { bestEffort, type Context } from './context';
import type { ImageStore } from './imageStore';
import { assign, makeStore } from './observable';
import { PreflightStore, releaseFolder } from './preflightStore';
import type { Saved } from './savedState';
import type { Shelf } from './shelf';
import { Work } from './work';

export type SavedExtraction = NonNullable<Saved['extraction']>;

/** How many half-written destinations the app can still continue. */
const KEPT_JOURNALS = 8;

/** The one extraction: its preflight, its run, and how it ended. */
export class ExtractionStore {
  preflight?: PreflightStore = undefined;
  /** Set while the destination is being written, or a partial copy removed. */
  work?: Work = undefined;
  progress?: PhaseProgress = undefined;
  /** The files of the job that this run of the app started. */
  files: readonly PlannedFile[] = [];

  constructor(
    private readonly context: Context,
    private readonly shelf: Shelf,
  ) {
    makeStore(this);
    const { job } = this;
    if (job?.state === 'running') context.saved.note('extraction', stoppedBy(job, [{ code: 'interrupted' }]));
  }

  get job(): SavedExtraction | undefined {
    return this.context.saved.get('extraction');
  }

  get phase(): Phase {
    return this.progress?.phase ?? 'copying';
  }

  isWritten(file: number): boolean {
    const { job, progress } = this;
    if (job?.filesDone === job?.filesTotal) return true;
    if (progress?.phase === 'copying' && file < (progress.currentFile ?? 0)) return true;
    return Boolean(job?.filesDone) && this.context.saved.get('journals')?.[0]?.marks[file] === MARK.finished;
  }

  async openPreflight(image: ImageStore): Promise<void> {
    if (this.work) return;
    if (this.preflight?.image !== image) this.preflight = new PreflightStore(this.context, image);
    await this.preflight.recheck();
  }

  /** Resolves, with whether it started, as soon as the job is under way. */
  async start(): Promise<boolean> {
    const { preflight } = this;
    if (this.work || !preflight?.canStart) return false;
    await preflight.recheck();
    const { extraction, check, image } = preflight;
    if (this.work || !preflight.canStart || !extraction || !check || !this.shelf.find(image.id)) return false;

    const { saved } = this.context;
    assign<ExtractionStore>(this, { preflight, files: extraction.plan.files });
    // The copy hashes the image as it reads it.
    if (image.fingerprint.verdict.result === 'awaiting-hash') image.fingerprint.hashing?.cancel();
    saved.note('settings', { ...saved.get('settings'), acceptedLimitsAt: new Date().toISOString() });
    void this.run(image, extraction, check, {
      ...newExtractionJob(image.id, extraction.folder.uri, extraction.plan),
      state: 'running',
      destinationFs: check.destinationFs,
      destinationName: check.facts.name,
      mayBeDrive: check.mayBeDrive,
      profile: image.inspection?.extractProfile ?? 'none',
    });
    return true;
  }

  /** Takes an ended job off Home. Its journal stays, so the copy can still be continued or removed. */
  dismiss(): void {
    if (this.job?.state !== 'running') this.context.saved.note('extraction', undefined);
  }

  async removePartialCopy(): Promise<void> {
    const { preflight } = this;
    const { messages, saved } = this.context;
    if (this.work || !preflight?.check) return;
    if (!(await messages.ask({ kind: 'remove-partial-copy', subject: preflight.check.facts.name }))) return;
    await messages.reporting(async () => {
      await preflight.recheck();
      const { extraction, check, image } = preflight;
      if (this.work || preflight.isChecking) throw new Problem('busy');
      if (!extraction || !check) throw Problem.from(preflight.planProblem ?? { code: 'destination-unavailable' });
      await this.holding(image, ({ signal }) =>
        removePartialCopy(extraction, check, { signal, onProgress: (progress) => this.advance(progress) }),
      );
      saved.note('journals', this.journalsBesides(check.journal));
      if (this.job?.destinationUri === extraction.folder.uri) saved.note('extraction', undefined);
      messages.tell({ kind: 'copy-removed' });
    });
    if (!this.work) await preflight.recheck();
  }

  private async run(
    image: ImageStore,
    extraction: Extraction,
    check: DestinationCheck,
    job: SavedExtraction,
  ): Promise<void> {
    const { saved, messages } = this.context;
    const fingerprintBlockers = () => blockersOfVerdict(image.fingerprint.verdict);
    // The user may compare the fingerprint while the copy runs.
    const stopWatching = when(
      () => fingerprintBlockers().length > 0,
      () => this.work?.cancel(),
    );
    try {
      saved.remember('extraction', job);
      // On disk first: pulling a drive can kill the app.
      saved.commit('extraction', job);
      const verification = await this.holding(image, (work) =>
        runExtraction(extraction, check, this.controlOf(work, image, extraction)),
      );
      if (fingerprintBlockers().length > 0) throw new Problem('fingerprint-mismatch');
      const isSaved = saved.note('extraction', { ...(this.job ?? job), state: 'completed', verification });
      // Otherwise the next launch finds it interrupted, and needs the journal to continue.
      if (isSaved) saved.note('journals', this.journalsBesides(check.journal));
      assign<ExtractionStore>(this, { preflight: undefined });
      messages.tell({ kind: 'extraction-complete' });
      await bestEffort(releaseFolder(this.context));
    } catch (error) {
      const blockers = fingerprintBlockers();
      saved.note('extraction', stoppedBy(this.job ?? job, blockers.length > 0 ? blockers : [reasonOf(error)]));
      await image.inspect();
    } finally {
      stopWatching();
    }
  }

  private controlOf({ signal }: Work, { fingerprint }: ImageStore, { image }: Extraction): WriteControl {
    const { saved } = this.context;
    const { verdict } = fingerprint;
    return {
      signal,
      saveJournal: (journal) =>
        saved.commit('journals', [journal, ...this.journalsBesides(journal)].slice(0, KEPT_JOURNALS)),
      onProgress: (progress) => {
        this.advance(progress);
        saved.remember('extraction', this.job && withProgress(this.job, progress));
      },
      fingerprint:
        verdict.result === 'awaiting-hash'
          ? { accepted: verdict.accepted, onHashed: (sha256) => fingerprint.accept(image, sha256) }
          : undefined,
    };
  }

  private advance(progress: PhaseProgress): void {
    this.progress = progress;
    this.work?.advance(progress.bytesDone, progress.bytesTotal);
  }

  /** Keeps the screen awake and the image in place. */
  private async holding<Value>(image: ImageStore, job: (work: Work) => Promise<Value>): Promise<Value> {
    const work = (this.work = new Work(undefined));
    this.shelf.inUse = image;
    try {
      return await this.context.presence.whileAwake(() => job(work));
    } finally {
      assign<ExtractionStore>(this, { work: undefined, progress: undefined });
      assign(this.shelf, { inUse: undefined });
    }
  }

  private journalsBesides({ destination }: Journal): Journal[] {
    return this.context.saved.get('journals')?.filter((journal) => journal.destination !== destination) ?? [];
  }
}
