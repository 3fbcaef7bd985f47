/** Writes ISO 9660 by hand, for the images that no mastering tool would make. */
const SECTOR = 2048;
export const ROOT_BLOCK = 20;

function bothEndian(value: number) {
  const bytes = Buffer.alloc(8);
  bytes.writeUInt32LE(value, 0);
  bytes.writeUInt32BE(value, 4);
  return bytes;
}

const susp = (tag: string, ...data: Buffer[]) =>
  Buffer.concat([Buffer.from(tag), Buffer.of(4 + Buffer.concat(data).length, 1), ...data]);

export const continuation = (block: number, length: number) =>
  susp('CE', bothEndian(block), bothEndian(0), bothEndian(length));
export const linkTo = (name: string) => susp('SL', Buffer.of(0, 0, name.length), Buffer.from(name));

export function record(name: string, { block = 0, size = 0, flags = 0, systemUse = Buffer.alloc(0) } = {}) {
  const bytes = Buffer.alloc(33 + (name.length | 1) + systemUse.length);
  bytes[0] = bytes.length;
  bytes.writeUInt32LE(block, 2);
  bytes.writeUInt32LE(size, 10);
  bytes[25] = flags;
  bytes[32] = name.length;
  bytes.write(name, 33, 'latin1');
  systemUse.copy(bytes, 33 + (name.length | 1));
  return bytes;
}

export const folder = (name: string, block: number) => record(name, { block, flags: 2 });

/** `folders` maps each folder's block to its records. The root is at `ROOT_BLOCK`. */
export function buildIso(
  folders: Record<number, Buffer[]>,
  { sectors = 200, hasRockRidge = false, claimedFolderBytes = 0 } = {},
) {
  const image = Buffer.alloc(sectors * SECTOR);
  image.write('\x01CD001\x01', 16 * SECTOR, 'latin1');
  image.write('\xffCD001\x01', 17 * SECTOR, 'latin1');
  image.writeUInt32LE(sectors, 16 * SECTOR + 80);
  image.writeUInt16LE(SECTOR, 16 * SECTOR + 128);
  folder('\0', ROOT_BLOCK).copy(image, 16 * SECTOR + 156);

  const systemUse = hasRockRidge
    ? Buffer.concat([susp('SP', Buffer.of(0xbe, 0xef, 0)), susp('PX', bothEndian(0o40555))])
    : undefined;
  for (const [key, records] of Object.entries(folders)) {
    const block = Number(key);
    let at = block * SECTOR;
    for (const each of [record('\0', { block, flags: 2, systemUse }), ...records]) {
      if ((at % SECTOR) + each.length > SECTOR) at += SECTOR - (at % SECTOR);
      at += each.copy(image, at);
    }
    image.writeUInt32LE(claimedFolderBytes || at - block * SECTOR, block * SECTOR + 10);
  }
  return image;
}
