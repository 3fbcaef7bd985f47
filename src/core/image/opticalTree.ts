import { Problem } from '../problem';
import type { ByteSource } from './byteSource';
import type { FileTree } from './fileTree';
import { readIsoTree } from './iso9660/isoTree';
import { readVolumeDescriptors } from './iso9660/volumeDescriptors';
import { readUdfTree } from './udf/udfTree';
import { readUdfVolume } from './udf/udfVolume';

/** The richest tree of an ISO. UDF comes first: the ISO 9660 side of Microsoft's images holds only a README. */
export async function readOpticalTree(source: ByteSource): Promise<FileTree> {
  const { primary, joliet, hasUdf } = await readVolumeDescriptors(source);
  if (!primary) throw new Problem(hasUdf ? 'udf-unsupported' : 'not-an-image');
  return hasUdf ? readUdfTree(source, await readUdfVolume(source)) : readIsoTree(source, primary, joliet);
}
