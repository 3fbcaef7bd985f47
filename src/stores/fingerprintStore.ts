import { findVendorOf } from '../core/catalog/releases';
import { hostOf } from '../core/download/link';
import { compareWith, findPublished } from '../core/fingerprint/published';
import { fetchVendorFingerprint } from '../core/fingerprint/vendorFingerprint';
import { judgeFingerprint, type Verdict } from '../core/fingerprint/verdict';
import { hashImage } from '../core/io/imageDigest';
import { type ImageFile, isUnchanged } from '../core/io/imageFile';
import { isProblem, Problem, type Reason, reasonOf } from '../core/problem';
import type { Context } from './context';
import type { ImageStore } from './imageStore';
import { assign, makeStore } from './observable';
import { Work } from './work';

/** An image's SHA-256, and what it is compared with. */
export class FingerprintStore {
  hashing?: Work = undefined;
  hashProblem?: Reason = undefined;
  pastedText = '';
  pasteProblem?: Reason = undefined;
  isFetching = false;
  fetchProblem?: Reason = undefined;

  constructor(
    private readonly context: Context,
    private readonly image: ImageStore,
  ) {
    makeStore(this);
  }

  get verdict(): Verdict {
    return judgeFingerprint(this.image.record);
  }

  /** Who can be asked for this file's fingerprint. Without a host, the library itself holds it. */
  get vendor() {
    const found = findVendorOf(this.context.catalog, this.image.record.fileName);
    return found && { entry: found.entry, host: found.list && hostOf(found.list.url) };
  }

  async hash(): Promise<void> {
    if (this.hashing) return;
    const { io, presence } = this.context;
    const work = (this.hashing = new Work(this.image.record.sizeBytes));
    this.hashProblem = undefined;
    try {
      const file = await this.image.refresh();
      const onProgress = ({ bytes }: { bytes: number }) => work.advance(bytes, file.sizeBytes);
      const sha256 = await presence.whileAwake(() => hashImage(io, file, { signal: work.signal, onProgress }));
      if (!work.signal.aborted) this.accept(file, sha256);
    } catch (error) {
      if (!isProblem(error, 'cancelled')) assign<FingerprintStore>(this, { hashProblem: reasonOf(error) });
      await this.image.inspect();
    } finally {
      assign<FingerprintStore>(this, { hashing: undefined });
    }
  }

  /** Keeps a hash only if the record is still of the file that was hashed. */
  accept(file: ImageFile, sha256: string): void {
    if (isUnchanged(this.image.record, file)) this.image.update({ sha256 });
  }

  /** Text that says nothing of this file leaves the last result standing, so a mismatch cannot be typed away. */
  paste(text: string): void {
    const { fileName, sha256 } = this.image.record;
    this.pastedText = text;
    this.pasteProblem = undefined;
    if (text.trim() === '') return;
    try {
      const pasted = findPublished(text, fileName);
      if (sha256 && compareWith(pasted, sha256) === 'file-not-listed') throw new Problem('file-not-listed');
      this.image.update({ pasted });
    } catch (error) {
      this.pasteProblem = reasonOf(error);
      if (isProblem(error, 'text-too-long')) this.pastedText = '';
    }
  }

  /** Goes back to the vendor's word alone. */
  dropPasted(): void {
    this.paste('');
    this.image.update({ pasted: undefined });
  }

  async fetchFromVendor(): Promise<void> {
    if (this.isFetching || !this.vendor) return;
    this.isFetching = true;
    this.fetchProblem = undefined;
    try {
      this.image.update({
        vendor: await fetchVendorFingerprint(this.context, this.vendor.entry, this.image.record.fileName),
      });
      if (!this.image.record.sha256) void this.hash();
    } catch (error) {
      assign<FingerprintStore>(this, { fetchProblem: reasonOf(error) });
    } finally {
      assign<FingerprintStore>(this, { isFetching: false });
    }
  }
}
