import { withLatinDigits, withoutInvisibles } from '../text';
import type { SourceEntry } from './sourceEntry';

/** One spelling for all the ways in which people type a name. Decomposing takes the hamza off أ إ آ ؤ ئ. */
function fold(text: string): string {
  return withLatinDigits(withoutInvisibles(text.normalize('NFKD')))
    .toLowerCase()
    .replace(/[\p{M}ـ]/gu, '')
    .replaceAll('ٱ', 'ا')
    .replaceAll('ة', 'ه')
    .replace(/[ىی]/g, 'ي')
    .replaceAll('ک', 'ك');
}

/** Letters and numbers apart, so "win11" is two words. */
const wordsOf = (text: string) => fold(text).match(/\p{L}+|\d+/gu) ?? [];

export function searchEntries(entries: readonly SourceEntry[], query: string): SourceEntry[] {
  const words = wordsOf(query);
  return entries.filter((entry) => {
    // Run together, so "linuxmint" and "open suse" are found too.
    const names = [entry.name, entry.vendor, ...entry.arabicNames].map((name) => wordsOf(name).join(''));
    return words.every(
      (word) => names.some((name) => name.includes(word)) || wordsOf(entry.version ?? '').some((part) => part === word),
    );
  });
}
