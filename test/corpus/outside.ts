import { readFileSync } from 'node:fs';
import { join } from 'node:path';

export const outsidePath = (...parts) => join(process.env.CORPUS_FOLDER, ...parts);

export const outsideJson = (path) => JSON.parse(readFileSync(outsidePath(path), 'utf8'));
