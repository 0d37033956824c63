import { VERSE_COUNT, verseById } from '../../src/lib/quran';

/** A bookmark with a full note on every verse, the last verse newest. */
export function everyVerseBookmarked() {
  return Object.fromEntries(
    Array.from({ length: VERSE_COUNT }, (_, index) => [
      verseById(index + 1).key,
      { color: 'green', note: 'ملاحظة هنا'.repeat(20), createdAt: index },
    ]),
  );
}
