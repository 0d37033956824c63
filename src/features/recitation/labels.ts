import { verseLabel } from '@/features/quran/labels';
import type { Locale } from '@/locales';

import type { Drill } from './drill';
import { playsOf, type Cue } from './order';

/** "Play 2 of 3, pass 1 of 5", leaving out what does not repeat. */
export function drillPlaceLabel(t: Locale, drill: Drill, cue: Cue): string {
  const { place } = t.recitation;
  const plays = playsOf(drill, cue);
  return place.join(
    [
      cue.kind !== 'verse' && place[cue.kind],
      cue.joinedTo && place.joining(verseLabel(t, cue.joinedTo)),
      plays > 1 && cue.kind !== 'basmala' && cue.kind !== 'rest' && place.play(cue.play, plays),
      drill.loops !== 1 && place.pass(cue.pass, drill.loops === 'endless' ? null : drill.loops),
    ].filter((part) => typeof part === 'string'),
  );
}
