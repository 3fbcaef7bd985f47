/** Amounts, in the digits of the device's locale. Hashes, names, versions and links never pass through here. */
import { getLocales } from 'expo-localization';

const locale = getLocales()[0].languageTag;
const whole = new Intl.NumberFormat(locale, { maximumFractionDigits: 0 });
const tenths = new Intl.NumberFormat(locale, { maximumFractionDigits: 1 });

export const number = (value: number) => whole.format(value);

export const percent = (fraction: number) => `${number(Math.floor(fraction * 100))}٪`;

/** In thousands, as phones and the labels of drives count. */
export function size(bytes: number): string {
  const units = ['بايت', 'كيلوبايت', 'ميغابايت', 'غيغابايت', 'تيرابايت'];
  const power = Math.max(
    0,
    units.findLastIndex((_, index) => bytes >= 0.99995 * 1000 ** index),
  );
  return `${tenths.format(bytes / 1000 ** power)}\u00a0${units[power]}`;
}

/** Two sizes that differ must not read the same. */
export function distinctSizes(first = 0, second = 0): [string, string] {
  const format = size(first) === size(second) ? (bytes: number) => `${number(bytes)}\u00a0بايت` : size;
  return [format(first), format(second)];
}

interface NounForms {
  one: string;
  two: string;
  /** After 3 to 10, after 11 to 99, and after any other number. */
  few: string;
  many: string;
  other: string;
}

/** Arabic number agreement by CLDR's rules. Hermes has no `Intl.PluralRules`. */
const counting = (forms: NounForms) => (count: number) => {
  if (count === 1) return forms.one;
  if (count === 2) return forms.two;
  const lastTwo = count % 100;
  return `${number(count)}\u00a0${lastTwo >= 11 ? forms.many : lastTwo >= 3 ? forms.few : forms.other}`;
};

export const files = counting({ one: 'ملف واحد', two: 'ملفان', few: 'ملفات', many: 'ملفًا', other: 'ملف' });
const seconds = counting({ one: 'ثانية واحدة', two: 'ثانيتان', few: 'ثوانٍ', many: 'ثانية', other: 'ثانية' });
const minutes = counting({ one: 'دقيقة واحدة', two: 'دقيقتان', few: 'دقائق', many: 'دقيقة', other: 'دقيقة' });
const hours = counting({ one: 'ساعة', two: 'ساعتان', few: 'ساعات', many: 'ساعة', other: 'ساعة' });

export function duration(totalSeconds: number): string {
  if (totalSeconds <= 59) return seconds(Math.max(1, Math.ceil(totalSeconds)));
  const totalMinutes = Math.round(totalSeconds / 60);
  const [wholeHours, restMinutes] = [Math.floor(totalMinutes / 60), totalMinutes % 60];
  return [wholeHours > 0 && hours(wholeHours), restMinutes > 0 && minutes(restMinutes)].filter(Boolean).join(' و');
}
