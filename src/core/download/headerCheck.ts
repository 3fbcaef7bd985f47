import type { HttpResponse, ImageFetcher } from '../ports/imageFetcher';
import { ignoring, Problem } from '../problem';
import { fileNameOf } from './fileName';
import { requestFollowing } from './http';
import { hasExpired } from './link';
import { isWebPage, type RemoteFile, remoteFileOf } from './remoteFile';

export interface CheckedLink {
  url: string;
  fileName: string;
  /** At the end of any redirects. */
  remote: RemoteFile;
}

const STORAGE_MARGIN_BYTES = 500_000_000;

/** `hadWorked`: the same link has already given some of the file. */
export function problemOfRefusal(status: number, url: string, hadWorked = false): Problem {
  const isExpired = hasExpired(url) || (hadWorked && [401, 403, 410].includes(status));
  return new Problem(isExpired ? 'link-expired' : 'http-error', { status });
}

async function askForHeaders(fetcher: ImageFetcher, url: string): Promise<HttpResponse> {
  const head = await requestFollowing(fetcher, { url, method: 'HEAD', headers: {}, maxBodyBytes: 0 }).catch(
    ignoring('network-lost'),
  );
  if (head?.response.status === 200 && remoteFileOf(head.response).totalBytes) return head.response;
  // Signed links and some mirrors refuse HEAD, hang up on it, or leave out the length.
  const oneByte = await requestFollowing(fetcher, {
    url,
    method: 'GET',
    headers: { Range: 'bytes=0-0' },
    maxBodyBytes: 0,
  });
  return oneByte.response;
}

/** Learns what a link leads to without downloading it. */
export async function checkLink(fetcher: ImageFetcher, url: string): Promise<CheckedLink> {
  const response = await askForHeaders(fetcher, url);
  const remote = remoteFileOf(response);
  if (remote.totalBytes === 0 || response.status === 204) throw new Problem('download-empty');
  if (response.status !== 200 && response.status !== 206) throw problemOfRefusal(response.status, url);
  if (isWebPage(response)) throw new Problem('link-is-web-page');
  return { url, fileName: fileNameOf(response, url), remote };
}

export type StorageWarning = { kind: 'unknown-size' } | { kind: 'low'; neededBytes: number; freeBytes: number };

export function storageWarningFor({ totalBytes }: RemoteFile, freeBytes: number): StorageWarning | undefined {
  if (totalBytes === undefined) return { kind: 'unknown-size' };
  const neededBytes = totalBytes + STORAGE_MARGIN_BYTES;
  return freeBytes < neededBytes ? { kind: 'low', neededBytes, freeBytes } : undefined;
}
