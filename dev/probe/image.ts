import { createHash } from 'node:crypto';
import { bundledCatalog } from '../../src/core/catalog/bundledCatalog';
import { specifiedKaliOf } from '../../src/core/catalog/releases';
import { sliceExtents } from '../../src/core/image/byteSource';
import { examineImage } from '../../src/core/image/examine';
import { toInspection } from '../../src/core/image/inspection';
import { readOpticalTree } from '../../src/core/image/opticalTree';
import { valueOf } from '../../src/core/io/failures';
import { hashImage } from '../../src/core/io/imageDigest';
import { locateImage, sourceOfImage } from '../../src/core/io/imageFile';
import { MIB } from '../../src/core/limits';
import { nameOf } from '../../src/core/paths';
import { Problem } from '../../src/core/problem';
import { createNodeImageIo, placeAt } from '../../test/standins/nodeImageIo';

const io = createNodeImageIo();

export async function inspect(path: string) {
  const image = await locateImage(io, placeAt(path));
  const facts = await examineImage(sourceOfImage(io, image));
  const kali = specifiedKaliOf(bundledCatalog);
  const fileName = nameOf(path);
  const byName = toInspection(facts, { fileName }, kali);
  const mayBeRenamedKali = byName.obstacle?.code === 'other-kali-image' && image.sizeBytes === kali.sizeBytes;
  return mayBeRenamedKali ? toInspection(facts, { fileName, sha256: await hashImage(io, image) }, kali) : byName;
}

export async function list(path: string) {
  const image = await locateImage(io, placeAt(path));
  const tree = await readOpticalTree(sourceOfImage(io, image)).catch(async (error: unknown) => {
    // The inspection knows the deeper cause, such as a file that is cut short.
    const { obstacle } = await examineImage(sourceOfImage(io, image));
    throw obstacle ? Problem.from(obstacle) : error;
  });

  const files = [];
  for (const file of tree.entries.filter((entry) => entry.kind === 'file')) {
    const digest = createHash('sha256');
    for (let start = 0; start < file.sizeBytes; start += MIB) {
      for (const extent of sliceExtents(file.extents, start, MIB)) {
        digest.update(valueOf(await io.read({ image: image.place, ...extent })));
      }
    }
    files.push({ path: file.path, bytes: file.sizeBytes, sha256: digest.digest('hex') });
  }
  return files;
}
