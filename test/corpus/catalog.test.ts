import { expect, test } from 'vitest';
import { bundledCatalog } from '../../src/core/catalog/bundledCatalog';
import { findEntry } from '../../src/core/catalog/sourceEntry';
import { outsideJson } from './outside';

test.each(outsideJson('catalog/facts.json'))('$id has the recorded addresses and fingerprints', (facts) => {
  const { officialPageUrl, directUrl, currentListUrl, alternateUrls, image, list } = findEntry(
    bundledCatalog,
    facts.id,
  );
  expect([officialPageUrl, directUrl ?? null, currentListUrl ?? null]).toEqual([
    facts.officialPageUrl,
    facts.directUrl,
    facts.currentListUrl,
  ]);
  expect(facts.alternateUrls).toEqual(expect.arrayContaining(alternateUrls));
  expect(image?.sha256 ?? null).toBe(facts.checksumFormat === 'none' ? null : facts.sha256);
  expect([undefined, facts.checksumUrl]).toContain(list?.url);
  expect([undefined, facts.signatureUrl]).toContain(list?.signature.url);
  expect([undefined, facts.keyFingerprint]).toContain(list?.signature.keyFingerprint);
});
