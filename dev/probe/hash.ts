import { hashImage } from '../../src/core/io/imageDigest';
import { locateImage } from '../../src/core/io/imageFile';
import { createNodeImageIo, placeAt } from '../../test/standins/nodeImageIo';

export async function hash(path: string, io = createNodeImageIo()) {
  return { sha256: await hashImage(io, await locateImage(io, placeAt(path))) };
}
