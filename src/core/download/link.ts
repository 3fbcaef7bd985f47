import { TEXT_LIMITS } from '../limits';
import { Problem, type ProblemCode } from '../problem';
import { withoutInvisibles } from '../text';

/** Quotes and brackets that messages and spreadsheets put around a link. */
const WRAPPED = /^["'<(«“‘](.*)["'>)»”’]$/s;

function toHttpsUrl(address: string, base: string | undefined, notHttps: ProblemCode): string {
  let url: URL;
  try {
    url = new URL(address, base);
  } catch (cause) {
    throw new Problem('link-invalid', {}, { cause });
  }
  if (url.protocol !== 'https:') throw new Problem(notHttps);
  // "https://vendor.com@other.com" reads as the vendor's and is not.
  if (url.hostname === '' || url.username !== '' || url.password !== '') throw new Problem('link-invalid');
  url.hash = '';
  return url.href;
}

/** A link as the user pasted it, as an address that may be requested. */
export function parseLink(pasted: string): string {
  if (pasted.length > TEXT_LIMITS.pastedLength) throw new Problem('link-too-long');
  const text = withoutInvisibles(pasted).trim().replace(WRAPPED, '$1').trim();
  if (text.length > TEXT_LIMITS.linkLength) throw new Problem('link-too-long');
  // The URL parser would join two lines or two links into one address, and take a path for a missing host.
  if (/[\r\n\t]|\shttps?:|^https:(?!\/\/[^/\\])/i.test(text)) throw new Problem('link-invalid');
  return toHttpsUrl(text, undefined, 'link-not-https');
}

export const resolveRedirect = (location: string, from: string) => toHttpsUrl(location, from, 'redirect-not-https');

export const hostOf = (url: string) => new URL(url).hostname;

/** Microsoft's links carry their expiry in `P1`, in Unix seconds. */
export function hasExpired(url: string): boolean {
  const seconds = new URL(url).searchParams.get('P1') ?? '';
  return /^\d{10}$/.test(seconds) && Number(seconds) * 1000 < Date.now();
}
