import { followsBasmala, verseByKey, versesIn, type VerseRange } from '../../../src/lib/quran';
import { verseMarker } from '../../../src/lib/verse-cells';
import { readEnglishSurahs, readUthmaniVerses } from '../quran/packages';

export interface Passage extends VerseRange {
  arabic: string;
  english: string;
}

/** Gives "2:285-286" from the verse table's sources, with verse numbers and any basmala that precedes it. */
export function createPassageReader(): (reference: string) => Passage {
  const uthmani = readUthmaniVerses();
  const english = readEnglishSurahs().flatMap(({ verses }) => verses);
  return (reference) => {
    const [start = '', last] = reference.split('-');
    const from = verseByKey(start);
    const to = last ? verseByKey(`${from.surah}:${last}`) : from;
    const verses = versesIn({ from, to });
    const text = verses.map(({ id, ayah }) => `${uthmani[id - 1]?.text}\u00A0${verseMarker(ayah)}`);
    const meaning = verses.map(
      ({ id, ayah }) => `${from === to ? '' : `(${ayah}) `}${english[id - 1]?.translation}`,
    );
    const basmala = followsBasmala(from) ? `${uthmani[0]?.text}\n` : '';
    return { from, to, arabic: basmala + text.join(' '), english: meaning.join(' ') };
  };
}
