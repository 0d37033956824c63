import { placeLabel, type ClockFormat } from '@/features/prayer-times/labels';
import type { Place } from '@/features/prayer-times/store';
import type { Locale } from '@/locales';
import type { Channel, Notice } from '@/platform/notifications/types';

import type { Message } from './messages';
import { idOf, type Planned } from './plan';
import type { Routine } from './store';

const ROUTINE_HREFS: Record<Routine, string> = {
  morning: '/adhkar/morning',
  evening: '/adhkar/evening',
  friday: '/mushaf?verse=18:1',
};

export const CHANNELS: Record<Planned['kind'], Channel> = {
  adhan: 'adhan',
  routine: 'reminders',
  renewal: 'reminders',
  message: 'messages',
};

/** What an item is called, in its notification and in the list of what is next. */
export function titleOf(t: Locale, item: Planned): string {
  switch (item.kind) {
    case 'adhan':
      return t.reminders.adhanTitle(t.prayer.names[item.prayer]);
    case 'routine':
      return t.reminders.routines[item.routine].title;
    case 'renewal':
      return t.reminders.renewal[item.of];
    case 'message':
      return t.reminders.message;
  }
}

/** The words of anything but a message, whose words come from the database. */
export function wordsOf(t: Locale, clock: ClockFormat, place: Place | null, item: Planned): Message {
  const title = titleOf(t, item);
  if (item.kind === 'routine') {
    return { title, body: t.reminders.routines[item.routine].body, href: ROUTINE_HREFS[item.routine] };
  }
  if (item.kind === 'adhan' && place) {
    const body = t.reminders.adhanBody(clock.at(place.timeZone, item.at), placeLabel(t, place));
    return { title, body, href: '/prayer-times' };
  }
  return { title, body: t.reminders.renewal.body, href: '/reminders' };
}

export function noticeOf(item: Planned, words: Message): Notice {
  const timing = item.kind === 'routine' ? { minute: item.minute, weekday: item.weekday } : { at: item.at };
  return { id: idOf(item), channel: CHANNELS[item.kind], timing, ...words };
}
