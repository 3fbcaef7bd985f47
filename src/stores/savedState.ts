import { observable, runInAction } from 'mobx';
import * as v from 'valibot';
import { DownloadJobSchema } from '../core/download/downloadJob';
import { ExtractionJobSchema } from '../core/extraction/extractionJob';
import { JournalSchema } from '../core/extraction/journal';
import { EXTRACT_PROFILES } from '../core/image/inspection';
import type { KeyValueStore } from '../core/ports';
import { Problem } from '../core/problem';
import { ImageRecordSchema } from './imageRecord';

const FORMAT_VERSION = 1;

/** Each is saved under its own key as `{ version, value }`, so one that cannot be read spoils no other. */
const SCHEMAS = {
  kept: ImageRecordSchema,
  picked: ImageRecordSchema,
  download: DownloadJobSchema,
  extraction: v.object({
    ...ExtractionJobSchema.entries,
    profile: v.picklist(EXTRACT_PROFILES),
    destinationName: v.string(),
    mayBeDrive: v.boolean(),
  }),
  journals: v.array(JournalSchema),
  /** The folder that the app holds lasting access to. */
  folder: v.object({ uri: v.string(), bookmark: v.optional(v.string()) }),
  settings: v.object({ lastImageId: v.optional(v.string()), acceptedLimitsAt: v.optional(v.string()) }),
};

type Key = keyof typeof SCHEMAS;
export type Saved = { [Name in Key]?: v.InferOutput<(typeof SCHEMAS)[Name]> };

/** All that outlasts a run of the app. */
export class SavedState {
  readonly unreadable = new Set<Key>();
  private readonly values = observable.map<Key, unknown>({}, { deep: false });

  constructor(private readonly keyValues: KeyValueStore) {
    for (const key of Object.keys(SCHEMAS) as Key[]) {
      try {
        const text = keyValues.get(key);
        const Envelope = v.strictObject({ version: v.literal(FORMAT_VERSION), value: v.optional(SCHEMAS[key]) });
        if (text !== undefined) this.remember(key, v.parse(Envelope, JSON.parse(text)).value);
      } catch {
        this.unreadable.add(key);
      }
    }
  }

  get<Name extends Key>(key: Name): Saved[Name] {
    return this.values.get(key) as Saved[Name];
  }

  /** For what must be on disk before the next step may happen. If it cannot be saved, it throws and nothing changes. */
  commit<Name extends Key>(key: Name, value: Saved[Name]): void {
    try {
      this.keyValues.set(key, JSON.stringify({ version: FORMAT_VERSION, value }));
    } catch (cause) {
      throw new Problem('storage-failed', {}, { cause });
    }
    this.remember(key, value);
  }

  /** For what is true whether or not it can be saved, such as that a job failed on a full disk. Says if it was. */
  note<Name extends Key>(key: Name, value: Saved[Name]): boolean {
    try {
      this.commit(key, value);
      return true;
    } catch {
      this.remember(key, value);
      return false;
    }
  }

  /** For progress, which changes too often to be saved. */
  remember<Name extends Key>(key: Name, value: Saved[Name]): void {
    runInAction(() => this.values.set(key, value));
  }
}
