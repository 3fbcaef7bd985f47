import { expect, test } from 'vitest';
import { resultOfPasting } from '../support/pasting';
import { outsideJson } from './outside';

test.each(outsideJson('fingerprints/cases.json'))('$name', (sample) => {
  expect(resultOfPasting(sample.pasted, sample.imageFileName, sample.computedSha256)).toBe(sample.expect);
});
