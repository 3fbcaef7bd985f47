/**
 * Finds SHA-256 values in text as vendors publish it and people paste it: `hash  name`, `SHA256 (name) = hash`,
 * table rows, the output of certutil and PowerShell, or a hash that a page or a message wrapped.
 */
import { TEXT_LIMITS } from '../limits';
import { Problem } from '../problem';
import { withLatinDigits, withoutInvisibles } from '../text';

export interface ChecksumLine {
  sha256: string;
  /** The rest of its line. */
  context: string;
}

const SHA256_DIGITS = 64;
/** MD5, SHA-1, SHA-224, SHA-384 and SHA-512. */
const OTHER_DIGITS = [32, 40, 56, 96, 128];
const OTHER_ALGORITHM = /^\s*(sha3|sha2?-?(384|512)|blake|sm3|keccak|gost)[\w/-]*\s*[(:=]/i;
const HEX_WORD = /(?<![0-9a-z])[0-9a-f]{32,}(?![0-9a-z])/gi;
const FILE_NAME = /^[^.].*\.(?=\d*[a-z])\w{1,8}$/i;

const tidy = (text: string) => withLatinDigits(withoutInvisibles(text.normalize('NFKC'))).trim();

/** The words of a line that look like file names, without their folders. */
export const fileNamesIn = (context: string) =>
  context.split(/[\s*"'()<>=,;:|/\\]+/).filter((word) => word.length < 256 && FILE_NAME.test(word));

/** Rows of hex words with nothing between them but spaces, line ends, colons or hyphens. */
function findHexRuns(text: string): string[][] {
  const runs: string[][] = [[]];
  for (const word of text.split(/[\s:-]+/)) {
    if (/^[0-9a-f]+$/i.test(word)) runs.at(-1)?.push(word.toLowerCase());
    else runs.push([]);
  }
  return runs;
}

/** A hash in several pieces. The "256" of a label such as "SHA-256:" is not one of them. */
function findBrokenHashes(text: string): string[] {
  const unlabelled = text.replace(/sha2?[ -]?\d+/gi, 'label').replace(/["'=(),.;*]/g, ' _ ');
  return findHexRuns(unlabelled).map((words) => words.join(''));
}

/** A page or a message may run the lines of a list together. */
const unflatten = (line: string) =>
  /^[0-9a-f]{64} /i.test(line) ? line.split(/(?<=\.\w{1,8}) (?=[0-9a-f]{64} )/i) : line.split(/ (?=SHA256 \()/);

/** Throws if the text holds no SHA-256. */
export function readChecksums(pasted: string): ChecksumLine[] {
  if (pasted.length > TEXT_LIMITS.pastedLength) throw new Problem('text-too-long');
  const text = tidy(pasted);
  const found: ChecksumLine[] = [];
  let hasOtherAlgorithm = false;

  for (const line of text.split(/[\r\n\u0085\u2028\u2029]+/).flatMap(unflatten)) {
    const words = line.match(HEX_WORD) ?? [];
    const hashes = OTHER_ALGORITHM.test(line) ? [] : words.filter((word) => word.length === SHA256_DIGITS);
    hasOtherAlgorithm ||= words.some((word) => [SHA256_DIGITS, ...OTHER_DIGITS].includes(word.length));
    // After a leading hash comes a name, whatever it looks like.
    const isHashFirst = hashes[0] !== undefined && line.trimStart().startsWith(hashes[0]);
    const context = line.replace(HEX_WORD, ' ');
    for (const hash of isHashFirst ? hashes.slice(0, 1) : hashes) found.push({ sha256: hash.toLowerCase(), context });
  }
  if (found.length > 0) return found;

  const broken = OTHER_ALGORITHM.test(text) ? [] : findBrokenHashes(text);
  const whole = new Set(text.toLowerCase().match(HEX_WORD));
  const joined = broken.filter((hash) => hash.length === SHA256_DIGITS && !whole.has(hash));
  if (joined.length > 0) return joined.map((sha256) => ({ sha256, context: '' }));
  hasOtherAlgorithm ||= broken.some((hash) => OTHER_DIGITS.includes(hash.length));
  throw new Problem(hasOtherAlgorithm ? 'other-algorithm' : 'not-a-fingerprint');
}
