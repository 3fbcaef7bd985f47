/** What a response's headers say of the file behind it (RFC 9110 §8.8, §13.1.5 and §14.4). */
import * as v from 'valibot';
import { MIB } from '../limits';
import type { HttpResponse } from '../ports/imageFetcher';
import { Count, HttpsUrl } from '../schemas';
import { hostOf } from './link';

export const RemoteFileSchema = v.object({
  url: HttpsUrl,
  totalBytes: v.optional(Count),
  /** Only a strong one. */
  etag: v.optional(v.string()),
  lastModified: v.optional(v.string()),
});

export type RemoteFile = v.InferOutput<typeof RemoteFileSchema>;

/** Some servers call every file a page; no page is this large. */
const LARGEST_PAGE_BYTES = 16 * MIB;

const toCount = (digits: string | undefined) => (/^\d{1,15}$/.test(digits ?? '') ? Number(digits) : undefined);

/** A validator goes back out in a header, so it must be plain text. */
const asValidator = (value: string | undefined) =>
  /^[ -~]+$/.test(value ?? '') && !value?.startsWith('W/') ? value : undefined;

export function contentRangeOf({ headers }: HttpResponse) {
  const [, start, total] = /^bytes[ =](?:(\d+)-\d+|\*)\/(\d+|\*)$/i.exec(headers['content-range'] ?? '') ?? [];
  return { start: toCount(start), totalBytes: toCount(total) };
}

export function remoteFileOf(response: HttpResponse): RemoteFile {
  const { status, url, headers } = response;
  return {
    url,
    totalBytes: status === 200 ? toCount(headers['content-length']) : contentRangeOf(response).totalBytes,
    etag: asValidator(headers.etag),
    lastModified: asValidator(headers['last-modified']),
  };
}

export function isWebPage(response: HttpResponse): boolean {
  const isHtml = /^\s*(text\/html|application\/xhtml)/i.test(response.headers['content-type'] ?? '');
  return isHtml && (remoteFileOf(response).totalBytes ?? 0) <= LARGEST_PAGE_BYTES;
}

/** For `If-Range`. Mirrors share a file's date, but each makes up its own ETag. */
export function validatorFor(file: RemoteFile, url: string): string | undefined {
  return hostOf(url) === hostOf(file.url) ? (file.etag ?? file.lastModified) : (file.lastModified ?? file.etag);
}

/** `unproven`: nothing differs, but no validator could be compared. */
export function compareRemoteFiles(known: RemoteFile, other: RemoteFile): 'same' | 'different' | 'unproven' {
  const agree = (key: keyof RemoteFile) =>
    known[key] === undefined || other[key] === undefined ? undefined : known[key] === other[key];
  const isSame =
    hostOf(known.url) === hostOf(other.url)
      ? (agree('etag') ?? agree('lastModified'))
      : (agree('lastModified') ?? agree('etag'));
  if (agree('totalBytes') === false || isSame === false) return 'different';
  return isSame ? 'same' : 'unproven';
}
