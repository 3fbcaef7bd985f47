import { IMAGE_LIMITS, MIB } from '../../src/core/limits';
import { fixtureBytes } from '../fixtures';
import { range } from '../images/tools';
import { buildIso, continuation, folder, linkTo, record, ROOT_BLOCK } from './isoBuilder';

const chain = (depth: number, childrenAt: (block: number) => Buffer[]) =>
  buildIso(
    Object.fromEntries(
      range(depth + 1).map((level) => [ROOT_BLOCK + level, level < depth ? childrenAt(ROOT_BLOCK + level + 1) : []]),
    ),
  );

function wimClaiming(resourceAt: number, length: number) {
  const bytes = fixtureBytes('windows-arm64-upper-case');
  bytes.writeUInt32LE(length, bytes.indexOf('MSWIM') + resourceAt);
  bytes.writeUInt32LE(4000 * MIB, bytes.indexOf(Buffer.from('Install.WIM', 'utf16le').swap16()) - 23);
  return bytes;
}

function loopingContinuation() {
  const loop = continuation(30, 28);
  const bytes = buildIso({ [ROOT_BLOCK]: [record('A', { systemUse: loop })] }, { hasRockRidge: true });
  loop.copy(bytes, 30 * 2048);
  return bytes;
}

const tooComplex = (subject: string) => ({ code: 'image-too-complex', subject });

/** Each with how to make it, and the refusal that it must get. */
export const HOSTILE_IMAGES: Record<string, [() => Buffer, object]> = {
  'too many entries': [
    () =>
      buildIso(
        { [ROOT_BLOCK]: range(IMAGE_LIMITS.entries + 1).map((index) => record(`F${index}`)) },
        { sectors: 5000 },
      ),
    tooComplex('entries'),
  ],
  'overlapping folders that unfold into millions of files': [
    () =>
      buildIso(
        {
          [ROOT_BLOCK]: range(50).map((index) => folder(`D${index}`, 30 + index)),
          ...Object.fromEntries(range(2000).map((index) => [30 + index, range(50).map((file) => record(`F${file}`))])),
        },
        { sectors: 4000, claimedFolderBytes: 2000 * 2048 },
      ),
    tooComplex('entries'),
  ],
  'folders that share their children, 2^40 times over': [
    () => chain(40, (block) => [folder('A', block), folder('B', block)]),
    { code: 'image-malformed' },
  ],
  'a folder that contains itself': [
    () => buildIso({ [ROOT_BLOCK]: [folder('A', ROOT_BLOCK)] }),
    { code: 'image-malformed' },
  ],
  'folders too deep': [() => chain(IMAGE_LIMITS.depth + 1, (block) => [folder('A', block)]), tooComplex('depth')],
  'a path too long': [() => chain(6, (block) => [folder('A'.repeat(200), block)]), tooComplex('pathLength')],
  'a directory that claims 4 GiB': [
    () => buildIso({ [ROOT_BLOCK]: [] }, { claimedFolderBytes: 2 ** 32 - 1 }),
    tooComplex('directoryBytes'),
  ],
  'a continuation area that loops': [loopingContinuation, tooComplex('continuationAreas')],
  'too many link hops': [
    () =>
      buildIso(
        {
          [ROOT_BLOCK]: range(IMAGE_LIMITS.linkHops + 1).map((index) =>
            record(`L${index}`, { systemUse: linkTo(`L${index + 1}`) }),
          ),
        },
        { hasRockRidge: true },
      ),
    tooComplex('linkHops'),
  ],
  'a WIM table that claims 2 GB': [() => wimClaiming(48, 2e9), tooComplex('wimBlobs')],
  'WIM XML that claims 2 GB': [() => wimClaiming(72, 2e9), tooComplex('wimXmlBytes')],
};
