import { readdirSync } from 'node:fs';

import { Database } from 'node-sqlite3-wasm';

function adhkarSlugs(): string[] {
  const db = new Database('generated/adhkar.db', { readOnly: true });
  const rows = db.all('SELECT slug FROM adhkar_category');
  db.close();
  return rows.map(({ slug }) => String(slug));
}

/** The path of each route file, such as "/" or "/adhkar/[slug]". */
export function routePatterns(): string[] {
  return readdirSync('src/app', { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !/_layout|\+/.test(file))
    .map((file) => `/${file.replaceAll('\\', '/').replace(/\(\w+\)\/|\/?index\.tsx$|\.tsx$/g, '')}`);
}

export function routePaths(): string[] {
  return routePatterns().flatMap((pattern) =>
    pattern.includes('[slug]') ? adhkarSlugs().map((slug) => pattern.replace('[slug]', slug)) : pattern,
  );
}
