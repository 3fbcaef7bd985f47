/** `ImageFetcher` over Node's HTTPS client, with certificate checks on. It behaves as the Android core does. */
import fs from 'node:fs';
import type { IncomingMessage } from 'node:http';
import https from 'node:https';
import { dirname, join } from 'node:path';
import type { TLSSocket } from 'node:tls';
import { promisify } from 'node:util';
import type {
  HttpResponse,
  ImageFetcher,
  NetworkFailure,
  TransferRequest,
  TransferStatus,
} from '../../src/core/ports/imageFetcher';
import { errnoOf } from './io/failure';
import { createListeners } from './listeners';

export interface FetcherOptions {
  storageFolder: string;
  statusFile: string;
  /** The fixture server's. */
  loopbackCertificate?: string;
}

const flush = promisify(fs.fsync);

const IDLE_TIMEOUT_MS = 30_000;
const REPORT_EVERY_MS = 100;

class NetworkError extends Error {
  constructor(readonly failure: NetworkFailure) {
    super(failure.layer);
  }
}

const failureOf = (error: unknown): NetworkFailure =>
  error instanceof NetworkError ? error.failure : { layer: 'connection' };

function onDisk<Result>(work: () => Result): Result {
  try {
    return work();
  } catch (error) {
    throw new NetworkError({ layer: 'disk', errno: errnoOf(error) });
  }
}

function describe(url: string, { statusCode = 0, headers }: IncomingMessage): HttpResponse {
  const entries = Object.entries(headers).map(([name, value]) => [name, String(value)] as const);
  return { status: statusCode, url, headers: Object.fromEntries(entries) };
}

export class NodeFetcher implements ImageFetcher {
  private readonly events = createListeners<TransferStatus>();
  readonly addListener = this.events.addListener;
  private saved?: Omit<TransferStatus, 'receivedBytes'> & { fileName: string };
  private running?: { abort: AbortController; ended: Promise<void> };
  private isOnline = true;

  constructor(private readonly options: FetcherOptions) {
    if (!fs.existsSync(options.statusFile)) return;
    this.saved = JSON.parse(fs.readFileSync(options.statusFile, 'utf8')) as NodeFetcher['saved'];
    if (this.saved?.phase === 'running') this.saved.phase = 'stopped';
  }

