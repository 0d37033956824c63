// expo-sqlite opens no database under jest, so its calls run on the same SQLite built for Node.
// Follows pathUtils.ts and SQLiteModule.kt.
import { Database } from 'node-sqlite3-wasm';

/** Tests set `maxPages` to fill the disk under the files that are opened from then on. */
export const sqliteDisk = (globalThis.fakeSqliteDisk ??= { maxPages: null });

export async function openDatabaseAsync(name, _options, directory) {
  const inMemory = name === ':memory:';
  const db = new Database(inMemory ? name : `${directory.replace(/\/*$/, '')}/${name}`);
  if (!inMemory && sqliteDisk.maxPages) db.exec(`PRAGMA max_page_count = ${sqliteDisk.maxPages}`);
  return {
    execAsync: async (sql) => db.exec(sql),
    runAsync: async (sql, params) => db.run(sql, params),
    getAllAsync: async (sql, params) => db.all(sql, params),
    closeAsync: async () => db.close(),
  };
}
