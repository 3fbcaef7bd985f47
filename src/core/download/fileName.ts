import { parse } from 'content-disposition';
import { FORBIDDEN_IN_NAMES } from '../fat32';
import type { HttpResponse } from '../ports/imageFetcher';
import { withoutInvisibles } from '../text';

const FALLBACK_NAME = 'image.iso';
const MAX_NAME_BYTES = 200;

/** One harmless name, whatever a server or a provider sent: no folders, no hidden file, no reordering marks. */
export function toSafeName(text: string): string {
  const lastPart = withoutInvisibles(text).split(/[/\\]/).at(-1) ?? '';
  const characters = Array.from(lastPart.split(FORBIDDEN_IN_NAMES).join('_').trim()).slice(-MAX_NAME_BYTES);
  // Cut from the front, to keep the extension.
  while (new TextEncoder().encode(characters.join('')).length > MAX_NAME_BYTES) characters.shift();
  return characters.join('').replace(/^[. ]+|[. ]+$/g, '') || FALLBACK_NAME;
}

function nameInUrl(url: string): string {
  const encoded = new URL(url).pathname.split('/').at(-1) ?? '';
  try {
    return decodeURIComponent(encoded);
  } catch {
    return encoded;
  }
}

export function fileNameOf({ headers, url }: HttpResponse, requestedUrl: string): string {
  const given = parse(headers['content-disposition'] ?? '').parameters.filename;
  const inUrls = [nameInUrl(url), nameInUrl(requestedUrl)];
  // A redirect to object storage often ends in a bare id.
  return toSafeName([given, inUrls.find((name) => /\.(iso|img)\b/i.test(name)), ...inUrls].find(Boolean) ?? '');
}
