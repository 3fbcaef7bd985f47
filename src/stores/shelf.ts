import { when } from 'mobx';
import * as v from 'valibot';
import { toSafeName } from '../core/download/fileName';
import { newId } from '../core/ids';
import { isDiskFull, throwIfFailed, valueOf } from '../core/io/failures';
import { locateImage } from '../core/io/imageFile';
import { runTask } from '../core/io/task';
import type { Place } from '../core/ports/imageIo';
import { Problem } from '../core/problem';
import { FileName } from '../core/schemas';
import { bestEffort, type Context } from './context';
import { COPY_PREFIX, type ImageRecord } from './imageRecord';
import { ImageStore, type Slot } from './imageStore';
import { assign, makeStore } from './observable';
import { Work } from './work';

/** The two images that the app holds: the last download and the last picked file. Neither displaces the other. */
export class Shelf {
  kept?: ImageStore = undefined;
  picked?: ImageStore = undefined;
  isPicking = false;
  /** A picked file that cannot seek is being copied. */
  copying?: Work = undefined;
  /** The image that an extraction is reading, which must stay where it is. */
  inUse?: ImageStore = undefined;
  usedBytes?: number = undefined;
  freeBytes?: number = undefined;

  constructor(private readonly context: Context) {
    makeStore(this);
  }

  load(): void {
    for (const slot of ['kept', 'picked'] as const) this.open(slot, this.context.saved.get(slot));
  }

  find(id: string | undefined): ImageStore | undefined {
    return [this.kept, this.picked].find((image) => image && image.id === id);
  }

  async pick(): Promise<ImageStore | undefined> {
    if (this.isPicking) return undefined;
    this.isPicking = true;
    const image = await this.context.messages.reporting(async () => {
      this.requireIdle('picked');
      const file = await this.context.device.pickImage();
      return file && this.admit(valueOf(await this.context.io.keep(file.place)), file.fileName);
    });
    assign<Shelf>(this, { isPicking: false, copying: undefined });
    return image;
  }

  /** Lets go of the picked file. The user's own file is never deleted. */
  async closePicked(): Promise<void> {
    await this.context.messages.reporting(() => this.replace('picked', undefined));
  }

  async clearKept(): Promise<void> {
    const { kept } = this;
    const { messages, storage } = this.context;
    if (!kept || !(await messages.ask({ kind: 'clear-download', subject: kept.record.fileName })) || kept !== this.kept)
      return;
    await messages.reporting(async () => {
      this.requireIdle('kept');
      // The file goes first: one left without a record would be taken back at the next launch.
      await storage.remove(kept.id);
      await kept.inspect();
      if (kept === this.kept) await this.replace('kept', undefined);
      messages.tell({ kind: 'download-cleared' });
    });
    await this.measureStorage();
  }

  /** Saves the new record, and only then gives up what the slot held. */
  async replace(slot: Slot, record: ImageRecord | undefined): Promise<ImageStore | undefined> {
    const { saved, storage, io } = this.context;
    const old = this[slot];
    this.requireIdle(slot);
    saved.commit(slot, record);
    const image = this.open(slot, record);
    old?.fingerprint.hashing?.cancel();
    if (old && old.record.localUri === undefined) await bestEffort(storage.remove(old.id));
    else if (old && old.record.localUri !== record?.localUri) await bestEffort(io.release(old.place));
    return image;
  }

  async measureStorage(): Promise<void> {
    const { storage, messages } = this.context;
    await messages.reporting(async () => {
      const usedBytes = (await storage.list()).reduce((sum, file) => sum + file.sizeBytes, 0);
      assign<Shelf>(this, { usedBytes, freeBytes: await storage.freeBytes() });
    });
  }

  private open(slot: Slot, record: ImageRecord | undefined): ImageStore | undefined {
    const image = (this[slot] = record && new ImageStore(this.context, slot, record));
    void image?.inspect();
    if (image && slot === 'kept') this.hashWhenOnScreen(image);
    return image;
  }

  /** A download that came with its vendor's fingerprint is compared without another tap. */
  private hashWhenOnScreen(image: ImageStore): void {
    when(
      () => this.context.presence.isOnScreen,
      () => {
        const { vendor, sha256 } = image.record;
        if (image === this.kept && vendor?.candidates.length && !sha256) void image.fingerprint.hash();
      },
    );
  }

  private requireIdle(slot: Slot): void {
    if (this.inUse && this.inUse === this[slot]) throw new Problem('busy');
  }

  private async admit(place: Place, givenName: string): Promise<ImageStore | undefined> {
    const { io, storage } = this.context;
    const copyId = COPY_PREFIX + newId();
    try {
      const { canSeek, ...stamp } = valueOf(await io.fileFacts(place));
      // A file that stays in place keeps its name exactly, since the name is then never part of a path.
      const fileName = canSeek && v.is(FileName, givenName) ? givenName : toSafeName(givenName);
      const location = canSeek
        ? { id: newId(), localUri: place.uri, bookmark: place.bookmark, ...stamp }
        : { id: copyId, ...(await this.copyToStorage(place, storage.placeOf(copyId, fileName))) };
      return await this.replace('picked', { origin: 'files', fileName, ...location });
    } catch (error) {
      await bestEffort(storage.remove(copyId));
      throw error;
    } finally {
      if (this.picked?.record.localUri !== place.uri) await bestEffort(io.release(place));
    }
  }

  private async copyToStorage(image: Place, target: Place) {
    const { io, presence } = this.context;
    const work = (this.copying = new Work(undefined));
    const control = { signal: work.signal, onProgress: ({ bytes }: { bytes: number }) => work.advance(bytes) };
    const done = await presence.whileAwake(() => runTask(io, control, (taskId) => io.spool({ taskId, image, target })));
    if (done.failure?.side === 'destination')
      throw new Problem(isDiskFull(done.failure.errno) ? 'storage-full' : 'storage-failed');
    throwIfFailed(done);
    const { sizeBytes, modifiedMs } = await locateImage(io, target);
    return { sizeBytes, modifiedMs };
  }
}
