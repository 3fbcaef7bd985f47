import type { Reason } from '../problem';
import { compareWith, type Published } from './published';
import type { VendorFingerprint } from './vendorFingerprint';

export type FingerprintSource = Exclude<VendorFingerprint['trust'], 'bad'> | 'pasted';

export type Verdict =
  | { result: 'not-compared' | 'bad-signature' }
  /** The published value is known and the image is yet to be hashed. */
  | { result: 'awaiting-hash'; source: FingerprintSource; accepted: string[] }
  | { result: 'file-not-listed' }
  | { result: 'match' | 'mismatch'; source: FingerprintSource; publishedSha256: string };

interface Evidence {
  sha256?: string;
  vendor?: VendorFingerprint;
  pasted?: Published;
}

/** Among several published values, the one to show beside a fingerprint that matches none. */
function nearest(candidates: readonly string[], sha256: string): string {
  const agreement = (other: string) => other.split('').filter((digit, at) => digit === sha256[at]).length;
  return candidates.reduce((best, other) => (agreement(other) > agreement(best) ? other : best), candidates[0] ?? '');
}

/** Any source that disagrees outweighs one that agrees. Of two that agree, the vendor's is named. */
export function judgeFingerprint({ sha256, vendor, pasted }: Evidence): Verdict {
  const claims: (Published & { source: FingerprintSource })[] = [];
  if (vendor && vendor.trust !== 'bad') claims.push({ ...vendor, source: vendor.trust });
  if (pasted) claims.push({ ...pasted, source: 'pasted' });

  if (sha256 === undefined) {
    const [first, ...others] = claims.filter((claim) => claim.isListed);
    const accepted = first?.candidates.filter((hash) => others.every((other) => other.candidates.includes(hash)));
    if (first && accepted) return { result: 'awaiting-hash', source: first.source, accepted };
  } else {
    for (const result of ['mismatch', 'match'] as const) {
      const claim = claims.find((each) => compareWith(each, sha256) === result);
      if (claim) return { result, source: claim.source, publishedSha256: nearest(claim.candidates, sha256) };
    }
  }
  if (vendor?.trust === 'bad') return { result: 'bad-signature' };
  return { result: sha256 !== undefined && claims.length > 0 ? 'file-not-listed' : 'not-compared' };
}

export function blockersOfVerdict({ result }: Verdict): Reason[] {
  if (result === 'mismatch') return [{ code: 'fingerprint-mismatch' }];
  return result === 'bad-signature' ? [{ code: 'signature-bad' }] : [];
}
