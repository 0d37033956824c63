import type { PlayStatus } from '@/features/player/now-playing';
import type { Locale } from '@/locales';

import type { Stream } from './state';

/** "4:05" or "1:04:05" */
export function clockTime(t: Locale, seconds: number): string {
  return t.n(new Date(seconds * 1000).toISOString().replace(/^.+T(?:00:)?0?(.+)\..+$/, '$1'));
}

export function streamTitle(t: Locale, { title }: Stream): string {
  return t.n(title[t.language]);
}

export function streamSource(t: Locale, { source }: Stream): string {
  return source?.[t.language] ?? t.media.live;
}

export function statusLabel(t: Locale, { live }: Stream, status: PlayStatus): string {
  if (status === 'failed') return live ? t.media.stationUnavailable : t.media.lectureUnavailable;
  return status === 'buffering' ? t.player.buffering : t.media[status];
}
