import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { dependencies } from '../package.json';
import { PLATFORMS, readBundle } from './phoneBundles';

/** Native libraries that those packages build into the app. */
const NATIVE = { Hermes: 'MIT', MMKV: 'BSD-3-Clause', OpenSSL: 'Apache-2.0' };

function describe(folder: string) {
  const { name, license } = JSON.parse(readFileSync(join(folder, 'package.json'), 'utf8')) as {
    name: string;
    license: string;
  };
  const files = readdirSync(folder)
    .filter((file) => /^licen[cs]e/i.test(file))
    .sort();
  return {
    name,
    licence: license,
    text: files.map((file) => readFileSync(join(folder, file), 'utf8').trim()).join('\n\n'),
  };
}

/** Every package in the exported bundles or linked natively. Texts that several share are held once. */
export function findShippedLicences() {
  const bundled = PLATFORMS.flatMap((platform) => readBundle(platform).sources).flatMap(
    (source) => /node_modules\/(.*node_modules\/)?(@[^/]+\/)?[^/]+/.exec(source)?.[0] ?? [],
  );
  const folders = new Set([...bundled, ...Object.keys(dependencies).map((name) => `node_modules/${name}`)]);
  const found = [
    ...[...folders]
      .filter((folder) => existsSync(join(folder, 'package.json')))
      .sort()
      .map(describe),
    ...Object.entries(NATIVE).map(([name, licence]) => ({ name, licence, text: '' })),
  ];
  const byName = [...new Map(found.map((each) => [each.name, each])).values()].sort((a, b) =>
    a.name.localeCompare(b.name, 'en'),
  );
  const texts = [...new Set(byName.map((each) => each.text))].filter(Boolean);
  return { packages: byName.map((each) => ({ ...each, text: texts.indexOf(each.text) })), texts };
}
