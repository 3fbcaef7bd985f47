/** Direction marks, joiners, soft hyphens and byte order marks, which ride along unseen in pasted text. */
export const withoutInvisibles = (text: string) => text.replace(/\p{Cf}/gu, '');

/** Arabic-Indic and Persian digits as 0 to 9. Both ranges start at a multiple of 16. */
export const withLatinDigits = (text: string) =>
  text.replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16));

/** Browsers and file managers mark a second copy as "a (1).iso", "a(1).iso", "a 2.iso", "a-2.iso" or "a.iso (1)". */
export function possibleOriginalNames(fileName: string): string[] {
  const unmarked = fileName.replace(/( ?\(\d+\)|[ -]\d{1,2})(?=\.\w+$)| ?\(\d+\)$|\.\d{1,2}$/, '');
  return unmarked === fileName ? [fileName] : [fileName, unmarked];
}
