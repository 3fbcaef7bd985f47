/** What FAT32 can hold (Microsoft FAT specification §6 and §7). */

export const FAT32_MAX_FILE_BYTES = 2 ** 32 - 1;
export const FAT32_MIN_CLUSTERS = 65_525;

const MAX_NAME_LENGTH = 255;
const ENTRY_BYTES = 32;
const CHARACTERS_PER_ENTRY = 13;

/** U+FFFD stands where a name's bytes were not text, so writing it would rename the file. */
export const FORBIDDEN_IN_NAMES = /["*/:<>?\\|\x00-\x1f\ufffd\p{Cs}]/u;

/** A trailing dot or space would be dropped without a word. */
export const canHoldName = (name: string) =>
  name.length <= MAX_NAME_LENGTH && !FORBIDDEN_IN_NAMES.test(name) && !name.endsWith('.') && !name.endsWith(' ');

/** The room a name takes in its folder: one short entry, and one more for each 13 characters. */
export const directoryBytesFor = (name: string) => ENTRY_BYTES * (1 + Math.ceil(name.length / CHARACTERS_PER_ENTRY));

/** Two paths with one key are one file there. iOS hands accented names back decomposed. */
export const fat32Key = (path: string) => (/^[ -~]*$/.test(path) ? path : path.normalize('NFC')).toLowerCase();
