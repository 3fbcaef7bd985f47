import type { SourceEntry } from '../core/catalog/sourceEntry';
import { type StorageWarning, storageWarningFor } from '../core/download/headerCheck';
import { parseLink } from '../core/download/link';
import { type Offer, offerFromLibrary, offerFromLink } from '../core/download/offer';
import { type Reason, reasonOf } from '../core/problem';
import type { Context } from './context';
import { assign, makeStore } from './observable';

interface Attempt {
  offer?: Offer;
  storageWarning?: StorageWarning;
  problem?: Reason;
}

/** The step before a download: a link, or a library entry, is checked and what it leads to is shown. */
export class OfferStore {
  linkText = '';
  /** With neither an offer nor a problem, it is still being checked. */
  attempt?: Attempt = undefined;

  constructor(
    private readonly context: Context,
    private readonly entry: SourceEntry | undefined,
  ) {
    makeStore(this);
  }

  get isChecking(): boolean {
    return this.attempt !== undefined && !this.attempt.offer && !this.attempt.problem;
  }

  setLinkText(text: string): void {
    this.linkText = text;
    this.dismiss();
  }

  dismiss(): void {
    this.attempt = undefined;
  }

  checkLink(): Promise<void> {
    return this.check(() => offerFromLink(this.context, parseLink(this.linkText), this.entry));
  }

  async checkLibrary(): Promise<void> {
    const { entry, context } = this;
    const mayUseHost = async (host: string) =>
      this.isChecking && context.messages.ask({ kind: 'use-mirror', subject: host });
    if (entry) await this.check(() => offerFromLibrary(context, entry, mayUseHost));
  }

  private async check(find: () => Promise<Offer>): Promise<void> {
    if (this.isChecking) return;
    const begun = (this.attempt = {});
    let ended: Attempt;
    try {
      const offer = await find();
      ended = { offer, storageWarning: storageWarningFor(offer.remote, await this.context.storage.freeBytes()) };
    } catch (error) {
      ended = { problem: reasonOf(error) };
    }
    if (this.attempt === begun) assign<OfferStore>(this, { attempt: ended });
  }
}
