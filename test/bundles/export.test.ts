import { statSync } from 'node:fs';
import { beforeAll, expect, test } from 'vitest';
import { exportPhoneBundles, PLATFORMS, readBundle } from '../../scripts/phoneBundles';
import { findShippedLicences } from '../../scripts/shippedLicences';
import licences from '../../src/screens/settings/licences.json';

beforeAll(exportPhoneBundles);

test.each(PLATFORMS)('the %s bundle holds the real adapters, and nothing of the dev entry or the tests', (platform) => {
  const { sources, bytecode } = readBundle(platform);
  console.log(`${platform}: ${statSync(bytecode).size} bytes of Hermes bytecode`);
  const own = sources.filter((source) => !source.includes('node_modules') && /\.(tsx?|json)$/.test(source));
  expect(own).toEqual(expect.arrayContaining(['/index.tsx', '/src/phone/ports.ts', '/modules/image-io/index.ts']));
  expect(own.filter((source) => !/^\/(src|modules)\/|^\/index\.tsx$/.test(source))).toEqual([]);
  expect(sources.filter((source) => source.includes('/openpgp/'))).toEqual([
    '/node_modules/openpgp/dist/openpgp.min.mjs',
  ]);
});

test('About lists the licences of what ships (npm run licences)', () => {
  expect(licences).toEqual(findShippedLicences());
});
