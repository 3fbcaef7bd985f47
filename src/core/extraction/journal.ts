import * as v from 'valibot';
import { forEachPaced } from '../pace';
import type { Plan } from './plan';
import { firstOffsetOf } from './plannedFile';

export const MARK = { untouched: '.', unfinished: 'b', finished: 'f' } as const;
export type Mark = (typeof MARK)[keyof typeof MARK];

/** The app's own record of what it wrote where. A file is marked unfinished before it is created. */
export const JournalSchema = v.object({
  destination: v.string(),
  plan: v.string(),
  /** One mark for each file of the plan. */
  marks: v.pipe(v.string(), v.regex(/^[.bf]*$/)),
});

export type Journal = v.InferOutput<typeof JournalSchema>;

/**
 * Tells plans apart by the image's size and the path, size and place of every file (FNV-1a).
 * It guards against a mix-up only: finished files are compared byte for byte before they are trusted.
 */
export async function signatureOfPlan(plan: Plan, imageBytes: number): Promise<string> {
  let hash = 0x811c9dc5;
  await forEachPaced(plan.files, (file) => {
    const text = `${file.path}|${file.sizeBytes}|${firstOffsetOf(file)}|`;
    for (let at = 0; at < text.length; at++) hash = Math.imul(hash ^ text.charCodeAt(at), 0x01000193);
  });
  return [imageBytes, plan.files.length, hash >>> 0].join('-');
}

export function withMark(journal: Journal, files: readonly number[], mark: Mark): Journal {
  const marks = journal.marks.split('');
  for (const index of files) marks[index] = mark;
  return { ...journal, marks: marks.join('') };
}
