import { loadVerses, type VerseText } from '@/features/quran/verse-text';
import { verseById, type VerseRange } from '@/lib/quran';
import type { Language } from '@/locales';
import { query } from '@/platform/database';

export interface Story {
  id: number;
  /** The prophet's name. */
  name: Record<Language, string>;
  passages: VerseRange[];
}

export interface Passage {
  range: VerseRange;
  verses: VerseText[];
}

export function storyHref(id: number): string {
  return `/stories/read?id=${id}`;
}

export async function loadStories(): Promise<Story[]> {
  const [prophets, passages] = await Promise.all([
    query<{ id: number; ar: string; en: string }>(
      'quran',
      'SELECT id, name_ar AS ar, name_en AS en FROM story ORDER BY id',
    ),
    query<{ story: number; first: number; last: number }>(
      'quran',
      'SELECT story, first_verse AS first, last_verse AS last FROM story_passage ORDER BY story, position',
    ),
  ]);
  return prophets.map(({ id, ...name }) => ({
    id,
    name,
    passages: passages
      .filter(({ story }) => story === id)
      .map(({ first, last }) => ({ from: verseById(first), to: verseById(last) })),
  }));
}

/** An unknown id is left out. */
export async function loadStoriesByIds(ids: number[]): Promise<Story[]> {
  return (await loadStories()).filter(({ id }) => ids.includes(id));
}

export async function loadStoryText(id: number): Promise<{ story: Story; passages: Passage[] } | null> {
  const [story] = await loadStoriesByIds([id]);
  if (!story) return null;
  const passages = await Promise.all(
    story.passages.map(async (range) => ({ range, verses: await loadVerses(range) })),
  );
  return { story, passages };
}
