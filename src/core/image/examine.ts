import { ignoring, isProblem, Problem, type ProblemCode, reasonOf } from '../problem';
import { ARCHITECTURES, loadersInTree, loadersInVolumes } from './boot/efiLoaders';
import { findEfiBootImages } from './boot/elTorito';
import { openFatVolume, openFatVolumesAt } from './boot/fatVolume';
import { readPartitions } from './boot/partitions';
import type { ByteSource, Extent } from './byteSource';
import type { ImageFacts } from './imageFacts';
import { isoLabel, readVolumeDescriptors, type VolumeDescriptors } from './iso9660/volumeDescriptors';
import { readOpticalTree } from './opticalTree';
import { hasOtherFileSystem, readHead, sniffNonImage } from './sniff';
import { isKaliRelease, readRelease } from './systems/debian';
import { describeWindows } from './systems/windows';
import { readUdfVolume } from './udf/udfVolume';

/** These are about the file's place, not its content: another try may succeed, so they are no result. */
const READ_FAILURES: ProblemCode[] = ['file-unavailable', 'image-changed', 'image-read-failed'];

function requireWhole(source: ByteSource, claimed: readonly Extent[]): void {
  const expectedBytes = claimed.reduce((end, { offset, length }) => Math.max(end, offset + length), 0);
  if (expectedBytes > source.size) throw new Problem('image-truncated', { expectedBytes, actualBytes: source.size });
}

async function readOpticalLabel(source: ByteSource, descriptors: VolumeDescriptors): Promise<string | null> {
  const udf = descriptors.hasUdf
    ? await readUdfVolume(source).catch(ignoring('image-malformed', 'feature-unsupported'))
    : undefined;
  return [udf?.label, isoLabel(descriptors)].find(Boolean) ?? null;
}

async function examineOptical(source: ByteSource, descriptors: VolumeDescriptors, facts: ImageFacts): Promise<void> {
  const { primary, joliet, hasUdf, bootCatalogSector } = descriptors;
  facts.format = 'iso';
  facts.fileSystem = hasUdf ? 'udf' : joliet ? 'joliet' : 'iso9660';
  facts.volumeLabel = await readOpticalLabel(source, descriptors);
  if (!primary) throw new Problem('udf-unsupported');

  const partitions = (await readPartitions(source).catch(ignoring('image-malformed'))) ?? [];
  // A hybrid's first partition may count padding that a disc drops; one appended after the volume holds data.
  const appended = partitions.filter(({ offset }) => offset >= primary.sizeBytes);
  requireWhole(source, [{ offset: 0, length: primary.sizeBytes }, ...appended]);

  const bootImages = bootCatalogSector === undefined ? [] : await findEfiBootImages(source, bootCatalogSector);
  facts.efiLoaders = await loadersInVolumes(await openFatVolumesAt(source, [...bootImages, ...partitions]));

  const tree = await readOpticalTree(source);
  facts.largestFileBytes = tree.largestFileBytes;
  facts.copiedEfiLoaders = loadersInTree(tree);
  const loaders = [...facts.efiLoaders, ...facts.copiedEfiLoaders];
  facts.efiLoaders = ARCHITECTURES.filter((architecture) => loaders.includes(architecture));
  facts.release = await readRelease(source, tree);
  facts.windows = await describeWindows(source, tree);
  facts.osFamily = facts.windows ? 'windows' : isKaliRelease(facts.release) ? 'kali' : 'other';
}

async function examineDisk(source: ByteSource, facts: ImageFacts): Promise<void> {
  const head = await readHead(source);
  const nonImage = sniffNonImage(head);
  if (nonImage) throw Problem.from(nonImage);

  const fat = await openFatVolume(source);
  const volumes = fat ? [{ offset: 0, length: fat.sizeBytes }] : await readPartitions(source);
  if (!volumes && !hasOtherFileSystem(head)) throw new Problem('not-an-image');
  facts.format = 'img';
  const fatVolumes = await openFatVolumesAt(source, volumes ?? []);
  facts.fileSystem = fatVolumes.length > 0 ? 'fat' : 'unknown';
  const root = await fat?.list([]).catch(ignoring('image-malformed'));
  facts.volumeLabel = root?.find((entry) => entry.kind === 'label')?.name ?? null;
  requireWhole(source, volumes ?? []);
  facts.efiLoaders = await loadersInVolumes(fatVolumes);
  facts.obstacle = { code: 'raw-disk-image' };
}

/** Reads what a file is from its content. Whatever was learned before an obstacle is kept beside it. */
export async function examineImage(source: ByteSource): Promise<ImageFacts> {
  const facts: ImageFacts = {
    format: 'unknown',
    fileSystem: 'unknown',
    osFamily: 'other',
    volumeLabel: null,
    largestFileBytes: 0,
    efiLoaders: [],
    copiedEfiLoaders: [],
  };
  try {
    const descriptors = await readVolumeDescriptors(source);
    const isOptical = descriptors.primary !== undefined || descriptors.hasUdf;
    await (isOptical ? examineOptical(source, descriptors, facts) : examineDisk(source, facts));
  } catch (error) {
    if (!(error instanceof Problem) || isProblem(error, ...READ_FAILURES)) throw error;
    facts.obstacle = reasonOf(error);
  }
  return facts;
}
