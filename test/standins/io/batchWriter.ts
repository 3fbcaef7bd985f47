import fs from 'node:fs';
import { join, posix } from 'node:path';
import { promisify } from 'node:util';
import { at, errnoOf } from './failure';

const write = promisify(fs.write);
const fsync = promisify(fs.fsync);

/** A large file is flushed as it grows, so the drive is never idle and little waits in memory. */
const FLUSH_EVERY_BYTES = 64 << 20;
/** Small files are flushed in groups, which lets the file system share the work. */
const GROUP_FILES = 64;
/** Below this, a trip through Node's thread pool costs more than the write. */
const SMALL_WRITE_BYTES = 1 << 20;

interface OpenFile {
  path: string;
  descriptor: number;
}

/** Creates a batch's files one after another, and flushes them in the background. */
export class BatchWriter {
  filesBegun = 0;
  filesFlushed = 0;
  private current?: OpenFile;
  private complete: OpenFile[] = [];
  private unflushedBytes = 0;
  private flushing: Promise<void> = Promise.resolve();
  private readonly descriptors = new Set<number>();

  constructor(
    private readonly root: string,
    private readonly paths: readonly string[],
  ) {}

  async makeFolders(folders: readonly string[]): Promise<void> {
    for (const path of folders) {
      await at({ side: 'destination', operation: 'create', path }, () => {
        const full = join(this.root, path);
        if (!fs.lstatSync(full, { throwIfNoEntry: false })?.isDirectory()) fs.mkdirSync(full);
      });
    }
  }

  async append(file: number, bytes: Uint8Array, isLast: boolean): Promise<void> {
    const path = this.paths[file] ?? '';
    const current = (this.current ??= await this.create(path));
    await at({ side: 'destination', operation: 'write', path }, async () => {
      if (bytes.length < SMALL_WRITE_BYTES) return fs.writeFileSync(current.descriptor, bytes);
      for (let done = 0; done < bytes.length;) done += (await write(current.descriptor, bytes, done)).bytesWritten;
    });
    if (isLast) {
      this.complete.push(current);
      this.current = undefined;
    }
    this.unflushedBytes += bytes.length;
    if (this.unflushedBytes >= FLUSH_EVERY_BYTES || this.complete.length >= GROUP_FILES) await this.startFlush();
  }

  /** Flushes what is complete and closes everything. It runs after a failure too. */
  async finish(folders: readonly string[]): Promise<void> {
    try {
      await this.startFlush();
      await this.flushing;
      const parents = new Set([...folders, ...this.paths].map((path) => posix.dirname(path)));
      for (const path of parents)
        await at({ side: 'destination', operation: 'flush', path }, () => this.flushFolder(path));
    } finally {
      for (const descriptor of this.descriptors) await promisify(fs.close)(descriptor).catch(() => undefined);
    }
  }

  private create(path: string): Promise<OpenFile> {
    return at({ side: 'destination', operation: 'create', path }, () => {
      const descriptor = fs.openSync(join(this.root, path), 'wx');
      this.descriptors.add(descriptor);
      this.filesBegun++;
      return { path, descriptor };
    });
  }

  private async startFlush(): Promise<void> {
    await this.flushing;
    this.flushing = this.flush(this.complete, this.current);
    // Its failure is met at the next wait.
    this.flushing.catch(() => undefined);
    this.complete = [];
    this.unflushedBytes = 0;
  }

  private async flush(complete: OpenFile[], growing: OpenFile | undefined): Promise<void> {
    const flushes = [...complete, ...(growing ? [growing] : [])].map(({ path, descriptor }) =>
      at({ side: 'destination', operation: 'flush', path }, async () => {
        await fsync(descriptor);
        if (descriptor !== growing?.descriptor && this.descriptors.delete(descriptor)) fs.closeSync(descriptor);
      }),
    );
    await Promise.allSettled(flushes);
    await Promise.all(flushes);
    this.filesFlushed += complete.length;
  }

  private flushFolder(path: string): void {
    const descriptor = fs.openSync(join(this.root, path), 'r');
    try {
      fs.fsyncSync(descriptor);
    } catch (error) {
      // Some file systems cannot flush a folder by itself.
      if (!['EINVAL', 'EPERM'].includes(errnoOf(error))) throw error;
    } finally {
      fs.closeSync(descriptor);
    }
  }
}
