/** Tells by their first bytes the files that people take for images, and disk images that have no reader here. */
import type { Reason } from '../problem';
import type { ByteSource } from './byteSource';
import { hasMagic, utf8 } from './fields';

const HEAD_BYTES = 2048;
const ARCHIVES = {
  gzip: '\x1f\x8b\x08',
  xz: '\xfd7zXZ\0',
  ZIP: 'PK\x03\x04',
  '7z': '7z\xbc\xaf\x27\x1c',
  bzip2: 'BZh',
  zstd: '\x28\xb5\x2f\xfd',
  RAR: 'Rar!\x1a\x07',
};
const OTHER_FILE_SYSTEMS = [
  { at: 3, magic: 'NTFS    ' },
  { at: 3, magic: 'EXFAT   ' },
  { at: 1080, magic: '\x53\xef' }, // ext2, 3 and 4
  { at: 1024, magic: 'H+\0\x04' },
  { at: 1024, magic: 'HX\0\x05' },
  { at: 32, magic: 'NXSB' }, // APFS
  { at: 0, magic: 'XFSB' },
];
const MARKUP = /^\s*<(!doctype html|!--|\?xml|(html|head|body|meta|title|script|div|h1|p|a)[\s>])/i;

export const readHead = (source: ByteSource) => source.read(0, Math.min(source.size, HEAD_BYTES));

/** Why a file is plainly no image; undefined if it may be one. */
export function sniffNonImage(head: Uint8Array): Reason | undefined {
  if (head.length === 0) return { code: 'file-empty' };
  if (MARKUP.test(utf8(head))) return { code: 'web-page' };
  const archive = Object.entries(ARCHIVES).find(([, magic]) => hasMagic(head, 0, magic));
  return archive && { code: 'compressed-file', subject: archive[0] };
}

export const hasOtherFileSystem = (head: Uint8Array) =>
  OTHER_FILE_SYSTEMS.some(({ at, magic }) => hasMagic(head, at, magic));
