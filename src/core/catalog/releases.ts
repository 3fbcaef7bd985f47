/** Which release of a library entry a file name is, and where its checksum list lies. */
import { fileNamesIn } from '../fingerprint/checksumText';
import type { SpecifiedKali } from '../image/inspection';
import { possibleOriginalNames } from '../text';
import type { ListSource, SourceCatalog, SourceEntry } from './sourceEntry';

const versionIn = ({ fileNamePattern }: SourceEntry, fileName: string) =>
  fileNamePattern === undefined ? undefined : new RegExp(fileNamePattern).exec(fileName)?.[1];

/** The name under which the vendor publishes this file; undefined if it is none of this entry's images. */
export const officialNameOf = (entry: SourceEntry, fileName: string) =>
  possibleOriginalNames(fileName).find(
    (name) => name === entry.image?.fileName || versionIn(entry, name) !== undefined,
  );

export function currentListSource({ list, currentListUrl }: SourceEntry): ListSource | undefined {
  if (!list || !currentListUrl) return undefined;
  const { signature } = list;
  if (!('url' in signature)) return { url: currentListUrl, signature };
  return { url: currentListUrl, signature: { ...signature, url: signature.url.replace(list.url, currentListUrl) } };
}

export function listSourceFor(entry: SourceEntry, fileName: string): ListSource | undefined {
  return !entry.image || fileName === entry.image.fileName ? entry.list : currentListSource(entry);
}

/** The entry whose vendor can say what this file's fingerprint should be. */
export function findVendorOf(catalog: SourceCatalog, fileName: string) {
  for (const entry of catalog.entries) {
    const name = officialNameOf(entry, fileName);
    if (name === undefined) continue;
    const list = listSourceFor(entry, name);
    if (list ?? (name === entry.image?.fileName && entry.image.sha256)) return { entry, list };
  }
  return undefined;
}

/** By numbers, so 26.04.10 is after 26.04.9, and 26.04.1 after 26.04. */
function compareVersions(first: string, second: string): number {
  const [a = [], b = []] = [first, second].map((version) => (version.match(/\d+/g) ?? []).map(Number));
  const at = a.findIndex((number, index) => number !== b[index]);
  return at === -1 ? first.length - second.length : (a[at] ?? 0) - (b[at] ?? -1);
}

export function newestReleaseIn(entry: SourceEntry, listText: string) {
  const releases = fileNamesIn(listText).flatMap((fileName) => {
    const version = versionIn(entry, fileName);
    return version === undefined ? [] : { fileName, version };
  });
  return releases.sort((a, b) => compareVersions(b.version, a.version))[0];
}

export function specifiedKaliOf(catalog: SourceCatalog): SpecifiedKali {
  const entry = catalog.entries.find((each) => each.extractProfile === 'kali');
  if (!entry?.kaliImageName) throw new Error('The catalog specifies no Kali image');
  return { imageName: entry.kaliImageName, sha256: entry.image?.sha256, sizeBytes: entry.image?.sizeBytes };
}
