/** A number, or text with numbers in it, in this language's digits. */
export function n(value: number | string): string {
  return String(value);
}

export function count(value: number, one: string, other = `${one}s`): string {
  return `${value} ${value === 1 ? one : other}`;
}
