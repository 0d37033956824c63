// The web's SQLite, off the main thread. expo-sqlite's own web build has no FTS5 and fails in a second tab.
import initSqlite, { type Database } from '@sqlite.org/sqlite-wasm';

import { putCached, readCached } from './cached-volumes';
import type { SqlValue } from './types';

const ready = initSqlite().then((sqlite) => ({ sqlite, db: new sqlite.oo1.DB(':memory:') }));

async function attach(name: string, response: Response | undefined): Promise<void> {
  if (!response?.ok) throw new Error(`The ${name} volume could not be read (${response?.status})`);
  const bytes = new Uint8Array(await response.arrayBuffer());
  const { sqlite, db } = await ready;
  const { capi, wasm } = sqlite;
  const memory = wasm.allocFromTypedArray(bytes);
  const load = (into: Database, schema: string, flags: number): unknown =>
    into.checkRc(capi.sqlite3_deserialize(into, schema, memory, bytes.length, bytes.length, flags));

  // Once attached, a file that is no database fails every statement of the connection, DETACH too.
  const trial = new sqlite.oo1.DB(':memory:');
  try {
    load(trial, 'main', capi.SQLITE_DESERIALIZE_READONLY);
    trial.exec('SELECT count(*) FROM sqlite_schema');
    db.exec({ sql: "ATTACH ':memory:' AS ?", bind: [name] });
  } catch (error) {
    wasm.dealloc(memory);
    throw error;
  } finally {
    trial.close();
  }
  load(db, name, capi.SQLITE_DESERIALIZE_FREEONCLOSE | capi.SQLITE_DESERIALIZE_READONLY);
}

const drafts = new Map<number, Database>();
let lastDraft = 0;

function openDraft(id: number): Database {
  const draft = drafts.get(id);
  if (!draft) throw new Error('The draft is closed');
  return draft;
}

const operations = {
  attachBundled: async (name: string, url: string): Promise<void> => attach(name, await fetch(url)),
  attachStored: async (name: string): Promise<void> => attach(name, await readCached(name)),

  async all(sql: string, params: SqlValue[]): Promise<unknown[]> {
    const { db } = await ready;
    return db.selectObjects(sql, params.length > 0 ? params : undefined);
  },

  async startDraft(): Promise<number> {
    const { sqlite } = await ready;
    drafts.set(++lastDraft, new sqlite.oo1.DB(':memory:'));
    return lastDraft;
  },

  async runInDraft(id: number, sql: string, bind?: SqlValue[]): Promise<void> {
    openDraft(id).exec({ sql, bind });
  },

  async keepDraft(id: number, name: string): Promise<void> {
    const { sqlite } = await ready;
    await putCached(name, sqlite.capi.sqlite3_js_db_export(openDraft(id)));
  },

  async discardDraft(id: number): Promise<void> {
    drafts.get(id)?.close();
    drafts.delete(id);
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
