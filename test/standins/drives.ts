import { existsSync, mkdirSync, renameSync } from 'node:fs';
import { basename, join, sep } from 'node:path';
import type { FolderFacts, ImageIo } from '../../src/core/ports/imageIo';
import { pathOf } from './nodeImageIo';

const STICK = { isRemovable: true, clusterBytes: 16_384, totalBytes: 32e9 };

const VOLUMES: Record<string, Partial<FolderFacts>> = {
  'USB-FAT32': { ...STICK, fileSystem: 'vfat' },
  'USB-exFAT': { ...STICK, fileSystem: 'exfat' },
  'USB-unknown': { ...STICK, fileSystem: 'fuse' },
};

/** USB drives that are really folders of this computer. */
export class StandInDrives {
  readonly paths: string[];
  private isPlugged: boolean;

  constructor(private readonly folder: string) {
    this.isPlugged = !existsSync(`${folder}-unplugged`);
    this.setPlugged(true);
    this.paths = Object.keys(VOLUMES).map((name) => join(folder, name));
    for (const path of this.paths) mkdirSync(path, { recursive: true });
  }

  setPlugged(isPlugged: boolean): void {
    const away = `${this.folder}-unplugged`;
    if (isPlugged !== this.isPlugged) renameSync(isPlugged ? away : this.folder, isPlugged ? this.folder : away);
    this.isPlugged = isPlugged;
  }

  /** `io`, but reporting these folders as drives. */
  mountOn(io: ImageIo): ImageIo {
    return {
      ...io,
      folderFacts: async (folder) => {
        const real = await io.folderFacts(folder);
        const root = this.paths.find((path) => (pathOf(folder) + sep).startsWith(path + sep));
        if (real.failure || root === undefined) return real;
        const freeBytes = Math.min(real.value.freeBytes ?? Infinity, STICK.totalBytes);
        return {
          value: { ...real.value, ...VOLUMES[basename(root)], freeBytes, isVolumeRoot: pathOf(folder) === root },
        };
      },
    };
  }
}
