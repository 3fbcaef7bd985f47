import { bundledCatalog } from '../../src/core/catalog/bundledCatalog';
import { specifiedKaliOf } from '../../src/core/catalog/releases';
import { type ByteSource, requireInside } from '../../src/core/image/byteSource';
import { examineImage } from '../../src/core/image/examine';
import { toInspection } from '../../src/core/image/inspection';

export const KALI = specifiedKaliOf(bundledCatalog);

/** `size` may exceed the bytes, for an image that goes on in zeros. */
export function sourceOf(bytes: Uint8Array, size = bytes.length): ByteSource {
  return {
    size,
    async read(offset, length) {
      requireInside(size, offset, length);
      const stored = bytes.subarray(offset, offset + length);
      return stored.length === length ? stored : Buffer.concat([stored], length);
    },
  };
}

export async function inspectBytes(
  bytes: Uint8Array,
  identity: { fileName?: string; sha256?: string; size?: number } = {},
) {
  return toInspection(await examineImage(sourceOf(bytes, identity.size)), { fileName: 'image.iso', ...identity }, KALI);
}
