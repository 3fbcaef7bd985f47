import { Directory, File, Paths } from 'expo-file-system';
import type { AppStorage, StoredFile } from '../core/ports';

function describe(folder: Directory): StoredFile {
  const file = folder.list().find((entry) => entry instanceof File);
  return { id: folder.name, fileName: file?.name, sizeBytes: file?.size ?? 0 };
}

export function appStorageAt(rootUri: string): AppStorage {
  const root = new Directory(rootUri);
  const later = <Value>(work: () => Value) => Promise.resolve().then(work);
  return {
    // Encoded here, so a "%3a" or a "#" in a name stays part of the name.
    placeOf: (id, fileName) => ({ uri: `${rootUri.replace(/\/$/, '')}/${id}/${encodeURIComponent(fileName)}` }),
    list: () =>
      later(() =>
        root
          .list()
          .filter((entry) => entry instanceof Directory)
          .map(describe),
      ),
    freeBytes: () => later(() => Paths.availableDiskSpace),
    remove: (id) =>
      later(() => {
        const folder = new Directory(root, id);
        if (folder.exists) folder.delete();
      }),
  };
}
