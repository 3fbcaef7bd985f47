import { specifiedKaliOf } from '../core/catalog/releases';
import { findEntry, type SourceEntry } from '../core/catalog/sourceEntry';
import { examineImage } from '../core/image/examine';
import { type Inspection, toInspection } from '../core/image/inspection';
import { type ImageFile, isUnchanged, locateImage, requireUnchanged, sourceOfImage } from '../core/io/imageFile';
import type { Place } from '../core/ports/imageIo';
import { type ProblemCode, type Reason, reasonOf } from '../core/problem';
import { bestEffort, type Context } from './context';
import { FingerprintStore } from './fingerprintStore';
import type { ImageRecord } from './imageRecord';
import { assign, makeStore } from './observable';

export type Slot = 'kept' | 'picked';

const SOUND_BUT_NOT_EXTRACTED: ProblemCode[] = [
  'other-system',
  'other-kali-image',
  'raw-disk-image',
  'feature-unsupported',
  'compressed-file',
];

/** One image: where it is, whether it is still there unchanged, and what it is. */
export class ImageStore {
  readonly fingerprint: FingerprintStore;
  /** Why the file could not be read just now. */
  problem?: Reason = undefined;
  isSavingCopy = false;
  private refreshing?: Promise<ImageFile> = undefined;

  constructor(
    private readonly context: Context,
    private readonly slot: Slot,
    public record: ImageRecord,
  ) {
    this.fingerprint = new FingerprintStore(context, this);
    makeStore(this);
  }

  get id(): string {
    return this.record.id;
  }

  get place(): Place {
    const { id, fileName, localUri, bookmark } = this.record;
    return localUri === undefined ? this.context.storage.placeOf(id, fileName) : { uri: localUri, bookmark };
  }

  /** The library entry that it was downloaded from, or that its name points to. */
  get entry(): SourceEntry | undefined {
    return findEntry(this.context.catalog, this.record.sourceId) ?? this.fingerprint.vendor?.entry;
  }

  get inspection(): Inspection | undefined {
    const { facts } = this.record;
    return facts && toInspection(facts, this.record, specifiedKaliOf(this.context.catalog));
  }

  /** False for a download that has since been cut or emptied. */
  get isAsDownloaded(): boolean {
    return this.record.sizeBytes === (this.record.downloadedBytes ?? this.record.sizeBytes);
  }

  /** Whether the file is a whole image of some system, even one that the app cannot extract. */
  get isUsable(): boolean {
    const obstacle = this.inspection?.obstacle;
    return !this.problem && (!obstacle || SOUND_BUT_NOT_EXTRACTED.includes(obstacle.code));
  }

  get nextStep(): 'get-again' | 'compare' | 'extract' | 'save' {
    const { result } = this.fingerprint.verdict;
    if (this.problem || result === 'mismatch' || (!this.isUsable && result !== 'match')) return 'get-again';
    if (this.inspection?.supported && (result === 'match' || result === 'awaiting-hash')) return 'extract';
    return result === 'match' && this.record.origin !== 'files' ? 'save' : 'compare';
  }

  /** Looks at the file again, drops what no longer holds, and inspects it if that is yet to be done. */
  refresh(): Promise<ImageFile> {
    return (this.refreshing ??= this.locateAndInspect().then(
      (file) => {
        this.endRefresh(undefined);
        return file;
      },
      (error: unknown) => {
        this.endRefresh(reasonOf(error));
        throw error;
      },
    ));
  }

  /** `refresh` for a screen, which shows any failure through `problem`. */
  async inspect(): Promise<void> {
    await bestEffort(this.refresh());
  }

  async inspectAgain(): Promise<void> {
    await this.inspect();
    this.update({ facts: undefined });
    await this.inspect();
  }

  update(changes: Partial<ImageRecord>): void {
    assign<ImageStore>(this, { record: { ...this.record, ...changes } });
    const { saved } = this.context;
    // Late news of an image that was replaced must not overwrite its successor.
    if (saved.get(this.slot)?.id === this.id) saved.note(this.slot, this.record);
  }

  async share(): Promise<void> {
    await this.context.messages.reporting(async () => this.context.device.share((await this.refresh()).place));
  }

  async saveCopy(): Promise<void> {
    const { messages, device } = this.context;
    if (this.isSavingCopy) return;
    this.isSavingCopy = true;
    const isSaved = await messages.reporting(async () =>
      device.saveCopy((await this.refresh()).place, this.record.fileName),
    );
    if (isSaved) messages.tell({ kind: 'copy-saved' });
    assign<ImageStore>(this, { isSavingCopy: false });
  }

  private async locateAndInspect(): Promise<ImageFile> {
    const { io } = this.context;
    const file = await locateImage(io, this.place);
    if (!isUnchanged(this.record, file)) {
      this.update({ sizeBytes: file.sizeBytes, modifiedMs: file.modifiedMs, facts: undefined, sha256: undefined });
    }
    if (!this.record.facts) {
      const facts = await examineImage(sourceOfImage(io, file));
      await requireUnchanged(io, file);
      this.update({ facts });
    }
    return file;
  }

  private endRefresh(problem: Reason | undefined): void {
    this.refreshing = undefined;
    this.problem = problem;
  }
}
