import { cleanTyped } from '@/lib/digits';
import type { Position } from '@/platform/location';

import { LIMITS } from './store';

export type Axis = keyof Position;
export type TypedPosition = { position: Position } | { wrong: Axis[] };

export const MAX_COORDINATE_LENGTH = 80;

const SIDES: Record<Axis, [positive: string, negative: string]> = {
  latitude: ['N', 'S'],
  longitude: ['E', 'W'],
};

const SPELLINGS: [RegExp, string][] = [
  [/[−–—]/g, '-'],
  [/٫/g, '.'],
  [/[،؛;]/g, ','],
  [/[º˚]/g, '°'],
  [/[″”“]|''/g, '"'],
  [/[′’‘]/g, "'"],
  [/NORTH|شمال[اً]*/g, 'N'],
  [/SOUTH|جنوب[اً]*/g, 'S'],
  [/EAST|شرق[اً]*/g, 'E'],
  [/WEST|غرب[اً]*/g, 'W'],
  [/^\(|\)$/g, ''],
  [/\s+/g, ' '],
];

const NUMBER = String.raw`(\d+(?:[.,]\d+)?)`;
const ONE_SIDE_AT_MOST = '(?![NSEW+-].*[NSEW]$)';
const ANGLE = new RegExp(
  `^${ONE_SIDE_AT_MOST}([NSEW+-])? ?${NUMBER} ?(?:° ?(?:${NUMBER} ?' ?(?:${NUMBER} ?")?)?)? ?([NSEW])?$`,
);

function tidy(typed: string): string {
  const upper = cleanTyped(typed).toUpperCase();
  return SPELLINGS.reduce((text, [pattern, plain]) => text.replace(pattern, plain), upper).trim();
}

function readAngle(text: string, axis: Axis): number | null {
  const [, before, ...rest] = ANGLE.exec(text) ?? [];
  const after = rest.pop();
  if (rest.length === 0) return null;
  const [degrees = 0, minutes = 0, seconds = 0] = rest.map((part) => Number(part?.replace(',', '.') ?? 0));
  const size = degrees + minutes / 60 + seconds / 3600;
  if (minutes >= 60 || seconds >= 60 || size > LIMITS[axis]) return null;

  const side = before ?? after ?? '+';
  const [positive, negative] = SIDES[axis];
  if (side === '+' || side === positive) return size;
  return side === '-' || side === negative ? 0 - size : null;
}

/** Both halves of a pair in one field. A lone "21,4225" is one number, and a text with two readings is none. */
function splitPair(text: string): [string, string] | null {
  if (ANGLE.test(text)) return null;
  const readings = [...text.matchAll(/ ?, ?| /g)]
    .map((gap): [string, string] => [text.slice(0, gap.index), text.slice(gap.index + gap[0].length)])
    .filter((halves) => halves.every((half) => ANGLE.test(half)));
  return readings.length === 1 ? (readings[0] ?? null) : null;
}

/** Reads the two fields as people type or paste them. A pair in one field stands for both. */
export function readPosition(typed: Record<Axis, string>): TypedPosition {
  const [first = '', second = ''] = [typed.latitude, typed.longitude].map((text) =>
    text.length > MAX_COORDINATE_LENGTH ? '' : tidy(text),
  );
  // Beside a filled field, "21, 42" may be one number with a stray space, so there it is refused.
  const pair = first && second && first !== second ? null : splitPair(first || second);
  const [north, east] = pair ?? [first, second];
  const angles = { latitude: readAngle(north, 'latitude'), longitude: readAngle(east, 'longitude') };
  const { latitude, longitude } = angles;
  if (latitude !== null && longitude !== null) return { position: { latitude, longitude } };
  return { wrong: (['latitude', 'longitude'] as const).filter((axis) => angles[axis] === null) };
}
