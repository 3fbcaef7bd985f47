import fs from 'node:fs';
import { promisify } from 'node:util';
import { errnoOf } from './failure';

const read = promisify(fs.read);
const BUFFER_BYTES = 8 << 20;
const BLOCK_BYTES = 4096;
const SMALL_READ_BYTES = 256 << 10;

/** A direct read needs aligned memory, and V8 gives a resizable buffer pages of its own. */
export const alignedBuffer = () => Buffer.from(new ArrayBuffer(BUFFER_BYTES, { maxByteLength: BUFFER_BYTES }));

/** Reads one file of the destination from its start, past the cache where the system allows. */
export class ReadBack {
  readonly bypassesCache: boolean;
  private readonly descriptor: number;
  private unreadBytes: number;
  private buffered: Buffer;

  constructor(
    path: string,
    private readonly buffer: Buffer,
  ) {
    try {
      this.descriptor = fs.openSync(path, fs.constants.O_RDONLY | fs.constants.O_DIRECT);
      this.bypassesCache = 'O_DIRECT' in fs.constants;
    } catch (error) {
      if (errnoOf(error) !== 'EINVAL') throw error;
      this.descriptor = fs.openSync(path, 'r');
      this.bypassesCache = false;
    }
    this.unreadBytes = fs.fstatSync(this.descriptor).size;
    this.buffered = buffer.subarray(0, 0);
  }

  get isAtEnd(): boolean {
    return this.unreadBytes === 0 && this.buffered.length === 0;
  }

  async continuesWith(expected: Uint8Array): Promise<boolean> {
    for (let done = 0; done < expected.length;) {
      if (this.buffered.length === 0) await this.refill();
      const length = Math.min(this.buffered.length, expected.length - done);
      if (length === 0 || this.buffered.compare(expected, done, done + length, 0, length) !== 0) return false;
      this.buffered = this.buffered.subarray(length);
      done += length;
    }
    return true;
  }

  close(): void {
    fs.closeSync(this.descriptor);
  }

  private async refill(): Promise<void> {
    const wanted = Math.min(this.buffer.length, Math.ceil(this.unreadBytes / BLOCK_BYTES) * BLOCK_BYTES);
    const count =
      wanted < SMALL_READ_BYTES
        ? fs.readSync(this.descriptor, this.buffer, 0, wanted, null)
        : (await read(this.descriptor, this.buffer, 0, wanted, null)).bytesRead;
    this.unreadBytes -= count;
    this.buffered = this.buffer.subarray(0, count);
  }
}
