import { followsBasmala, verseAfter, verseById, type Verse } from '@/lib/quran';

import type { Drill } from './drill';

/** The plays of one verse in a row. */
interface Turn {
  verse: Verse;
  /** From 1. */
  pass: number;
  /** In build-up, while the verses learnt so far are joined: the last of them. */
  joinedTo: Verse | null;
}

/** One track of a drill. It holds all that is needed to find the next, so no list is ever made. */
export interface Cue extends Turn {
  /** A pause follows a play, and a rest stands between two passes. */
  kind: 'basmala' | 'verse' | 'pause' | 'rest';
  /** From 1. */
  play: number;
}

function begin({ verse, pass, joinedTo }: Turn): Cue {
  return { kind: followsBasmala(verse) ? 'basmala' : 'verse', verse, play: 1, pass, joinedTo };
}

export function cueAt(verse: Verse): Cue {
  return begin({ verse, pass: 1, joinedTo: null });
}

export function playsOf(drill: Drill, { joinedTo }: Turn): number {
  return joinedTo ? 1 : drill.each;
}

function turnAfter(drill: Drill, { verse, pass, joinedTo }: Turn): Turn | null {
  if (drill.buildUp && !joinedTo && verse !== drill.from) return { verse: drill.from, pass, joinedTo: verse };
  if (verse !== drill.to)
    return { verse: verseById(verse.id + 1), pass, joinedTo: verse === joinedTo ? null : joinedTo };
  return pass === drill.loops ? null : { verse: drill.from, pass: pass + 1, joinedTo: null };
}

function turnBefore(drill: Drill, { verse, pass, joinedTo }: Turn): Turn | null {
  const learnt = (last: Verse, inPass: number): Turn => ({
    verse: last,
    pass: inPass,
    joinedTo: drill.buildUp && last !== drill.from ? last : null,
  });
  const before = verse === drill.from ? null : verseAfter(verse, -1);
  if (joinedTo) return before ? { verse: before, pass, joinedTo } : { verse: joinedTo, pass, joinedTo: null };
  if (before) return learnt(before, pass);
  return pass > 1 ? learnt(drill.to, pass - 1) : null;
}

/** The track after this one, or null at the drill's end. */
export function cueAfter(drill: Drill, cue: Cue): Cue | null {
  if (cue.kind === 'basmala') return { ...cue, kind: 'verse' };
  if (cue.kind === 'verse' && drill.pause.amount > 0) return { ...cue, kind: 'pause' };
  if (cue.play < playsOf(drill, cue)) return { ...cue, kind: 'verse', play: cue.play + 1 };
  const turn = turnAfter(drill, cue);
  if (!turn) return null;
  return turn.pass > cue.pass && drill.rest > 0 && cue.kind !== 'rest'
    ? { ...cue, kind: 'rest' }
    : begin(turn);
}

/** The first track of the next verse, or null after the last. */
export function nextVerseCue(drill: Drill, cue: Cue): Cue | null {
  const turn = turnAfter(drill, cue);
  return turn && begin(turn);
}

/** The first track of the verse before; at the drill's start, of this one. */
export function previousVerseCue(drill: Drill, cue: Cue): Cue {
  return begin(turnBefore(drill, cue) ?? cue);
}
