import { expect, test, vi } from 'vitest';
import { PROBLEM_CODES } from '../../src/core/problem';
import { ltr } from '../../src/ui/arabic/bidi';
import { distinctSizes, duration, files, size } from '../../src/ui/arabic/numbers';
import { describeProblem } from '../../src/ui/arabic/problems';

vi.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'ar-EG' }] }));

const plain = (texts) => texts.map((text) => text.replaceAll('\u00a0', ' '));

test('nouns agree with their numbers', () => {
  expect(plain([1, 2, 3, 10, 11, 99, 100, 102, 103, 1011].map(files))).toEqual([
    'ملف واحد',
    'ملفان',
    '٣ ملفات',
    '١٠ ملفات',
    '١١ ملفًا',
    '٩٩ ملفًا',
    '١٠٠ ملف',
    '١٠٢ ملف',
    '١٠٣ ملفات',
    '١٬٠١١ ملفًا',
  ]);
  expect(plain([0, 5, 59.5, 120, 3599, 3900].map(duration))).toEqual([
    'ثانية واحدة',
    '٥ ثوانٍ',
    'دقيقة واحدة',
    'دقيقتان',
    'ساعة',
    'ساعة و٥ دقائق',
  ]);
});

test('sizes read as phones give them, and two that differ never read alike', () => {
  expect(plain([0, 999_999, 4.7e9].map(size))).toEqual(['٠ بايت', '١ ميغابايت', '٤٫٧ غيغابايت']);
  expect(plain(distinctSizes(5e9, 5e9 + 1))).toEqual(['٥٬٠٠٠٬٠٠٠٬٠٠٠ بايت', '٥٬٠٠٠٬٠٠٠٬٠٠١ بايت']);
});

test('a name keeps its digits and cannot reorder the sentence around it', () => {
  expect(ltr('24.04\u2069\u202e-live\n (1).iso')).toBe('\u206624.04-live (1).iso\u2069');
});

test.each(PROBLEM_CODES)('%s is put into Arabic, even with no details', (code) => {
  const { title, body } = describeProblem({ code });
  for (const text of [title, body]) expect(text).toMatch(/\p{Script=Arabic}/u);
  expect(title + body).not.toMatch(new RegExp(`undefined|NaN|${code}`));
});
