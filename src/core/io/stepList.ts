import { concatBytes, type Extent, totalLength } from '../image/byteSource';
import { KIB, MIB } from '../limits';
import type { Step } from '../ports/imageIo';

export const STEP_BYTES = 8 * MIB;

/** Reading over a gap this small is cheaper than another read. */
const MAX_GAP_BYTES = 64 * KIB;

/** Cuts large ranges into steps and packs neighbouring small ones into one, so native code only loops. */
export class StepList {
  readonly steps: Step[] = [];
  private readonly literalParts: Uint8Array[] = [];

  get literals(): Uint8Array {
    return concatBytes(this.literalParts);
  }

  /** Hashed ranges must follow one another without a gap or an overlap. */
  addImageRange(range: Extent, use: { hash: boolean; file?: number }): void {
    this.add('image', range, use);
  }

  addLiteral(bytes: Uint8Array, file: number): void {
    this.add('literals', { offset: totalLength(this.literalParts), length: bytes.length }, { hash: false, file });
    this.literalParts.push(bytes);
  }

  endFile(file: number): void {
    const { slices } = this.steps.at(-1) ?? this.begin('image', 0, false);
    const last = slices.at(-1);
    if (last?.file === file) last.isLast = true;
    else slices.push({ file, start: 0, length: 0, isLast: true });
  }

  private add(from: Step['from'], range: Extent, { hash, file }: { hash: boolean; file?: number }): void {
    const end = range.offset + range.length;
    for (let offset = range.offset; offset < end;) {
      const step = this.stepReaching(from, offset, hash) ?? this.begin(from, offset, hash);
      const start = offset - step.offset;
      const length = Math.min(end - offset, STEP_BYTES - start);
      step.length = Math.max(step.length, start + length);
      if (file !== undefined) step.slices.push({ file, start, length, isLast: false });
      offset += length;
    }
  }

  private stepReaching(from: Step['from'], offset: number, hash: boolean): Step | undefined {
    const last = this.steps.at(-1);
    if (last?.from !== from || last.hash !== hash) return undefined;
    const start = offset - last.offset;
    return start >= 0 && start <= last.length + MAX_GAP_BYTES && start < STEP_BYTES ? last : undefined;
  }

  private begin(from: Step['from'], offset: number, hash: boolean): Step {
    const step = { from, offset, length: 0, hash, slices: [] };
    this.steps.push(step);
    return step;
  }
}
