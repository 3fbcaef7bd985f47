import { expect, test } from 'vitest';
import { GIB, IMAGE_LIMITS } from '../../../src/core/limits';
import { readEverything } from '../../fuzz/targets';
import { range } from '../../images/tools';
import { HOSTILE_IMAGES } from '../../support/hostileImages';
import { buildIso, record, ROOT_BLOCK } from '../../support/isoBuilder';
import { sourceOf } from '../../support/sources';

test.each(Object.entries(HOSTILE_IMAGES))('refuses %s', async (_, [build, refusal]) => {
  expect(await readEverything(sourceOf(build(), 8 * GIB))).toEqual(refusal);
});

test('reads an image at the limit of entries', async () => {
  const records = range(IMAGE_LIMITS.entries).map((index) => record(`F${index}`));
  expect(await readEverything(sourceOf(buildIso({ [ROOT_BLOCK]: records }, { sectors: 5000 })))).toBeUndefined();
});
