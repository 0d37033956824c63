import type { Script } from '@/lib/search-key';
import type { SqlValue } from '@/platform/database';

import type { Plan } from './patterns';

export type Select = <Row>(sql: string, params: SqlValue[]) => Promise<Row[]>;

export type KeyColumn = Script | 'uthmani' | 'key';

export interface Match {
  id: number;
  /** An index into the plan's tiers. */
  tier: number;
  column: KeyColumn;
  plan: Plan;
}

const TIER_LIMIT = 16;

/** The rows whose key matches, each at its best tier. The query's letters reach SQLite only as bound symbols. */
export async function findMatches(
  select: Select,
  table: string,
  column: KeyColumn,
  plan: Plan,
): Promise<Match[]> {
  const tiers = plan.tiers.map((_, tier) => `WHEN ${column} GLOB ? THEN ${tier}`).join(' ');
  const filters = plan.filters.map(() => `${column} GLOB ?`).join(' OR ');
  // One string crosses from SQLite much faster than thousands of rows.
  const [row] = await select<{ found: string | null }>(
    `SELECT group_concat(id * ${TIER_LIMIT} + CASE ${tiers} END) AS found FROM ${table} WHERE ${filters}`,
    [...plan.tiers.map(({ pattern }) => pattern), ...plan.filters].map((pattern) => `*${pattern}*`),
  );
  return (row?.found?.split(',') ?? [])
    .map(Number)
    .map((found) => ({ id: Math.floor(found / TIER_LIMIT), tier: found % TIER_LIMIT, column, plan }));
}

/** Each row once, by tier and then in the book's order. */
export function rank(matches: Match[]): Match[] {
  const seen = new Set<number>();
  return matches
    .sort((a, b) => a.tier - b.tier || a.id - b.id)
    .filter(({ id }) => !seen.has(id) && seen.add(id));
}
