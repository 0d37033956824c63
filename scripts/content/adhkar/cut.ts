/** Where to cut. The words only locate a place, whatever its vowels; what is shown is always the source's. */
export interface Cut {
  /** The piece starts with the first occurrence of these words. */
  from?: string;
  /** It ends just before the next occurrence of these. */
  before?: string;
}

function locate(text: string, words: string): number {
  const pattern = [...words].map((sign) =>
    sign === ' ' ? '\\s+' : `\\u{${sign.charCodeAt(0).toString(16)}}`,
  );
  const index = text.search(new RegExp(pattern.join('[\\p{M}\\u0640]*'), 'u'));
  if (index < 0) throw new Error(`Adhkar corrections: "${words}" is not in "${text}"`);
  return index;
}

export function cut(text: string, { from, before }: Cut): string {
  const rest = text.slice(from === undefined ? 0 : locate(text, from));
  return before === undefined ? rest : rest.slice(0, locate(rest, before));
}
