import { copyFileSync } from 'node:fs';

import { build } from 'esbuild';

/** The web's database worker is bundled apart, because Metro cannot bundle sqlite-wasm. */
export async function bundleSqliteWorker(): Promise<void> {
  await build({
    entryPoints: ['src/platform/database/worker.ts'],
    outfile: 'public/sqlite/worker.js',
    bundle: true,
    minify: true,
    format: 'esm',
    logLevel: 'error',
  });
  copyFileSync('node_modules/@sqlite.org/sqlite-wasm/dist/sqlite3.wasm', 'public/sqlite/sqlite3.wasm');
}
