import type { SourceEntry } from '../core/catalog/sourceEntry';
import type { Ports } from '../core/ports';
import { resumeWhenNetworkReturns } from './autoResume';
import { bestEffort, type Context } from './context';
import { DownloadStore } from './downloadStore';
import { ExtractionStore } from './extractionStore';
import { Messages } from './messages';
import { OfferStore } from './offerStore';
import { releaseFolder } from './preflightStore';
import { Presence } from './presence';
import { SavedState } from './savedState';
import { Shelf } from './shelf';
import { tidyStorage } from './tidyStorage';

export type AppStores = Awaited<ReturnType<typeof launchStores>>;

/** Builds the stores and picks up where the last run ended. Nothing that is saved or stored can make it fail. */
export async function launchStores(ports: Ports) {
  const { device, catalog } = ports;
  const messages = new Messages();
  const presence = new Presence(device, messages);
  const saved = new SavedState(ports.keyValues);
  const context: Context = { ...ports, saved, messages, presence };
  await bestEffort(tidyStorage(context));
  await bestEffort(releaseFolder(context));

  const shelf = new Shelf(context);
  shelf.load();
  const download = new DownloadStore(context, shelf);
  const state = saved.get('download')?.state;
  if (state === 'running' || state === 'queued') void download.resume();
  resumeWhenNetworkReturns(download, presence);
  const offers = new Map<SourceEntry | undefined, OfferStore>();

  return {
    catalog,
    messages,
    presence,
    shelf,
    download,
    extraction: new ExtractionStore(context, shelf),

    /** One for each page that takes a link, so typed text is still there after Back. */
    offerFor(entry?: SourceEntry): OfferStore {
      const offer = offers.get(entry) ?? new OfferStore(context, entry);
      offers.set(entry, offer);
      return offer;
    },
    openPage: (url: string) => messages.reporting(() => device.openPage(url)),
    readClipboard: () =>
      messages.reporting(async () => {
        const text = await device.readClipboard();
        if (text === '') messages.tell({ kind: 'clipboard-empty' });
        return text;
      }),
    copyText: (text: string) =>
      messages.reporting(() => device.writeClipboard(text).then(() => messages.tell({ kind: 'copied' }))),
  };
}
