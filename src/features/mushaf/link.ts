import type { Drill } from '@/features/recitation/drill';
import { readDrillLink } from '@/features/recitation/drill-link';
import { cleanTyped, parseWholeNumber } from '@/lib/digits';
import { PAGE_COUNT, parseVerse, SURAHS, type Verse } from '@/lib/quran';
import type { Locale } from '@/locales';

export type LinkParams = Record<string, string | string[] | undefined>;

export type Destination =
  | { kind: 'position' }
  | { kind: 'page'; page: number }
  | { kind: 'verse'; verse: Verse }
  | { kind: 'drill'; drill: Drill };

export type ReaderLink = Destination | { kind: 'bad'; explain: (t: Locale) => string };

function explainVerse(t: Locale, text: string): string {
  const number = /^(\d+)\s*:\s*\d+$/.exec(cleanTyped(text))?.[1];
  if (number === undefined) return t.mushaf.link.notAVerse;
  const surah = SURAHS[Number(number) - 1];
  return surah
    ? t.mushaf.link.noSuchVerse(surah.name[t.language], t.quran.verses(surah.verseCount))
    : t.mushaf.link.noSuchSurah(SURAHS.length);
}

/** Reads the parameters of /mushaf. Of a repeated parameter the last counts, and a verse wins over a page. */
export function readLink(params: LinkParams): ReaderLink {
  const [verseText, pageText] = [params.verse, params.page].map((given) => [given].flat().at(-1));
  const verse = verseText === undefined ? undefined : parseVerse(verseText);
  if (verse === null) return { kind: 'bad', explain: (t) => explainVerse(t, verseText ?? '') };

  const drillLink = readDrillLink(params);
  if (drillLink?.error) return { kind: 'bad', explain: drillLink.error };
  if (drillLink) return { kind: 'drill', drill: drillLink.drill };
  if (verse) return { kind: 'verse', verse };
  if (pageText === undefined) return { kind: 'position' };
  const page = parseWholeNumber(pageText, 1, PAGE_COUNT);
  return page
    ? { kind: 'page', page }
    : { kind: 'bad', explain: (t) => t.mushaf.link.noSuchPage(PAGE_COUNT) };
}
