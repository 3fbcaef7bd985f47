import { readdirSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { runExpo } from '../dev/expo';

export const PLATFORMS = ['ios', 'android'] as const;
const FOLDER = resolve('.build/bundles');

export const exportPhoneBundles = () =>
  runExpo(['export', '-p', 'ios', '-p', 'android', '--source-maps', '--output-dir', FOLDER]);

/** An exported bundle's Hermes bytecode, and the files that went into it. */
export function readBundle(platform: (typeof PLATFORMS)[number]) {
  const folder = join(FOLDER, '_expo/static/js', platform);
  const bytecode = join(folder, readdirSync(folder).find((name) => name.endsWith('.hbc')) ?? '');
  const { sources } = JSON.parse(readFileSync(`${bytecode}.map`, 'utf8')) as { sources: string[] };
  return { bytecode, sources };
}
