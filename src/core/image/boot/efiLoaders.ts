import { ignoring } from '../../problem';
import type { FileTree } from '../fileTree';
import type { FatVolume } from './fatVolume';

export const ARCHITECTURES = ['x64', 'x86', 'arm64', 'arm', 'riscv64', 'loongarch64'] as const;
export type Architecture = (typeof ARCHITECTURES)[number];

/** The file in `EFI/BOOT` that firmware starts from removable media (UEFI §3.5.1.1). */
const LOADER_NAMES: Record<Architecture, string> = {
  x64: 'bootx64.efi',
  x86: 'bootia32.efi',
  arm64: 'bootaa64.efi',
  arm: 'bootarm.efi',
  riscv64: 'bootriscv64.efi',
  loongarch64: 'bootloongarch64.efi',
};

export function loadersInTree(tree: FileTree): Architecture[] {
  return ARCHITECTURES.filter((architecture) => tree.findFile(`efi/boot/${LOADER_NAMES[architecture]}`)?.sizeBytes);
}

/** A damaged volume has no loaders: firmware could not read it either. */
export async function loadersInVolumes(volumes: readonly FatVolume[]): Promise<Architecture[]> {
  const names = new Set<string>();
  for (const volume of volumes) {
    const entries = await volume.list(['efi', 'boot']).catch(ignoring('image-malformed'));
    for (const entry of entries ?? [])
      if (entry.kind === 'file' && entry.sizeBytes > 0) names.add(entry.name.toLowerCase());
  }
  return ARCHITECTURES.filter((architecture) => names.has(LOADER_NAMES[architecture]));
}
