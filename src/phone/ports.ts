import { createMMKV } from 'react-native-mmkv';
import { imageFetcher, imageIo, storageUri } from '../../modules/image-io';
import { bundledCatalog } from '../core/catalog/bundledCatalog';
import type { Ports } from '../core/ports';
import { appStorageAt } from './appStorage';
import { device } from './device';
import { loadOpenPgp } from './openPgp';

export function createPhonePorts(): Ports {
  // Beside the images, so it stays out of backups with them. MMKV's own folder on iOS is backed up.
  const mmkv = createMMKV({
    id: 'state',
    path: decodeURIComponent(new URL('../state', `${storageUri.replace(/\/$/, '')}/`).pathname),
  });
  return {
    io: imageIo,
    fetcher: imageFetcher,
    storage: appStorageAt(storageUri),
    keyValues: { get: (key) => mmkv.getString(key), set: (key, value) => mmkv.set(key, value) },
    device,
    catalog: bundledCatalog,
    loadOpenPgp,
  };
}
