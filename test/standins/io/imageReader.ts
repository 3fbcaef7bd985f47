import type { Hash } from 'node:crypto';
import { type FileHandle, open } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { STEP_BYTES } from '../../../src/core/io/stepList';
import type { Pass, Place, Step } from '../../../src/core/ports/imageIo';
import { at, ioError } from './failure';
import type { Task } from './task';

export interface ReadOptions {
  /** Makes every read come back short, as a provider's may. */
  maxReadBytes?: number;
  /** Lets the dev entry slow the work down. */
  beforeStep?: () => Promise<void>;
}

export class ImageReader {
  /** Reused, so memory does not wait on the garbage collector. */
  private readonly spareBuffers: Buffer[] = [];

  constructor(private readonly options: ReadOptions) {}

  read(image: Place, offset: number, length: number): Promise<Uint8Array> {
    return this.withImage(image, (file) => this.fill(file, new Uint8Array(length), offset));
  }

  /** The next step is read, and this one used, while this one is hashed. */
  forEachStep(
    { image, steps }: Pass,
    { task, digest, literals }: { task: Task; digest?: Hash; literals?: Uint8Array },
    use: (step: Step, bytes: Uint8Array) => Promise<void> | void,
  ): Promise<void> {
    return this.withImage(image, async (file) => {
      const buffer = this.spareBuffers.pop() ?? Buffer.allocUnsafeSlow(2 * STEP_BYTES);
      const load = async (index: number) => {
        const step = steps[index];
        if (step?.from !== 'image') return step && literals?.subarray(step.offset, step.offset + step.length);
        const start = (index % 2) * STEP_BYTES;
        return this.fill(file, buffer.subarray(start, start + step.length), step.offset);
      };

      let bytes = await load(0);
      for (const [index, step] of steps.entries()) {
        await this.options.beforeStep?.();
        task.throwIfCancelled();
        const current = bytes ?? new Uint8Array();
        const using = use(step, current);
        const loading = load(index + 1);
        if (step.hash) digest?.update(current);
        await Promise.allSettled([using, loading]);
        await using;
        bytes = await loading;
      }
      this.spareBuffers.push(buffer);
    });
  }

  private async withImage<Result>(image: Place, work: (file: FileHandle) => Promise<Result>): Promise<Result> {
    const file = await at({ side: 'image', operation: 'open' }, () => open(fileURLToPath(image.uri)));
    try {
      return await work(file);
    } finally {
      await file.close();
    }
  }

  private fill(file: FileHandle, bytes: Uint8Array, offset: number): Promise<Uint8Array> {
    const where = { side: 'image', operation: 'read' } as const;
    return at(where, async () => {
      for (let filled = 0; filled < bytes.length;) {
        const wanted = Math.min(bytes.length - filled, this.options.maxReadBytes ?? Infinity);
        const { bytesRead } = await file.read(bytes, filled, wanted, offset + filled);
        if (bytesRead === 0) throw ioError(where, 'EOF');
        filled += bytesRead;
      }
      return bytes;
    });
  }
}
