import { router } from 'expo-router';

import type { Verse } from '@/lib/quran';

export function verseHref(verse: Verse): string {
  return `/mushaf?verse=${verse.key}`;
}

export function openVerse(verse: Verse): void {
  router.push(verseHref(verse));
}

export function openPage(page: number): void {
  router.push(`/mushaf?page=${page}`);
}
