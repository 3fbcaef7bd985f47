import type { ListSource } from '../catalog/sourceEntry';
import { fetchSmallFile } from '../download/http';
import { hostOf } from '../download/link';
import { utf8 } from '../image/fields';
import { NETWORK_LIMITS } from '../limits';
import type { Ports } from '../ports';
import { Problem } from '../problem';
import { readChecksums } from './checksumText';
import { type CheckedList, checkSignature } from './signature';

export type VendorList = CheckedList & { host: string };
export type ListPorts = Pick<Ports, 'fetcher' | 'loadOpenPgp'>;

async function fetchOnce({ fetcher, loadOpenPgp }: ListPorts, { url, signature }: ListSource): Promise<CheckedList> {
  const fetchList = (address: string) => fetchSmallFile(fetcher, address, NETWORK_LIMITS.listBytes);
  if (signature.kind === 'none' || signature.kind === 'image') {
    const cause = signature.kind === 'none' ? 'none-published' : 'signs-image';
    return { result: 'unchecked', cause, text: utf8(await fetchList(url)) };
  }

  const [key, signed] = await Promise.all([
    fetchSmallFile(fetcher, signature.keyUrl, NETWORK_LIMITS.keyBytes).catch(() => undefined),
    fetchList(signature.url).catch(() => undefined),
  ]);
  const isClearSigned = signature.kind === 'clear-signed';
  const list = isClearSigned && signed ? signed : await fetchList(url);
  if (!signed) return { result: 'unchecked', cause: 'signature-unavailable', text: utf8(list) };
  const pinnedFingerprint = signature.keyFingerprint;
  return checkSignature(loadOpenPgp, {
    list,
    signature: isClearSigned ? undefined : signed,
    key,
    pinnedFingerprint,
  }).catch(
    // Where the library cannot start, the list is still the vendor's.
    (): CheckedList => ({ result: 'unchecked', cause: 'kind-unsupported', text: utf8(list) }),
  );
}

/** Fetches a checksum list with its signature and key. Throws `list-unavailable` if there is no usable list. */
export async function fetchVendorList(ports: ListPorts, source: ListSource): Promise<VendorList> {
  try {
    const first = await fetchOnce(ports, source);
    // A release that lands between two requests pairs a list with another's signature.
    const list = first.result === 'bad' ? await fetchOnce(ports, source).catch(() => first) : first;
    // A sign-in page in the list's place is no list, rather than a forged one.
    if (list.text !== '' || list.result !== 'bad') readChecksums(list.text);
    return { ...list, host: hostOf(source.url) };
  } catch (cause) {
    throw new Problem('list-unavailable', { subject: hostOf(source.url) }, { cause });
  }
}
