import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { judgeFingerprint } from '../../../src/core/fingerprint/verdict';
import { TEXT_LIMITS } from '../../../src/core/limits';
import { sha256Of } from '../../server/sampleVendor';
import { resultOfPasting } from '../../support/pasting';

const [OURS, OTHER, THIRD] = ['ours', 'other', 'third'].map(sha256Of);
const inArabicDigits = (text) => text.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit]);

test.each([
  ['match', `\ufeff\u200f ${OURS.toUpperCase()}\u200e\r\n`],
  ['match', inArabicDigits(OURS)],
  ['match', `SHA-256: ${OURS.match(/../g).join(':')}`],
  ['match', `${OURS.slice(0, 40)}\n${OURS.slice(40)}  my.iso`],
  ['match', `MD5 (my.iso) = ${OTHER.slice(32)}\nSHA256 (my.iso) = ${OURS}`],
  ['match', `${OTHER}  my.iso.torrent\r${OURS} *./images/MY.ISO\r`],
  ['match', `Arabic 64-bit\t${OTHER}\nEnglish 64-bit\t${OURS}`],
  ['match', `"name","sha256"\n"a.iso","${OTHER}"\n"my.iso","${OURS}"`],
  ['match', `${OTHER}  a.iso\n${OURS}  its-first-name.iso`],
  ['match', `${OTHER}  a.iso ${OURS}  my.iso ${THIRD}  b.iso`],
  ['mismatch', `${OTHER}  any-name.iso`],
  ['mismatch', `${OURS}  a.iso\n${OTHER}  my.iso`],
  ['mismatch', `${OTHER} ${OURS}`],
  ['file-not-listed', `${OTHER}  tiny-my.iso\n${THIRD}  my.iso.sig`],
  ['other-algorithm', `${OURS}${OTHER}  my.iso`],
  ['other-algorithm', `SHA3-256 (my.iso) = ${OURS}`],
  ['not-a-fingerprint', OURS.slice(1)],
  ['not-a-fingerprint', `${OURS}0`],
  ['text-too-long', ' '.repeat(TEXT_LIMITS.pastedLength) + OURS],
])('%s: %j', (expected, text) => {
  expect(resultOfPasting(text, 'my.iso', OURS)).toBe(expected);
});

test("a browser's second copy is judged by the line of its first name", () => {
  expect(resultOfPasting(`${OTHER}  my.iso\n${THIRD}  b.iso`, 'my (1).iso', OURS)).toBe('mismatch');
});

test('one line that starts with a hash is judged by that hash, whatever follows', () => {
  const property = fc.property(fc.constantFrom(OURS, OTHER), fc.string(), (hash, rest) => {
    expect(resultOfPasting(` ${hash} ${rest}`, 'my.iso', OURS)).toBe(hash === OURS ? 'match' : 'mismatch');
  });
  fc.assert(property, { seed: 1 });
});

const says = (hash, trust) => ({ candidates: [hash], isListed: true, trust });
const BAD = { trust: 'bad', candidates: [], isListed: false };

test.each([
  [{ sha256: OURS }, { result: 'not-compared' }],
  [{ vendor: says(OURS, 'signed') }, { result: 'awaiting-hash', accepted: [OURS] }],
  [
    { vendor: says(OURS, 'signed'), pasted: says(OTHER) },
    { result: 'awaiting-hash', accepted: [] },
  ],
  [
    { sha256: OURS, vendor: says(OURS, 'signed'), pasted: says(OURS) },
    { result: 'match', source: 'signed' },
  ],
  [
    { sha256: OURS, vendor: says(OTHER, 'signed'), pasted: says(OURS) },
    { result: 'mismatch', publishedSha256: OTHER },
  ],
  [{ sha256: OURS, vendor: BAD }, { result: 'bad-signature' }],
  [
    { sha256: OURS, vendor: BAD, pasted: says(OURS) },
    { result: 'match', source: 'pasted' },
  ],
])('weighs its sources: case %#', (evidence, expected) => {
  expect(judgeFingerprint(evidence)).toMatchObject(expected);
});
