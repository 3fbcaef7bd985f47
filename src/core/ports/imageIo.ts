/**
 * The native calls that move an image's bytes. Kotlin, Swift and the Node stand-in implement exactly this, and
 * test/contract holds them to it. They report raw facts and decide nothing. What is unknown is left out, never null.
 */

/** A file or folder as the platform names it. */
export interface Place {
  uri: string;
  /** Lasting access, where the platform needs more than the URI for it. */
  bookmark?: string;
}

export interface IoFailure {
  side: 'image' | 'destination';
  operation: 'open' | 'read' | 'list' | 'create' | 'write' | 'flush' | 'remove';
  /** An errno's name, or `EOF` (the image ended early), or `ERENAMED` (a provider changed a name). */
  errno: string;
  /** Inside the destination. */
  path?: string;
}

export type Outcome<Value> = { value: Value; failure?: undefined } | { failure: IoFailure };

interface Done {
  failure?: IoFailure;
}

interface FileFacts {
  sizeBytes: number;
  modifiedMs: number;
  canSeek: boolean;
}

export interface FolderFacts {
  /** The same for the same folder of the same volume, also after it is plugged in again. */
  identity: string;
  name: string;
  isReadOnly: boolean;
  /** As the system names it: `vfat`, `msdos`, `exfat`, `fuse`, `apfs`… */
  fileSystem?: string;
  /** Darwin's `f_fssubtype`. */
  fileSystemSubtype?: number;
  isRemovable?: boolean;
  isVolumeRoot?: boolean;
  freeBytes?: number;
  totalBytes?: number;
  clusterBytes?: number;
}

export interface FolderEntry {
  name: string;
  isFolder: boolean;
  sizeBytes: number;
}

/** One read of at most 8 MiB, and what to do with it. */
export interface Step {
  from: 'image' | 'literals';
  offset: number;
  length: number;
  /** Whether all of it goes into the digest. */
  hash: boolean;
  /** Parts of it, each the next bytes of a file. Files come one after another, each ending with a last slice. */
  slices: { file: number; start: number; length: number; isLast: boolean }[];
}

export interface Pass {
  taskId: string;
  image: Place;
  steps: Step[];
  /** Names a running SHA-256, which starts at its first use and can span calls. */
  digestId?: string;
}

export interface Batch extends Pass {
  folder: Place;
  /** Made if missing, parents first. */
  folders: string[];
  files: string[];
}

export interface TaskProgress {
  taskId: string;
  bytes: number;
  file: number;
}

interface CopyResult extends Done {
  /** Counted from the batch's first file, also after a failure. */
  filesBegun: number;
  filesFlushed: number;
}

export interface Comparison extends Done {
  /** Files whose content or length differs, or that cannot be read; those found so far, after a failure. */
  differing: number[];
  bypassedCache: boolean;
}

export interface ImageIo {
  /** Turns the passing access that a picker gave into one that outlasts the app's run. */
  keep(place: Place): Promise<Outcome<Place>>;
  release(place: Place): Promise<void>;
  fileFacts(file: Place): Promise<Outcome<FileFacts>>;
  /** Exactly `length` bytes. */
  read(request: { image: Place; offset: number; length: number }): Promise<Outcome<Uint8Array>>;
  /** Copies a file that cannot seek to a new file in the app's storage. */
  spool(request: { taskId: string; image: Place; target: Place }): Promise<Done>;
  hash(pass: Pass): Promise<Done>;
  /** Ends a digest and gives it in lower-case hex. */
  finishDigest(digestId: string): Promise<string>;
  /** Creates each file exclusively, and flushes every file that it completes. */
  copy(batch: Batch, literals: Uint8Array): Promise<CopyResult>;
  /** Reads each file back, past the cache where the system allows, and compares it with its steps. */
  compare(batch: Batch, literals: Uint8Array): Promise<Comparison>;
  folderFacts(folder: Place): Promise<Outcome<FolderFacts>>;
  /** The entries of each path. */
  list(request: { folder: Place; paths: string[] }): Promise<Outcome<FolderEntry[][]>>;
  /** Files and empty folders, in order. One that is already gone is no failure. */
  remove(request: { folder: Place; paths: string[] }): Promise<Done>;
  /** Ends a task with `ECANCELED`, also one that has yet to start. */
  cancel(taskId: string): Promise<void>;
  addListener(event: 'onProgress', listener: (progress: TaskProgress) => void): { remove(): void };
}
