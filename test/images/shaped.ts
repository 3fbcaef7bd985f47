import { mkdtempSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { masterKali, writeKaliFiles } from './kali';
import { buildLoader } from './loaders';
import { noise } from './tools';
import { captureWim, masterBridge, writeSetupFiles, writeSystemFiles } from './windows';

function build(output: string, fill: (scratch: string, tree: string) => void): string {
  const scratch = mkdtempSync(`${output}-`);
  try {
    fill(scratch, join(scratch, 'tree'));
    return output;
  } finally {
    rmSync(scratch, { recursive: true });
  }
}

/** About a thousand files, a loader that really starts, and a three-edition WIM of about `wimBytes`. */
export const buildWindowsShaped = (
  output: string,
  wimBytes: number,
  wimOptions = ['--compress=LZX:1'],
  fileCounts?: number[],
) =>
  build(output, (scratch, tree) => {
    writeSetupFiles(tree, { fileCount: 1000, loader: buildLoader(scratch, '/sources/boot.wim') });
    writeSystemFiles(join(scratch, 'system'), wimBytes, fileCounts);
    captureWim(join(scratch, 'system'), join(tree, 'sources/install.wim'), wimOptions);
    masterBridge(tree, output);
  });

export const buildKaliShaped = (output: string, poolBytes: number, packages = 3000) =>
  build(output, (scratch, tree) => {
    writeKaliFiles(tree, {
      packages,
      packageBytes: poolBytes / packages,
      content: noise,
      loader: buildLoader(scratch, '/.disk/info'),
    });
    masterKali(tree, output);
  });
