// The web's SQLite, off the main thread. expo-sqlite's own web build has no FTS5 and fails in a second tab.
import initSqlite from '@sqlite.org/sqlite-wasm';

import type { SqlValue } from './types';

const ready = initSqlite().then((sqlite) => ({ sqlite, db: new sqlite.oo1.DB(':memory:') }));

const operations = {
  async attach(name: string, url: string): Promise<void> {
    const response = await fetch(url);
    if (!response.ok) throw new Error(`${url} answers ${response.status}`);
    const bytes = new Uint8Array(await response.arrayBuffer());
    const { sqlite, db } = await ready;
    const { capi, wasm } = sqlite;
    db.exec({ sql: "ATTACH ':memory:' AS ?", bind: [name] });
    const flags = capi.SQLITE_DESERIALIZE_FREEONCLOSE | capi.SQLITE_DESERIALIZE_READONLY;
    db.checkRc(
      capi.sqlite3_deserialize(db, name, wasm.allocFromTypedArray(bytes), bytes.length, bytes.length, flags),
    );
  },

  async all(sql: string, params: SqlValue[]): Promise<unknown[]> {
    const { db } = await ready;
    return db.selectObjects(sql, params.length > 0 ? params : undefined);
  },
};

export type Operations = typeof operations;

export interface WorkerRequest {
  id: number;
  operation: keyof Operations;
  args: unknown[];
}

export interface WorkerReply {
  id: number;
  result?: unknown;
  error?: string;
}

self.onmessage = ({ data: { id, operation, args } }: MessageEvent<WorkerRequest>): void => {
  const reply = (outcome: Omit<WorkerReply, 'id'>): void => self.postMessage({ id, ...outcome });
  (operations[operation] as (...values: unknown[]) => Promise<unknown>)(...args).then(
    (result) => reply({ result }),
    (error: Error) => reply({ error: error.message }),
  );
};
