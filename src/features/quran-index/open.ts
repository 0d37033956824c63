import { router } from 'expo-router';

import { openPage, openVerse } from '@/features/quran/links';
import { partRange, type Division } from '@/lib/quran';

import type { Target } from './jump';

/** A part that starts in the middle of a page opens with its first verse marked, and recitation starts there. */
export function openPart(division: Division, number: number): void {
  const { from } = partRange(division, number);
  if (partRange('page', from.page).from === from) openPage(from.page);
  else openVerse(from);
}

export function openTarget(target: Target): void {
  if (target.kind === 'search')
    router.push({ pathname: '/search', params: { q: target.text, scope: 'quran' } });
  else if ('verse' in target) openVerse(target.verse);
  else openPart(target.kind, target.number);
}
