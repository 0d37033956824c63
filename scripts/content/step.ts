import { readFileSync } from 'node:fs';

import type { Database, JSValue } from 'node-sqlite3-wasm';

import type { Sources } from './sources';

export interface StepContext {
  db: Database;
  sources: Sources;
  /**
   * Reads what comes from the network. If a host cannot be reached, this records `what` as left out
   * and gives null; the step then still creates its tables, so that every query stays valid.
   */
  optional<T>(what: string, read: () => Promise<T>): Promise<T | null>;
}

/** Creates and fills some tables of a volume, and checks what it made. */
export type Step = (context: StepContext) => Promise<void> | void;

export function insertRows(db: Database, table: string, rows: Record<string, JSValue>[]): void {
  const columns = Object.keys(rows[0] ?? {});
  if (columns.length === 0) return;
  const insert = db.prepare(`INSERT INTO ${table} (${columns}) VALUES (${columns.map(() => '?')})`);
  for (const row of rows) insert.run(columns.map((column) => row[column] ?? null));
  insert.finalize();
}

export function expectCount(source: string, what: string, found: number, expected: number): void {
  if (found !== expected) throw new Error(`${source}: expected ${expected} ${what}, found ${found}`);
}

/** A JSON file of an installed package, which the lockfile pins. */
export function packageJson<T>(file: string): T {
  return JSON.parse(readFileSync(`node_modules/${file}`, 'utf8'));
}
