import * as v from 'valibot';
import { Count, ReasonSchema } from '../schemas';
import { ARCHITECTURES } from './boot/efiLoaders';

const Architectures = v.array(v.picklist(ARCHITECTURES));

const WindowsFactsSchema = v.object({
  editions: v.array(v.string()),
  builds: v.array(v.string()),
  architectures: Architectures,
  languages: v.array(v.string()),
  largestInstallImageBytes: Count,
});

/** What a file's content says of it, whatever its name. */
export const ImageFactsSchema = v.object({
  format: v.picklist(['iso', 'img', 'unknown']),
  fileSystem: v.picklist(['iso9660', 'joliet', 'udf', 'fat', 'unknown']),
  osFamily: v.picklist(['windows', 'kali', 'other']),
  volumeLabel: v.nullable(v.string()),
  largestFileBytes: Count,
  /** Architectures with a UEFI loader anywhere: among the files, in a boot image or in a partition. */
  efiLoaders: Architectures,
  /** Those whose loader is among the files, and so reaches a drive by a file copy. */
  copiedEfiLoaders: Architectures,
  release: v.optional(v.string()),
  windows: v.optional(WindowsFactsSchema),
  /** Why its files cannot be listed. */
  obstacle: v.optional(ReasonSchema),
});

export type WindowsFacts = v.InferOutput<typeof WindowsFactsSchema>;
export type ImageFacts = v.InferOutput<typeof ImageFactsSchema>;
