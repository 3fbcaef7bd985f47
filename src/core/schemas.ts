/** Values that several saved records and the catalog share. */
import * as v from 'valibot';
import { PROBLEM_CODES, type Reason } from './problem';

export const Count = v.pipe(v.number(), v.integer(), v.minValue(0));
export const Sha256 = v.pipe(v.string(), v.regex(/^[0-9a-f]{64}$/));
/** Ids name folders of the app's storage, so they hold nothing that a path gives meaning to. */
export const Id = v.pipe(v.string(), v.regex(/^[\w-]+$/));

export const FileName = v.pipe(v.string(), v.regex(/^(?!\.\.?$)[^/]+$/));
export const HttpsUrl = v.pipe(v.string(), v.startsWith('https://'), v.url());

export const ReasonSchema: v.GenericSchema<Reason> = v.object({
  code: v.picklist(PROBLEM_CODES),
  path: v.optional(v.string()),
  otherPath: v.optional(v.string()),
  expectedBytes: v.optional(v.number()),
  actualBytes: v.optional(v.number()),
  status: v.optional(v.number()),
  subject: v.optional(v.string()),
});
