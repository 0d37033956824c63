/** A verse's words as timings count them. A sign that stands between spaces goes with the word beside it. */
export function wordsOf(text: string): string[] {
  return text.match(/(?:^[^ء-ي ]+ )?[^ ]*[ء-ي][^ ]*(?: [^ء-ي ]+(?![^ ]))*/g) ?? [];
}
