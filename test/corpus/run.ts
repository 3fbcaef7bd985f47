/** `npm run test:corpus -- FOLDER` */
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';

const given = process.argv[2];
const folder = given && [given, join(given, '..')].find((each) => existsSync(join(each, 'corpus/manifest.json')));
if (!folder) {
  console.error('Give the folder that holds corpus/, catalog/ and fingerprints/: npm run test:corpus -- FOLDER');
  process.exit(2);
}

const env = { ...process.env, CORPUS_FOLDER: resolve(folder) };
process.exit(spawnSync('vitest', ['run', '--project', 'corpus'], { env, stdio: 'inherit' }).status ?? 1);
