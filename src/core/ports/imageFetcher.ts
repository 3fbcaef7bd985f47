/**
 * The native network calls. There is one transfer at a time. Its status is saved on disk, because it may go on,
 * and end, while no JavaScript runs. It writes to `<storage>/<id>/<fileName>`.
 */

/** Names are in lower case. */
type HttpHeaders = Partial<Record<string, string>>;

export interface HttpResponse {
  status: number;
  /** The address that answered. */
  url: string;
  headers: HttpHeaders;
}

export interface NetworkFailure {
  /** Which layer gave up. `cleartext` and `redirects` come only from a system that follows redirects itself. */
  layer: 'connection' | 'tls' | 'cleartext' | 'redirects' | 'disk';
  /** For the disk. */
  errno?: string;
}

export interface HttpRequest {
  url: string;
  method: 'GET' | 'HEAD';
  headers: Record<string, string>;
  /** The body is cut here and the connection dropped. */
  maxBodyBytes: number;
}

type HttpOutcome = { response: HttpResponse; body: Uint8Array; failure?: undefined } | { failure: NetworkFailure };

export interface TransferRequest {
  id: string;
  fileName: string;
  url: string;
  headers: Record<string, string>;
  /** From an earlier status. Without it the staged file starts empty. */
  resumeToken?: string;
}

export interface TransferStatus {
  id: string;
  /** `stopped`: paused, failed or killed. `finished`: the exchange ran to its end, whatever the answer was. */
  phase: 'running' | 'stopped' | 'finished';
  /** All that is kept, from this and earlier requests. */
  receivedBytes: number;
  resumeToken?: string;
  /**
   * Saved before any of its body. A 206 is appended. A 200 is written only from the start, and no other body is.
   * `bodyOffset` is where the body went, where the platform tells.
   */
  response?: HttpResponse & { bodyOffset?: number };
  failure?: NetworkFailure;
}

export interface ImageFetcher {
  /** One small exchange, with no cookies and no redirect followed. */
  request(request: HttpRequest): Promise<HttpOutcome>;
  /** Replaces any earlier transfer. */
  start(request: TransferRequest): Promise<void>;
  /** Resolves once the transfer has stopped and its status is saved. */
  pause(): Promise<void>;
  /** Stops the transfer and drops its status. The staged file stays. */
  forget(): Promise<void>;
  status(): Promise<{ transfer?: TransferStatus }>;
  addListener(event: 'onTransfer', listener: (status: TransferStatus) => void): { remove(): void };
}
