import { resolve } from 'node:path';
import { runExpo } from '../../../dev/expo';

export const SITE_FOLDER = resolve('dev/.build');

/** The dev entry, built once as it would be for release. */
export default async function buildSite(): Promise<void> {
  await runExpo(['export', '--platform', 'web', '--output-dir', SITE_FOLDER], { cwd: 'dev' });
}