  /** Airplane mode. */
  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    if (!isOnline) this.running?.abort.abort();
  }

  request: ImageFetcher['request'] = async ({ url, method, headers, maxBodyBytes }) => {
    try {
      const incoming = await this.open(url, { method, headers });
      const chunks: Buffer[] = [];
      let length = 0;
      for await (const chunk of maxBodyBytes > 0 ? (incoming as AsyncIterable<Buffer>) : []) {
        chunks.push(chunk);
        if ((length += chunk.length) >= maxBodyBytes) break;
      }
      incoming.destroy();
      return {
        response: describe(url, incoming),
        body: new Uint8Array(Buffer.concat(chunks).subarray(0, maxBodyBytes)),
      };
    } catch (error) {
      return { failure: failureOf(error) };
    }
  };

  async start(request: TransferRequest): Promise<void> {
    await this.pause();
    if (!request.resumeToken) fs.rmSync(this.pathOf(request), { force: true });
    const abort = new AbortController();
    const { id, fileName } = request;
    this.save({ id, fileName, phase: 'running' });
    const ended = this.transfer(request, abort.signal)
      .then(
        () => ({ phase: 'finished' }) as const,
        (error: unknown) =>
          ({ phase: 'stopped', failure: abort.signal.reason === 'pause' ? undefined : failureOf(error) }) as const,
      )
      .then((end) => this.save({ id, fileName, response: this.saved?.response, ...end }))
      // A full disk may refuse the status too; it is then known until this process ends.
      .catch(() => this.report());
    this.running = { abort, ended };
  }

  async pause(): Promise<void> {
    this.running?.abort.abort('pause');
    await this.running?.ended;
  }

  async forget(): Promise<void> {
    await this.pause();
    this.saved = undefined;
    fs.rmSync(this.options.statusFile, { force: true });
  }

  status() {
    return Promise.resolve({ transfer: this.currentStatus() });
  }

  private currentStatus(): TransferStatus | undefined {
    if (!this.saved) return undefined;
    const { id, phase, response, failure } = this.saved;
    const receivedBytes = fs.statSync(this.pathOf(this.saved), { throwIfNoEntry: false })?.size ?? 0;
    return { id, phase, response, failure, receivedBytes, resumeToken: receivedBytes > 0 ? id : undefined };
  }

  private pathOf({ id, fileName }: { id: string; fileName: string }): string {
    return join(this.options.storageFolder, id, fileName);
  }

  private save(saved: NonNullable<NodeFetcher['saved']>): void {
    const { statusFile } = this.options;
    this.saved = saved;
    fs.mkdirSync(dirname(statusFile), { recursive: true });
    fs.writeFileSync(`${statusFile}.new`, JSON.stringify(saved));
    fs.renameSync(`${statusFile}.new`, statusFile);
    this.report();
  }

  private report(): void {
    const status = this.currentStatus();
    if (status) this.events.emit(status);
  }

  private open(url: string, options: https.RequestOptions): Promise<IncomingMessage> {
    const isLoopback = ['localhost', '127.0.0.1'].includes(new URL(url).hostname);
    const ca = isLoopback ? this.options.loopbackCertificate : undefined;
    return new Promise((resolve, reject) => {
      if (!this.isOnline) throw new NetworkError({ layer: 'connection' });
      const outgoing = https.request(url, { ...options, ca, agent: false, timeout: IDLE_TIMEOUT_MS }, resolve);
      outgoing.on('timeout', () => outgoing.destroy());
      outgoing.on('error', (error) => {
        const isTls = Boolean((outgoing.socket as TLSSocket | null)?.authorizationError) || errnoOf(error) === 'EPROTO';
        reject(isTls ? new NetworkError({ layer: 'tls' }) : error);
      });
      outgoing.end();
    });
  }

  private async transfer(request: TransferRequest, signal: AbortSignal): Promise<void> {
    const { id, fileName, url } = request;
    const offset = this.currentStatus()?.receivedBytes ?? 0;
    const headers = offset > 0 ? { ...request.headers, Range: `bytes=${offset}-` } : request.headers;
    const incoming = await this.open(url, { headers, signal });
    let descriptor: number | undefined;
    let flushing: Promise<string | undefined> | undefined;
    try {
      const isWritten = incoming.statusCode === 206 || (incoming.statusCode === 200 && offset === 0);
      const response = { ...describe(url, incoming), bodyOffset: isWritten ? offset : undefined };
      onDisk(() => this.save({ id, fileName, phase: 'running', response }));
      if (!isWritten) return;

      onDisk(() => fs.mkdirSync(dirname(this.pathOf(request)), { recursive: true }));
      const file = (descriptor = onDisk(() => fs.openSync(this.pathOf(request), 'a')));
      let reportedAt = 0;
      for await (const chunk of incoming as AsyncIterable<Buffer>) {
        onDisk(() => fs.writeFileSync(file, chunk));
        if (Date.now() - reportedAt < REPORT_EVERY_MS) continue;
        reportedAt = Date.now();
        // Flushing as it goes leaves little for the last flush.
        flushing ??= flush(file).then(
          () => (flushing = undefined),
          (error: unknown) => errnoOf(error),
        );
        this.report();
      }
      signal.throwIfAborted();
      const errno = await flushing;
      if (errno) throw new NetworkError({ layer: 'disk', errno });
      onDisk(() => fs.fsyncSync(file));
    } finally {
      incoming.destroy();
      await flushing;
      if (descriptor !== undefined) fs.closeSync(descriptor);
    }
  }
}
