/** Arabic-Indic and Persian digits become 0 to 9. Both runs of code points start at a multiple of 16. */
export function toLatinDigits(text: string): string {
  return text.replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16));
}

export function toArabicDigits(value: number | string): string {
  return String(value).replace(/\d/g, (digit) => String.fromCharCode(0x660 + Number(digit)));
}

/** Drops the invisible marks that pasted and right-to-left text carries, and outer spaces. */
export function cleanTyped(text: string): string {
  return toLatinDigits(text.replace(/\p{Cf}/gu, '')).trim();
}

/** A whole number as people type it ("٣٣", " 33 ", "10,000"), or null if it is none or out of range. */
export function parseWholeNumber(text: string, min: number, max: number): number | null {
  const typed = cleanTyped(text);
  if (!/^(\d+|\d{1,3}([,٬\s]\d{3})+)$/.test(typed)) return null;
  const value = Number(typed.replace(/\D/g, ''));
  return value >= min && value <= max ? value : null;
}
