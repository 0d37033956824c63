import { createContext, use } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

import { recordPlace, usePlaces, type Arrival } from '@/features/quran/places';
import { armDrill, playFrom, togglePlay } from '@/features/recitation/controls';
import { useRecitation } from '@/features/recitation/state';
import { PAGE_COUNT, partRange, verseById, verseByKey, type Verse, type VerseRange } from '@/lib/quran';

import type { Geometry } from './geometry';
import type { Destination } from './link';
import { leafOf, pagesOf } from './stage';

export type ReaderSheet =
  | { kind: 'verse' | 'reciter' | 'display' | 'download' }
  | { kind: 'repeat'; range: VerseRange }
  | { kind: 'bookmark' | 'tafsir'; verse: Verse };

export interface ReaderState {
  page: number;
  perLeaf: 1 | 2;
  /** The verses that a link or a long press picked. */
  marked: VerseRange | null;
  /** A finger is picking verses. */
  holding: boolean;
  bars: boolean;
  sheet: ReaderSheet | null;
  /** What each mounted page has to tell: where its words are, and whether it waits for its image in vain. */
  geometry: Record<number, Geometry | undefined>;
  lacksImage: Record<number, boolean | undefined>;
}

/** One open Mushaf. The screen can be in the stack twice, so this is not a module-level store. */
export interface Reader extends StoreApi<ReaderState> {
  open(destination: Destination): void;
  /** Turns by leaves. False at either cover. */
  turn(by: number): boolean;
  jump(page: number): void;
  showRecitation(): void;
  /** Starts turning pages with the recitation, until the result is called. */
  follow(): () => void;
  togglePlay(): void;
}

type Place = Pick<ReaderState, 'page' | 'perLeaf'>;

export function isInView({ page, perLeaf }: Place, other: number): boolean {
  return leafOf(other, perLeaf) === leafOf(page, perLeaf);
}

export function pagesInView({ page, perLeaf }: Place): number[] {
  return pagesOf(leafOf(page, perLeaf), perLeaf);
}

const firstOn = (page: number): Verse => partRange('page', page).from;

function verseOf(destination: Destination): Verse {
  if (destination.kind === 'verse') return destination.verse;
  if (destination.kind === 'drill') return destination.drill.from;
  const places = usePlaces.getState().places.map((place) => verseByKey(place.verse));
  if (destination.kind === 'position') return places[0] ?? verseById(1);
  return places.find(({ page }) => page === destination.page) ?? firstOn(destination.page);
}

function markOf(destination: Destination): VerseRange | null {
  return destination.kind === 'verse' ? { from: destination.verse, to: destination.verse } : null;
}

export function createReader(start: Destination, perLeaf: 1 | 2): Reader {
  const store = createStore<ReaderState>(() => ({
    page: verseOf(start).page,
    perLeaf,
    marked: markOf(start),
    holding: false,
    bars: true,
    sheet: null,
    geometry: {},
    lacksImage: {},
  }));

  function show(verse: Verse, arrival: Arrival, marked: VerseRange | null = null): void {
    store.setState({ page: verse.page, marked });
    recordPlace(verse, arrival);
  }

  function open(destination: Destination): void {
    if (destination.kind === 'drill') armDrill(destination.drill);
    // A drill that was already under way has kept its place.
    const resumed = destination.kind === 'drill' ? useRecitation.getState().verse : null;
    const arrival = destination.kind === 'verse' ? 'lookedUp' : 'opened';
    show(resumed ?? verseOf(destination), arrival, markOf(destination));
  }

  return {
    ...store,
    open,
    jump: (page) => open({ kind: 'page', page }),

    turn(by) {
      const state = store.getState();
      const page = (leafOf(state.page, state.perLeaf) + by) * state.perLeaf + 1;
      if (page < 1 || page > PAGE_COUNT) return false;
      show(firstOn(page), { fromPage: state.page });
      return true;
    },

    showRecitation() {
      const { verse } = useRecitation.getState();
      if (verse) show(verse, 'opened');
    },

    // Following needs no flag: the page follows for as long as the verse being left is in view.
    follow: () =>
      useRecitation.subscribe(({ verse, drill, status }, before) => {
        if (!verse || (verse === before.verse && drill === before.drill)) return;
        const state = store.getState();
        // A drill that comes back, paused, as the app starts must not take the reader from the page asked for.
        const began = status !== 'paused' && (!before.verse || drill !== before.drill);
        const followed = !!before.verse && isInView(state, before.verse.page);
        if (!began && !followed) return;
        // The recitation saves the position itself. Verses that the user is picking or acting on stay marked.
        store.setState({ page: verse.page, marked: state.sheet || state.holding ? state.marked : null });
      }),

    togglePlay() {
      const state = store.getState();
      const { status, drill } = useRecitation.getState();
      const marked = state.marked?.from;
      store.setState({ marked: null });
      if (marked && status === 'paused' && !drill) playFrom(marked);
      else togglePlay(marked ?? firstOn(pagesInView(state)[0] ?? state.page));
      // Resuming shows what is resumed.
      const { verse } = useRecitation.getState();
      if (status === 'paused' && verse && !isInView(state, verse.page)) show(verse, 'opened');
    },
  };
}

export const ReaderContext = createContext<Reader | null>(null);

export function useReader(): Reader {
  const reader = use(ReaderContext);
  if (!reader) throw new Error('Only the Mushaf screen has a reader');
  return reader;
}

export function useReaderState<Slice>(select: (state: ReaderState) => Slice): Slice {
  return useStore(useReader(), select);
}
