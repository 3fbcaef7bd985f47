import {
  errorCodes,
  isErrorWithCode,
  pick,
  pickDirectory,
  releaseSecureAccess,
  saveDocuments,
  types,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import type { Device } from '../core/ports';
import type { Place } from '../core/ports/imageIo';

import { Problem } from '../core/problem';

/** On Android the picker would also ask to write to an image. The app's own module asks only to read it. */
const wantsBookmark = () => Platform.OS === 'ios';

function undefinedIfCancelled(error: unknown): undefined {
  if (!isErrorWithCode(error) || error.code !== errorCodes.OPERATION_CANCELED) throw error;
}

async function toPlace({ uri, bookmark }: Place): Promise<Place> {
  // From here on, each native call opens and closes its own access through the bookmark.
  if (bookmark) await releaseSecureAccess([uri]);
  return { uri, bookmark };
}

export const pickers: Pick<Device, 'pickImage' | 'pickFolder' | 'saveCopy'> = {
  async saveCopy({ uri }, fileName) {
    // Without `copy`, iOS would move the kept image away.
    const options = { sourceUris: [uri], fileName, mimeType: 'application/octet-stream', copy: true };
    const [saved] = (await saveDocuments(options).catch(undefinedIfCancelled)) ?? [];
    if (saved?.error) throw new Problem('write-failed', { path: fileName });
    return saved !== undefined;
  },

  async pickImage() {
    // Providers give .iso and .img all sorts of types, so any file may be picked and its content is judged.
    const options = { mode: 'open' as const, type: [types.allFiles], requestLongTermAccess: wantsBookmark() };
    const [file] = (await pick(options).catch(undefinedIfCancelled)) ?? [];
    return file && { place: await toPlace(file), fileName: file.name ?? '' };
  },

  async pickFolder() {
    const folder = await pickDirectory({ requestLongTermAccess: wantsBookmark() }).catch(undefinedIfCancelled);
    return folder && toPlace(folder);
  },
};
