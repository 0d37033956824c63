import { cleanTyped, parseWholeNumber } from '@/lib/digits';
import { parseVerse, type Verse } from '@/lib/quran';
import type { Locale } from '@/locales';

import {
  drillOptionsSchema,
  MAX_PAUSE_LENGTHS,
  MAX_PAUSE_SECONDS,
  MAX_REPEATS,
  PLAIN_OPTIONS,
  type Drill,
  type DrillOptions,
} from './drill';

type Params = Record<string, string | string[] | undefined>;
type Explain = (t: Locale) => string;

export type DrillLink = { drill: Drill; error?: undefined } | { drill?: undefined; error: Explain };

const DRILL_PARAMS = ['to', 'each', 'loops', 'pause', 'rest', 'build', 'recall'];

class Refusal {
  constructor(readonly explain: Explain) {}
}

function readPause(text: string): DrillOptions['pause'] | null {
  const [, amount, times] = /^(\d+(?:\.\d+)?)\s*(?:s|([x×]))?$/.exec(text.replace(/[,٫]/, '.')) ?? [];
  const pause = { unit: times ? 'lengths' : 'seconds', amount: Number(amount) };
  return drillOptionsSchema.shape.pause.safeParse(pause).data ?? null;
}

function readSwitch(text: string): boolean | null {
  return text === '1' ? true : text === '0' ? false : null;
}

function readDrill(params: Params): Drill {
  function read<Value>(
    name: string,
    fallback: Value | null,
    parse: (text: string) => Value | null,
    expected: Explain,
  ): Value {
    const given = [params[name]].flat().at(-1);
    const value = given === undefined ? fallback : parse(cleanTyped(given).toLowerCase());
    if (value === null) throw new Refusal((t) => t.recitation.link.wrong(name, expected(t)));
    return value;
  }
  const verse = (name: string, fallback: Verse | null): Verse =>
    read(name, fallback, parseVerse, (t) => t.recitation.link.verse);
  const flag = (name: string): boolean => read(name, false, readSwitch, (t) => t.recitation.link.flag);
  const repeats = (text: string): number | null => parseWholeNumber(text, 1, MAX_REPEATS);

  const from = verse('verse', null);
  const to = verse('to', from);
  if (to.id < from.id) throw new Refusal((t) => t.recitation.repeat.backwards);
  return {
    from,
    to,
    each: read('each', 1, repeats, (t) => t.recitation.link.number(1, MAX_REPEATS)),
    loops: read<Drill['loops']>(
      'loops',
      1,
      (text) => (/^(endless|inf(inite|inity)?|∞)$/.test(text) ? 'endless' : repeats(text)),
      (t) => t.recitation.link.loops(MAX_REPEATS),
    ),
    pause: read('pause', PLAIN_OPTIONS.pause, readPause, (t) =>
      t.recitation.link.pause(MAX_PAUSE_SECONDS, MAX_PAUSE_LENGTHS),
    ),
    rest: read(
      'rest',
      0,
      (text) => parseWholeNumber(text, 0, MAX_PAUSE_SECONDS),
      (t) => t.recitation.link.number(0, MAX_PAUSE_SECONDS),
    ),
    buildUp: flag('build'),
    recall: flag('recall'),
  };
}

/** Reads the parameters of /mushaf. Null if they hold no drill. */
export function readDrillLink(params: Params): DrillLink | null {
  if (DRILL_PARAMS.every((name) => params[name] === undefined)) return null;
  try {
    return { drill: readDrill(params) };
  } catch (error) {
    if (error instanceof Refusal) return { error: error.explain };
    throw error;
  }
}

/** Equal drills have equal addresses. */
export function drillHref({ from, to, each, loops, pause, rest, buildUp, recall }: Drill): string {
  return [
    `/mushaf?verse=${from.key}&to=${to.key}&each=${each}&loops=${loops}`,
    pause.amount > 0 && `pause=${pause.amount}${pause.unit === 'lengths' ? 'x' : ''}`,
    rest > 0 && `rest=${rest}`,
    buildUp && 'build=1',
    recall && 'recall=1',
  ]
    .filter(Boolean)
    .join('&');
}
