import { toArabicDigits } from '@/lib/digits';

export function n(value: number | string): string {
  return toArabicDigits(value).replace(/(?<=[٠-٩])\.(?=[٠-٩])/g, '٫');
}

interface NounForms {
  /** These two stand without a numeral. */
  one: string;
  two: string;
  /** After 3 to 10. */
  few: string;
  /** After 11 to 99, where it differs from `other`. */
  many?: string;
  other: string;
}

export function count(value: number, forms: NounForms): string {
  if (value === 1) return forms.one;
  if (value === 2) return forms.two;
  const rest = value % 100;
  const noun = rest >= 11 ? (forms.many ?? forms.other) : rest >= 3 ? forms.few : forms.other;
  return `${n(value)} ${noun}`;
}
