/**
 * Keeps a name, link or label in its own order inside Arabic text (UAX #9). Its own direction marks and line ends
 * are dropped, so it cannot rearrange the sentence around it. For display only: never store or copy the result.
 */
export const ltr = (text = '') => `\u2066${text.replace(/[\p{Cc}\u200e\u200f\u2028-\u202e\u2066-\u2069]/gu, '')}\u2069`;

export const listOf = (names: readonly string[]) => names.map((name) => ltr(name)).join('، ');
