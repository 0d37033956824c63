import { Database } from 'node-sqlite3-wasm';

/** One column of a table that the content build has made. */
export function readColumn(volume: string, table: string, column: string): string[] {
  const db = new Database(`generated/${volume}.db`, { readOnly: true });
  const rows = db.all(`SELECT ${column} FROM ${table}`);
  db.close();
  return rows.map((row) => String(row[column]));
}
