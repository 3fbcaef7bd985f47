import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import type { ImageFetcher } from '../../src/core/ports/imageFetcher';
import type { ImageIo } from '../../src/core/ports/imageIo';
import { NodeFetcher } from '../standins/nodeFetcher';
import { createNodeImageIo } from '../standins/nodeImageIo';

export interface ImplementationOptions {
  storageFolder: string;
  statusFile: string;
  certificateFile?: string;
  maxReadBytes?: number;
}

/** One of the three: the Node stand-in, the Kotlin core or the Swift core. */
export interface Implementation {
  io: ImageIo;
  fetcher: ImageFetcher;
  pid: number;
  /** Ends it as the system would, with no chance to tidy up. */
  kill: () => Promise<void>;
}

export function startNode({ certificateFile, ...options }: ImplementationOptions): Implementation {
  const fetcher = new NodeFetcher({
    ...options,
    loopbackCertificate: certificateFile && readFileSync(certificateFile, 'utf8'),
  });
  return {
    io: createNodeImageIo(options),
    fetcher,
    pid: process.pid,
    async kill() {
      const lastSaved = existsSync(options.statusFile) && readFileSync(options.statusFile);
      await fetcher.pause();
      if (lastSaved) writeFileSync(options.statusFile, lastSaved);
    },
  };
}
