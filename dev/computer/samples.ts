import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { bundledCatalog } from '../../src/core/catalog/bundledCatalog';
import { specifiedKaliOf } from '../../src/core/catalog/releases';
import { fixtureBytes, writeFixture } from '../../test/fixtures';
import type { FixtureServer } from '../../test/server/fixtureServer';
import { publishRelease } from '../../test/server/sampleVendor';

export const SAMPLES = {
  windows: 'Windows.iso',
  'windows-large-wim': 'Windows-large-WIM.iso',
  kali: specifiedKaliOf(bundledCatalog).imageName,
  linux: 'debian-13.8.0-amd64-netinst.iso',
  'udf-only': 'UDF-only.iso',
};

export function writeSamples(folder: string): void {
  for (const [name, fileName] of Object.entries(SAMPLES)) {
    if (!existsSync(join(folder, fileName))) writeFixture(name as keyof typeof SAMPLES, folder, fileName);
  }
}

export function serveSampleLinks(server: FixtureServer): Record<string, string> {
  const body = fixtureBytes('windows');
  return {
    'A Windows image': server.serve('/Windows.iso', { body }),
    'The same, slowly': server.serve('/slow/Windows.iso', { body, bytesPerSecond: 30_000 }),
    'A connection that drops': server.serve('/cut/Windows.iso', { body, cutAt: body.length / 2 }),
    'No length': server.serve('/no-length/Windows.iso', { body, hidesLength: true }),
    'A web page': server.serve('/page', { body: '<html></html>', headers: { 'content-type': 'text/html' } }),
    'A redirect to http': server.serve('/insecure.iso', { redirectTo: 'http://localhost/Windows.iso' }),
    'Status 404': server.serve('/404.iso', { status: 404 }),
    'Status 500': server.serve('/500.iso', { status: 500 }),
  };
}

/** The library, with every entry that has a link and a signed list served from this computer. */
export function publishSampleLibrary(server: FixtureServer) {
  const [kali, linux] = [fixtureBytes('kali'), fixtureBytes('linux')];
  return Promise.all(
    bundledCatalog.entries.map(async (entry) =>
      entry.directUrl && entry.list && 'keyUrl' in entry.list.signature && !entry.image?.isAlias
        ? publishRelease(server, entry, {
            body: entry.extractProfile === 'kali' ? kali : linux,
            bytesPerSecond: 400_000,
          })
        : entry,
    ),
  );
}
