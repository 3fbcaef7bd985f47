import { expect, test } from 'vitest';
import { fuzz } from '../fuzz/targets';

test('mutated inputs end in a result or a coded reason, and reach both', async () => {
  expect(Object.keys(await fuzz(0, 4000))).toEqual(
    expect.arrayContaining(['read', 'image-malformed', 'image-too-complex', 'not-a-fingerprint', 'link-invalid']),
  );
});
