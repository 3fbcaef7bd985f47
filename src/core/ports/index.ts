/** All that the app needs from its surroundings. An entry point builds these and hands them in. */
import type { SourceCatalog } from '../catalog/sourceEntry';
import type { LoadOpenPgp } from '../fingerprint/signature';
import type { ImageFetcher } from './imageFetcher';
import type { ImageIo, Place } from './imageIo';

export interface StoredFile {
  id: string;
  /** Absent where the folder is empty. */
  fileName?: string;
  sizeBytes: number;
}

/** The app's own images, one in each folder: `<id>/<fileName>`. */
export interface AppStorage {
  /** Never saved: the app's folder moves between installs. */
  placeOf(id: string, fileName: string): Place;
  list(): Promise<StoredFile[]>;
  remove(id: string): Promise<void>;
  freeBytes(): Promise<number>;
}

export interface KeyValueStore {
  get(key: string): string | undefined;
  set(key: string, value: string): void;
}

export interface Device {
  /** Undefined if the user backs out. */
  pickImage(): Promise<{ place: Place; fileName: string } | undefined>;
  pickFolder(): Promise<Place | undefined>;
  share(file: Place): Promise<void>;
  /** Lets the user put a copy in Files. False if they back out. */
  saveCopy(file: Place, fileName: string): Promise<boolean>;
  openPage(url: string): Promise<void>;
  readClipboard(): Promise<string>;
  writeClipboard(text: string): Promise<void>;
  setKeepAwake(isOn: boolean): Promise<void>;
  /** Asks, where the system requires it, to show a download's progress outside the app. */
  askToNotify(): Promise<void>;
  /** Each tells the present state at once or soon, then every change. */
  watchOnScreen(listener: (isOnScreen: boolean) => void): void;
  watchOnline(listener: (isOnline: boolean) => void): void;
}

export interface Ports {
  io: ImageIo;
  fetcher: ImageFetcher;
  storage: AppStorage;
  keyValues: KeyValueStore;
  device: Device;
  catalog: SourceCatalog;
  loadOpenPgp: LoadOpenPgp;
}
