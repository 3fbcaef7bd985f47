import fs from 'node:fs';
import { promisify } from 'node:util';
import { errnoOf } from './failure';

const read = promisify(fs.read);
const PIECE_BYTES = 4 << 20;
const PIECES = 3;
const BLOCK_BYTES = 4096;
const SMALL_READ_BYTES = 256 << 10;

/** A direct read needs aligned memory, and V8 gives a resizable buffer pages of its own. */
export const alignedBuffer = (length = PIECES * PIECE_BYTES) =>
  Buffer.from(new ArrayBuffer(length, { maxByteLength: length }));

/** Reads one file of the destination from its start, a little ahead, and past the cache where the system allows. */
export class ReadBack {
  readonly bypassesCache: boolean;
  private readonly descriptor: number;
  private readonly sizeBytes: number;
  private readonly ahead: Promise<Buffer>[] = [];
  private piecesAsked = 0;
  private comparedBytes = 0;
  private buffered: Buffer = Buffer.alloc(0);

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
    this.sizeBytes = fs.fstatSync(this.descriptor).size;
  }

  get isAtEnd(): boolean {
    return this.comparedBytes === this.sizeBytes;
  }

  async continuesWith(expected: Uint8Array): Promise<boolean> {
    for (let done = 0; done < expected.length;) {
      if (this.buffered.length === 0) await this.refill();
      const length = Math.min(this.buffered.length, expected.length - done);
      if (length === 0 || this.buffered.compare(expected, done, done + length, 0, length) !== 0) return false;
      this.buffered = this.buffered.subarray(length);
      this.comparedBytes += length;
      done += length;
    }
    return true;
  }

  async close(): Promise<void> {
    await Promise.all(this.ahead);
    fs.closeSync(this.descriptor);
  }

  private async refill(): Promise<void> {
    while (this.ahead.length < PIECES && this.piecesAsked * PIECE_BYTES < this.sizeBytes) {
      // A piece that cannot be read is empty, and so differs.
      this.ahead.push(this.readPiece(this.piecesAsked++).catch(() => Buffer.alloc(0)));
    }
    this.buffered = (await this.ahead.shift()) ?? this.buffered;
  }

  private async readPiece(index: number): Promise<Buffer> {
    const [offset, start] = [index * PIECE_BYTES, (index % PIECES) * PIECE_BYTES];
    const length = Math.min(PIECE_BYTES, this.sizeBytes - offset);
    const inBlocks = Math.ceil(length / BLOCK_BYTES) * BLOCK_BYTES;
    for (let filled = 0; filled < length;) {
      const call = [this.descriptor, this.buffer, start + filled, inBlocks - filled, offset + filled] as const;
      const count = length < SMALL_READ_BYTES ? fs.readSync(...call) : (await read(...call)).bytesRead;
      if (count === 0) throw new Error('The file ended early');
      filled += count;
    }
    return this.buffer.subarray(start, start + length);
  }
}
