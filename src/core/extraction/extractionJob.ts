import * as v from 'valibot';
import { newId } from '../ids';
import { PROBLEM_CODES, type Reason } from '../problem';
import { Count, Id, ReasonSchema } from '../schemas';
import type { Plan } from './plan';
import type { PhaseProgress } from './progress';
import { DESTINATION_FILE_SYSTEMS } from './volume';

export const ExtractionJobSchema = v.object({
  id: Id,
  imageId: v.string(),
  destinationUri: v.string(),
  destinationFs: v.optional(v.picklist(DESTINATION_FILE_SYSTEMS)),
  filesTotal: Count,
  filesDone: Count,
  bytesTotal: Count,
  bytesDone: Count,
  state: v.picklist(['preflight', 'ready', 'running', 'completed', 'failed', 'cancelled']),
  failures: v.array(v.picklist(PROBLEM_CODES)),
  /** The same failures with their facts. */
  problems: v.array(ReasonSchema),
  /** `through-cache`: read back and equal, but the system may have answered from memory. */
  verification: v.optional(v.picklist(['verified', 'through-cache', 'skipped'])),
});

export type ExtractionJob = v.InferOutput<typeof ExtractionJobSchema>;
export type Verification = NonNullable<ExtractionJob['verification']>;

export function newExtractionJob(imageId: string, destinationUri: string, plan?: Plan): ExtractionJob {
  return {
    id: newId(),
    imageId,
    destinationUri,
    filesTotal: plan?.files.length ?? 0,
    filesDone: 0,
    bytesTotal: plan?.totalBytes ?? 0,
    bytesDone: 0,
    state: 'preflight',
    failures: [],
    problems: [],
  };
}

export function withProgress<Job extends ExtractionJob>(job: Job, { phase, filesDone, bytesDone }: PhaseProgress): Job {
  return phase === 'copying' ? { ...job, filesDone, bytesDone } : job;
}

export function stoppedBy<Job extends ExtractionJob>(job: Job, problems: Reason[]): Job {
  if (problems[0]?.code === 'cancelled') return { ...job, state: 'cancelled' };
  return { ...job, state: 'failed', failures: problems.map((problem) => problem.code), problems };
}
