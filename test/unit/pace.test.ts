import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { sortPaced } from '../../src/core/pace';

test('the paced sort is a stable sort', async () => {
  const property = fc.asyncProperty(fc.array(fc.nat(500), { maxLength: 9000, size: 'max' }), async (keys) => {
    const items = keys.map((key, index) => ({ key, index }));
    expect(await sortPaced(items, (item) => item.key)).toEqual(items.toSorted((a, b) => a.key - b.key));
  });
  await fc.assert(property, { seed: 1, numRuns: 10 });
});
