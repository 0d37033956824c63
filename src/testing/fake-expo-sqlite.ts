// expo-sqlite opens no database under jest, so its calls run on the same SQLite built for Node.
import { Database } from 'node-sqlite3-wasm';

export async function openDatabaseAsync(name) {
  const db = new Database(name);
  return {
    execAsync: async (sql) => db.exec(sql),
    runAsync: async (sql, params) => db.run(sql, params),
    getAllAsync: async (sql, params) => db.all(sql, params),
  };
}
