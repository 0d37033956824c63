import * as z from 'zod/mini';

import { rangeHas, verseByKey } from '@/lib/quran';
import { verseKeySchema } from '@/lib/verse-schema';
import { createSavedStore } from '@/platform/saved';

import { drillOptionsSchema, type Drill } from './drill';
import { playsOf, type Cue } from './order';

const count = z.int().check(z.gte(1));

const savedSchema = z.object({
  drill: z.extend(drillOptionsSchema, { from: verseKeySchema, to: verseKeySchema }),
  cue: z.object({
    kind: z.enum(['basmala', 'verse', 'pause', 'rest']),
    verse: verseKeySchema,
    play: count,
    pass: count,
    joinedTo: z.nullable(verseKeySchema),
  }),
});

export interface DrillPlace {
  drill: Drill;
  cue: Cue;
}

function revive({ drill, cue }: z.output<typeof savedSchema>): DrillPlace {
  return {
    drill: { ...drill, from: verseByKey(drill.from), to: verseByKey(drill.to) },
    cue: { ...cue, verse: verseByKey(cue.verse), joinedTo: cue.joinedTo ? verseByKey(cue.joinedTo) : null },
  };
}

function liesWithin({ drill, cue }: DrillPlace): boolean {
  return (
    rangeHas(drill, cue.verse) &&
    rangeHas({ from: cue.verse, to: drill.to }, cue.joinedTo ?? cue.verse) &&
    cue.play <= playsOf(drill, cue) &&
    (drill.loops === 'endless' || cue.pass <= drill.loops)
  );
}

const placeSchema = savedSchema.check(
  z.refine((saved) => liesWithin(revive(saved)), { when: ({ issues }) => issues.length === 0 }),
);

const useSavedDrill = createSavedStore({
  name: 'drill',
  version: 1,
  fields: { place: z._default(z.nullable(placeSchema), null) },
});

export function savedDrill(): DrillPlace | null {
  const { place } = useSavedDrill.getState();
  return place && revive(place);
}

export function saveDrill(place: DrillPlace | null): void {
  useSavedDrill.update({
    place: place && {
      drill: { ...place.drill, from: place.drill.from.key, to: place.drill.to.key },
      cue: { ...place.cue, verse: place.cue.verse.key, joinedTo: place.cue.joinedTo?.key ?? null },
    },
  });
}
