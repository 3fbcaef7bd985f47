import * as v from 'valibot';
import { EXTRACT_PROFILES } from '../image/inspection';
import { Count, HttpsUrl, Id, Sha256 } from '../schemas';

const Text = v.pipe(v.string(), v.nonEmpty());

const ListSourceSchema = v.strictObject({
  url: HttpsUrl,
  signature: v.variant('kind', [
    v.strictObject({ kind: v.literal('none') }),
    /** The vendor signs the image itself and not its list. */
    v.strictObject({ kind: v.literal('image') }),
    v.strictObject({
      kind: v.picklist(['detached', 'clear-signed']),
      url: HttpsUrl,
      keyUrl: HttpsUrl,
      keyFingerprint: v.pipe(v.string(), v.regex(/^[0-9A-F]{40}$/)),
    }),
  ]),
});

const SourceEntrySchema = v.strictObject({
  id: Id,
  name: Text,
  vendor: Text,
  /** How people write the name and the vendor in Arabic, the usual spelling of the name first. */
  arabicNames: v.pipe(v.array(Text), v.nonEmpty()),
  arch: v.picklist(['x64', 'arm64', 'multi']),
  /** Absent for a rolling release. */
  version: v.optional(Text),
  officialPageUrl: HttpsUrl,
  directUrl: v.optional(HttpsUrl),
  /** The file of `directUrl` on a mirror or in an archive. */
  alternateUrls: v.optional(v.array(HttpsUrl), []),
  /** The image as last seen. `sha256` is given only where the vendor published it. */
  image: v.optional(
    v.strictObject({
      fileName: Text,
      sizeBytes: v.optional(Count),
      sha256: v.optional(Sha256),
      /** One name whose content changes with each release. */
      isAlias: v.optional(v.boolean()),
    }),
  ),
  /** Matches the name of any release of this image. Its first group is the version. */
  fileNamePattern: v.optional(Text),
  /** The checksum list of `image`. */
  list: v.optional(ListSourceSchema),
  /** A list at a lasting address that names the current release, which lies beside it. */
  currentListUrl: v.optional(HttpsUrl),
  extractProfile: v.picklist(EXTRACT_PROFILES),
  kaliImageName: v.optional(Text),
  checksumHint: Text,
  notes: Text,
});

export type ListSource = v.InferOutput<typeof ListSourceSchema>;
export type SourceEntry = v.InferOutput<typeof SourceEntrySchema>;

export interface SourceCatalog {
  readonly entries: readonly SourceEntry[];
}

export const parseCatalog = (json: unknown): SourceCatalog => ({ entries: v.parse(v.array(SourceEntrySchema), json) });

export const findEntry = (catalog: SourceCatalog, id: string | undefined) =>
  catalog.entries.find((entry) => entry.id === id);
