export interface Paragraph {
  /** Its offset in the whole text. */
  start: number;
  text: string;
}

const LONG = 500;

/**
 * A text's paragraphs. Ibn Kathir has none, in entries of up to 36,000 characters, so a long one is cut after a
 * full stop, or failing that at a space.
 */
export function paragraphsOf(text: string): Paragraph[] {
  const paragraph = new RegExp(
    `.{1,${LONG}}$|.{${LONG},${LONG * 3}}?(?:[.؟?!](?= )|$)|.{1,${LONG * 2}}(?= )|.+`,
    'gm',
  );
  return [...text.matchAll(paragraph)].flatMap(({ 0: found, index }) => {
    const trimmed = found.trimStart();
    return trimmed === '' ? [] : { start: index + found.length - trimmed.length, text: trimmed };
  });
}
