import { isDiskFull } from '../io/failures';
import { NETWORK_LIMITS } from '../limits';
import type { HttpRequest, HttpResponse, ImageFetcher, NetworkFailure } from '../ports/imageFetcher';
import { Problem, type ProblemCode } from '../problem';
import { resolveRedirect } from './link';

/** Sizes and offsets must count the file's own bytes. */
export const PLAIN_BYTES = { 'Accept-Encoding': 'identity' };

const REDIRECT_STATUSES = [301, 302, 303, 307, 308];
const LAYER_CODES: Record<NetworkFailure['layer'], ProblemCode> = {
  connection: 'network-lost',
  tls: 'tls-error',
  cleartext: 'redirect-not-https',
  redirects: 'too-many-redirects',
  disk: 'storage-failed',
};

export const problemOfNetwork = (failure: NetworkFailure) =>
  new Problem(isDiskFull(failure.errno) ? 'storage-full' : LAYER_CODES[failure.layer], {}, { cause: failure });

/** Where a response sends us, checked; undefined if it is no redirect. */
export function redirectTarget({ status, headers, url }: HttpResponse): string | undefined {
  return REDIRECT_STATUSES.includes(status) && headers.location ? resolveRedirect(headers.location, url) : undefined;
}

export async function requestFollowing(fetcher: ImageFetcher, request: HttpRequest) {
  let url = request.url;
  for (let redirects = 0; redirects <= NETWORK_LIMITS.redirects; redirects++) {
    const outcome = await fetcher.request({ ...request, url, headers: { ...PLAIN_BYTES, ...request.headers } });
    if (outcome.failure) throw problemOfNetwork(outcome.failure);
    const next = redirectTarget(outcome.response);
    if (next === undefined) return outcome;
    url = next;
  }
  throw new Problem('too-many-redirects');
}

export async function fetchSmallFile(fetcher: ImageFetcher, url: string, maxBytes: number): Promise<Uint8Array> {
  const { response, body } = await requestFollowing(fetcher, {
    url,
    method: 'GET',
    headers: {},
    maxBodyBytes: maxBytes + 1,
  });
  if (response.status !== 200) throw new Problem('http-error', { status: response.status });
  if (body.length > maxBytes) throw new Problem('text-too-long');
  if (body.length < Number(response.headers['content-length'])) throw new Problem('network-lost');
  return body;
}
