/** Each target makes one input from a seed and runs a reader on it. It throws unless that ends in a result or a code. */
import { readFileSync } from 'node:fs';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import { fileNameOf } from '../../src/core/download/fileName';
import { parseLink } from '../../src/core/download/link';
import { planExtraction } from '../../src/core/extraction/plan';
import { findPublished } from '../../src/core/fingerprint/published';
import { judgeFingerprint } from '../../src/core/fingerprint/verdict';
import type { ByteSource } from '../../src/core/image/byteSource';
import { cachedSource } from '../../src/core/image/cachedSource';
import { examineImage } from '../../src/core/image/examine';
import { toInspection } from '../../src/core/image/inspection';
import { GIB, IMAGE_LIMITS } from '../../src/core/limits';
import { Problem, type Reason, reasonOf } from '../../src/core/problem';
import { SavedState } from '../../src/stores/savedState';
import { fixtureBytes } from '../fixtures';
import type { FixtureName } from '../fixtures/recipes';
import { KALI, sourceOf } from '../support/sources';

export function randomFrom(seed: number) {
  const generator = xoroshiro128plus(seed);
  // Neighbouring seeds start alike.
  for (let skipped = 0; skipped < 8; skipped++) generator.next();
  const below = (limit: number) => uniformInt(generator, 0, limit - 1);
  return { below, pick: <Item>(items: readonly Item[]) => items[below(items.length)] as Item };
}

type Random = ReturnType<typeof randomFrom>;
type Target = (random: Random) => Promise<string> | string;

/** Small enough that the fixtures' WIMs have to be split. */
const TINY = { maxFileBytes: 12_000, partBytes: 9000 };
const EDGE_WORDS = [0, 1, 2, 0xff, 0x800, 0xffff, 0x7fff_ffff, 0x4000_0800, 0xc000_0800, 0xffff_ffff];

function codeOf(error: unknown): Reason {
  if (error instanceof Problem) return reasonOf(error);
  throw error;
}

/** Inspects and plans. Returns why it could not, if so. */
export async function readEverything(source: ByteSource, through = cachedSource): Promise<Reason | undefined> {
  const { obstacle } = await examineImage(through(source));
  return obstacle ?? planExtraction(through(source), TINY).then(() => undefined, codeOf);
}

/** The bytes in use among those that the readers ask for, grouped by read. */
async function findStructures(bytes: Buffer): Promise<number[][]> {
  const structures: number[][] = [];
  const clean = sourceOf(bytes);
  const read = (offset: number, length: number) => {
    const used = Array.from({ length }, (_, index) => offset + index).filter((at) =>
      bytes.subarray(Math.max(0, at - 3), at + 4).some(Boolean),
    );
    if (used.length > 0) structures.push(used);
    return clean.read(offset, length);
  };
  await readEverything({ size: bytes.length, read }, (source) => source);
  return structures;
}

async function imageTarget(name: FixtureName): Promise<Target> {
  const bytes = fixtureBytes(name);
  const structures = await findStructures(bytes);
  return async ({ below, pick }) => {
    const undo: [number, number][] = [];
    for (let count = 1 + below(4); count > 0; count--) {
      const at = Math.min(pick(pick(structures)), bytes.length - 4);
      undo.unshift([bytes.readUInt32LE(at), at]);
      if (below(3) === 0) bytes.writeUInt32LE(below(2) ? pick(EDGE_WORDS) : below(600), at);
      else bytes.writeUInt8(below(2) ? below(256) : bytes.readUInt8(at) ^ (1 << below(8)), at);
    }
    // In a large file, a claimed size is not already refused for lying past the end.
    const source = sourceOf(bytes, below(2) ? bytes.length : 9 * GIB);
    const read = (offset: number, length: number) => {
      if (length > IMAGE_LIMITS.directoryBytes) throw new Error(`A read of ${length} bytes`);
      return source.read(offset, length);
    };
    const reason = await readEverything({ size: source.size, read }).finally(() =>
      undo.forEach((word) => bytes.writeUInt32LE(...word)),
    );
    return reason?.code ?? 'read';
  };
}

const FRAGMENTS = [
  '',
  '\n',
  '\r\n',
  ' ',
  '"',
  '\\',
  '/',
  '..',
  '%',
  '%00',
  '\u200f',
  '\ud800',
  '٣',
  'null',
  '-1',
  '1e999',
  '[]',
  '{}',
  ',',
  ':',
  '(',
  '*',
  'a'.repeat(64),
];

function textTarget(samples: string[], read: (text: string) => unknown): Target {
  return ({ below, pick }) => {
    let text = pick(samples);
    for (let count = 1 + below(4); count > 0; count--) {
      const at = below(text.length + 1);
      text =
        text.slice(0, at) +
        (below(4) ? pick(FRAGMENTS) : text.slice(below(text.length + 1)).slice(0, 80)) +
        text.slice(at + below(4));
    }
    try {
      read(text);
      return 'read';
    } catch (error) {
      return codeOf(error).code;
    }
  };
}

function readSavedState(text: string): void {
  const record = new SavedState({ get: () => text, set: () => undefined }).get('kept');
  if (record) judgeFingerprint(record);
  if (record?.facts) toInspection(record.facts, record, KALI);
}

function readName(disposition: string): void {
  const name = fileNameOf(
    { status: 200, url: 'https://localhost/', headers: { 'content-disposition': disposition } },
    'https://localhost/',
  );
  if (/^\.|%2F|%5C|%00|^$/.test(encodeURIComponent(name))) throw new Error(`An unsafe name: ${name}`);
}

const IMAGES: FixtureName[] = [
  ...([
    'windows',
    'windows-arm64-upper-case',
    'kali',
    'linux',
    'links',
    'common-plain',
    'common-udf',
    'udf-names',
  ] as const),
  ...(['rock-ridge-deep-and-long', 'fat12-volume', 'mbr-fat16', 'gpt-fat32'] as const),
];

async function loadTargets(): Promise<[name: string, target: Target][]> {
  const hash = '0123456789abcdef'.repeat(4);
  const saved = Object.values(JSON.parse(readFileSync('test/fixtures/saved-state-v1.json', 'utf8')) as object);
  return [
    ...(await Promise.all(IMAGES.map(async (name): Promise<[string, Target]> => [name, await imageTarget(name)]))),
    [
      'checksum lists',
      textTarget([`${hash} *a.iso\n${hash}  b.iso\n`, `# a.iso\nSHA256 (a.iso) = ${hash}`], (text) =>
        findPublished(text, 'a.iso'),
      ),
    ],
    ['links', textTarget(['https://localhost:8443/a%20b.iso?P1=1800000000#x'], parseLink)],
    ['file names', textTarget([`attachment; filename="a.iso"`, `attachment; filename*=UTF-8''%D8%B5.iso`], readName)],
    [
      'saved state',
      textTarget(
        saved.map((value) => JSON.stringify(value)),
        readSavedState,
      ),
    ],
  ];
}

/** Runs seeds from `first` up, each on one target in turn, and counts how they ended. */
export async function fuzz(first: number, count: number): Promise<Record<string, number>> {
  const targets = await loadTargets();
  const endings: Record<string, number> = {};
  for (let seed = first; seed < first + count; seed++) {
    const [name, target] = targets[seed % targets.length] as [string, Target];
    try {
      const ending = await target(randomFrom(seed));
      endings[ending] = (endings[ending] ?? 0) + 1;
    } catch (cause) {
      throw new Error(`Seed ${seed} breaks ${name}. Repeat it with: npm run fuzz -- 1 ${seed}`, { cause });
    }
  }
  return endings;
}
