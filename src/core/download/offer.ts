import { currentListSource, newestReleaseIn, officialNameOf } from '../catalog/releases';
import type { SourceEntry } from '../catalog/sourceEntry';
import {
  bundledFingerprint,
  fetchVendorFingerprint,
  fingerprintInList,
  type VendorFingerprint,
} from '../fingerprint/vendorFingerprint';
import { fetchVendorList, type ListPorts } from '../fingerprint/vendorList';
import { ignoring, isProblem, Problem } from '../problem';
import { type CheckedLink, checkLink } from './headerCheck';
import { hostOf } from './link';

/** What the user is shown, and agrees to, before a download starts. */
export interface Offer extends CheckedLink {
  sourceId?: string;
  version?: string;
  vendor?: VendorFingerprint;
}

interface Release {
  urls: string[];
  fileName: string;
  version?: string;
  vendor?: VendorFingerprint;
}

const domainOf = (url: string) => hostOf(url).split('.').slice(-2).join('.');

const isDeadLink = (error: unknown) =>
  isProblem(error, 'redirect-not-https', 'link-is-web-page') ||
  (isProblem(error, 'http-error') && [404, 410].includes(error.details.status ?? 0));

/** The image and its fingerprint come from one reading of one list, so they are of one version. */
async function findRelease(ports: ListPorts, entry: SourceEntry): Promise<Release> {
  const { directUrl, image } = entry;
  if (!directUrl || !image) throw new Problem('links-stale');
  const bundled = { urls: [directUrl, ...entry.alternateUrls], fileName: image.fileName, version: entry.version };
  const source = entry.extractProfile === 'kali' ? undefined : currentListSource(entry);
  if (!source) {
    return {
      ...bundled,
      vendor: await fetchVendorFingerprint(ports, entry, image.fileName).catch(ignoring('list-unavailable')),
    };
  }

  const list = await fetchVendorList(ports, source).catch(ignoring('list-unavailable'));
  if (list?.result === 'bad') return { ...bundled, vendor: fingerprintInList(list, image.fileName) };
  const newest = list && newestReleaseIn(entry, list.text);
  if (!list || !newest) return { ...bundled, vendor: bundledFingerprint(entry, image.fileName) };
  const alternates = newest.fileName === image.fileName ? entry.alternateUrls : [];
  return {
    ...newest,
    urls: [new URL(newest.fileName, source.url).href, ...alternates],
    vendor: fingerprintInList(list, newest.fileName),
  };
}

/** Finds a library entry's current image, and the first of its links that is alive. */
export async function offerFromLibrary(
  ports: ListPorts,
  entry: SourceEntry,
  mayUseHost: (host: string) => Promise<boolean>,
): Promise<Offer> {
  const { urls, ...release } = await findRelease(ports, entry);
  const vendorDomains = [entry.officialPageUrl, ...urls.slice(0, 1)].map(domainOf);
  for (const url of urls) {
    if (!vendorDomains.includes(domainOf(url)) && !(await mayUseHost(hostOf(url)))) continue;
    try {
      return { ...(await checkLink(ports.fetcher, url)), ...release, sourceId: entry.id };
    } catch (error) {
      if (!isDeadLink(error)) throw error;
    }
  }
  throw new Problem('links-stale');
}

/** `entry`: the library page on which the link was pasted, if any. */
export async function offerFromLink(ports: ListPorts, url: string, entry?: SourceEntry): Promise<Offer> {
  const link = await checkLink(ports.fetcher, url);
  if (!entry || officialNameOf(entry, link.fileName) === undefined) return { ...link, sourceId: entry?.id };
  const vendor = await fetchVendorFingerprint(ports, entry, link.fileName).catch(ignoring('list-unavailable'));
  return { ...link, sourceId: entry.id, vendor };
}
