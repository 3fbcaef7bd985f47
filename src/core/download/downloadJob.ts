import * as v from 'valibot';
import { VendorFingerprintSchema } from '../fingerprint/vendorFingerprint';
import { newId } from '../ids';
import { PROBLEM_CODES, type Reason } from '../problem';
import { Count, FileName, HttpsUrl, Id, ReasonSchema } from '../schemas';
import type { Offer } from './offer';
import { RemoteFileSchema } from './remoteFile';

export const DownloadJobSchema = v.object({
  id: Id,
  url: HttpsUrl,
  sourceId: v.optional(v.string()),
  fileName: FileName,
  totalBytes: v.optional(Count),
  receivedBytes: Count,
  state: v.picklist(['queued', 'running', 'paused', 'completed', 'failed', 'cancelled']),
  resumeData: v.optional(v.string()),
  /** Why it failed, or paused by itself. */
  error: v.optional(v.picklist(PROBLEM_CODES)),
  /** The same error with its facts. */
  problem: v.optional(ReasonSchema),
  startedAt: v.string(),
  finishedAt: v.optional(v.string()),
  /** Where `url` last led. A resume asks the same mirror first. */
  finalUrl: HttpsUrl,
  /** The file that the kept bytes are of. */
  remote: v.optional(RemoteFileSchema),
  /** Why the kept bytes were dropped, for the user to be told. */
  startedOver: v.optional(v.picklist(['file-changed', 'cannot-resume'])),
  vendor: v.optional(VendorFingerprintSchema),
});

export type DownloadJob = v.InferOutput<typeof DownloadJobSchema>;

export function newDownloadJob({ url, sourceId, fileName, remote, vendor }: Offer): DownloadJob {
  return {
    id: newId(),
    url,
    sourceId,
    fileName,
    totalBytes: remote.totalBytes,
    receivedBytes: 0,
    state: 'queued',
    startedAt: new Date().toISOString(),
    finalUrl: remote.url,
    vendor,
  };
}

export function withState(job: DownloadJob, state: DownloadJob['state'], problem?: Reason): DownloadJob {
  const finishedAt = state === 'completed' ? new Date().toISOString() : undefined;
  return { ...job, state, error: problem?.code, problem, finishedAt };
}

/** A lost network pauses a download; every other problem fails it. */
export const haltedBy = (job: DownloadJob, problem: Reason) =>
  withState(job, problem.code === 'network-lost' ? 'paused' : 'failed', problem);

export function withoutKeptBytes(job: DownloadJob, why?: DownloadJob['startedOver']): DownloadJob {
  return { ...job, receivedBytes: 0, resumeData: undefined, remote: undefined, startedOver: why };
}
