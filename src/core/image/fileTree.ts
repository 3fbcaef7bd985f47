import { joinPath, parentOf } from '../paths';
import type { Extent } from './byteSource';
import { requireWithinLimit, tallyAgainst } from './limit';

export interface FileEntry {
  kind: 'file';
  path: string;
  sizeBytes: number;
  extents: Extent[];
}

interface LinkEntry {
  kind: 'link';
  path: string;
  target: string;
}

/** `special` is a device, a pipe or a socket. */
export type Entry = FileEntry | LinkEntry | { kind: 'folder' | 'special'; path: string };

const ROOT: Entry = { kind: 'folder', path: '' };

/** The content of an image, whichever file system it came from. */
export class FileTree {
  /** A folder comes before what it holds. */
  readonly entries: Entry[] = [];
  largestFileBytes = 0;
  private readonly byPath = new Map([['', ROOT]]);
  private readonly byLowerCasePath = new Map<string, Entry>();
  private readonly linkEnds = new Map<LinkEntry, Entry | undefined>();
  private readonly countLinkStep = tallyAgainst('records');

  add(entry: Entry): void {
    this.entries.push(entry);
    this.byPath.set(entry.path, entry);
    this.byLowerCasePath.set(entry.path.toLowerCase(), entry);
    if (entry.kind === 'file') this.largestFileBytes = Math.max(this.largestFileBytes, entry.sizeBytes);
  }

  /** Finds a file as firmware and Setup would on FAT32: in any letter case, and with a link standing for its file. */
  findFile(lowerCasePath: string): FileEntry | undefined {
    const entry = this.byLowerCasePath.get(lowerCasePath);
    return entry && this.asFile(entry);
  }

  /** A file itself, or the content that a link leads to under the link's path. */
  asFile(entry: Entry): FileEntry | undefined {
    if (entry.kind !== 'link') return entry.kind === 'file' ? entry : undefined;
    const end = this.follow(entry, []);
    return end?.kind === 'file' ? { ...end, path: entry.path } : undefined;
  }

  /** Undefined for a link that dangles, leaves the image or comes back to itself. */
  private follow(link: LinkEntry, trail: readonly LinkEntry[]): Entry | undefined {
    if (trail.includes(link)) return undefined;
    requireWithinLimit('linkHops', trail.length + 1);
    if (!this.linkEnds.has(link)) this.linkEnds.set(link, this.walkTarget(link, [...trail, link]));
    return this.linkEnds.get(link);
  }

  private walkTarget(link: LinkEntry, trail: readonly LinkEntry[]): Entry | undefined {
    let at = link.target.startsWith('/') ? undefined : this.byPath.get(parentOf(link.path));
    for (const name of link.target.split('/')) {
      this.countLinkStep();
      if (at?.kind !== 'folder' || (name === '..' && at === ROOT)) return undefined;
      if (name === '' || name === '.') continue;
      at = this.byPath.get(name === '..' ? parentOf(at.path) : joinPath(at.path, name));
      if (at?.kind === 'link') at = this.follow(at, trail);
    }
    return at;
  }
}
