import { createHash } from 'node:crypto';
import type { IncomingMessage, OutgoingHttpHeaders, ServerResponse } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';

export interface Route {
  body?: Uint8Array | string;
  headers?: OutgoingHttpHeaders;
  /** Refuses with this status and an HTML page. */
  status?: number;
  headStatus?: number;
  getStatus?: number;
  redirectTo?: string;
  hidesLength?: boolean;
  hidesValidators?: boolean;
  ignoresRanges?: boolean;
  ignoresIfRange?: boolean;
  /** Answers a range from this many bytes before where it was asked. */
  rangeShift?: number;
  bytesPerSecond?: number;
  /** Drops the connection at this offset of the file, and at once for a range that starts there. */
  cutAt?: number;
  /** Goes silent at this offset and keeps the connection open. */
  stallAt?: number;
}

const etags = new WeakMap<Uint8Array, string>();

function etagOf(body: Uint8Array): string {
  const etag = etags.get(body) ?? `"${createHash('sha1').update(body).digest('hex')}"`;
  etags.set(body, etag);
  return etag;
}

function askedRange(route: Route, { headers }: IncomingMessage, etag: string, size: number) {
  const [, first, last] = /^bytes=(\d+)-(\d+)?$/.exec(headers.range ?? '') ?? [];
  const isStale = !route.ignoresIfRange && (headers['if-range'] ?? etag) !== etag;
  if (first === undefined || route.ignoresRanges || isStale) return undefined;
  return { start: Math.max(0, Number(first) - (route.rangeShift ?? 0)), end: Math.min(size, Number(last ?? size) + 1) };
}

async function sendBody(route: Route, response: ServerResponse, body: Uint8Array, start: number, end: number) {
  const { bytesPerSecond, cutAt = Infinity, stallAt = Infinity } = route;
  const chunkBytes = bytesPerSecond ? Math.ceil(bytesPerSecond / 20) : 1 << 20;
  const stop = Math.min(end, cutAt, stallAt);
  for (let at = start; at < stop && !response.destroyed; at += chunkBytes) {
    await new Promise((resolve) => response.write(body.subarray(at, Math.min(stop, at + chunkBytes)), resolve));
    if (bytesPerSecond) await sleep(50);
  }
  if (stop === end) response.end();
  else if (stop === cutAt) await sleep(20).then(() => response.destroy());
}

export async function respond(route: Route, request: IncomingMessage, response: ServerResponse): Promise<void> {
  const refusal = (request.method === 'HEAD' ? route.headStatus : route.getStatus) ?? route.status;
  if (refusal) return void response.writeHead(refusal, { 'content-type': 'text/html' }).end(`<html>${refusal}</html>`);
  if (route.redirectTo) return void response.writeHead(302, { location: route.redirectTo, 'content-length': 0 }).end();

  const body = route.body instanceof Uint8Array ? route.body : Buffer.from(route.body ?? '');
  const etag = etagOf(body);
  const range = askedRange(route, request, etag, body.length);
  const { start, end } = range ?? { start: 0, end: body.length };
  if (range && start >= body.length)
    return void response.writeHead(416, { 'content-range': `bytes */${body.length}` }).end();

  response.writeHead(range ? 206 : 200, {
    'content-type': 'application/octet-stream',
    ...(!route.hidesValidators && { etag }),
    ...(!route.hidesLength && { 'content-length': end - start }),
    ...(range && { 'content-range': `bytes ${start}-${end - 1}/${route.hidesLength ? '*' : body.length}` }),
    ...route.headers,
  });
  response.flushHeaders();
  if (request.method === 'HEAD') response.end();
  else await sendBody(route, response, body, start, end);
}
