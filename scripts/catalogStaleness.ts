import { currentListSource, newestReleaseIn } from '../src/core/catalog/releases';
import type { ListSource, SourceEntry } from '../src/core/catalog/sourceEntry';
import { checkLink } from '../src/core/download/headerCheck';
import { requestFollowing } from '../src/core/download/http';
import { fingerprintInList } from '../src/core/fingerprint/vendorFingerprint';
import { fetchVendorList, type ListPorts } from '../src/core/fingerprint/vendorList';
import { reasonOf } from '../src/core/problem';

type Findings = (string | false | undefined)[];

async function checkPage({ fetcher }: ListPorts, url: string): Promise<Findings> {
  const { response } = await requestFollowing(fetcher, { url, method: 'GET', headers: {}, maxBodyBytes: 0 });
  return [response.status !== 200 && `status ${response.status}`];
}

async function checkImage({ fetcher }: ListPorts, { image }: SourceEntry, url: string): Promise<Findings> {
  const { totalBytes } = (await checkLink(fetcher, url)).remote;
  return [(image?.sizeBytes ?? totalBytes) !== totalBytes && `the size is now ${totalBytes}`];
}

async function checkList(ports: ListPorts, { image }: SourceEntry, source: ListSource): Promise<Findings> {
  const list = await fetchVendorList(ports, source);
  const signature =
    'keyUrl' in source.signature && list.result !== 'signed' && `signature: ${list.cause ?? list.result}`;
  if (!image?.sha256 || list.result === 'bad') return [signature];
  const { isListed, candidates } = fingerprintInList(list, image.fileName);
  return [
    signature,
    isListed ? !candidates.includes(image.sha256) && 'the fingerprint differs' : `no longer names ${image.fileName}`,
  ];
}

async function checkCurrent(ports: ListPorts, entry: SourceEntry, source: ListSource): Promise<Findings> {
  const newest = newestReleaseIn(entry, (await fetchVendorList(ports, source)).text);
  if (!newest) return ['no name fits the pattern'];
  return [
    !entry.image?.isAlias && newest.fileName !== entry.image?.fileName && `the current release is ${newest.fileName}`,
  ];
}

/** What has gone stale in an entry, found with the app's own requests. */
export async function findStaleness(ports: ListPorts, entry: SourceEntry): Promise<string[]> {
  const { officialPageUrl, directUrl, alternateUrls, list } = entry;
  const current = currentListSource(entry);
  const found: string[] = [];
  async function look(url: string, check: Promise<Findings>) {
    const findings = await check.catch((error: unknown) => [
      `${reasonOf(error).code} ${reasonOf(error).status ?? ''}`.trim(),
    ]);
    found.push(...findings.filter(Boolean).map((finding) => `${url}: ${finding}`));
  }

  await look(officialPageUrl, checkPage(ports, officialPageUrl));
  for (const url of directUrl ? [directUrl, ...alternateUrls] : []) await look(url, checkImage(ports, entry, url));
  if (list) await look(list.url, checkList(ports, entry, list));
  if (current) await look(current.url, checkCurrent(ports, entry, current));
  return found;
}
