import { readdirSync } from 'node:fs';

import { readColumn } from '../content/built';

/** The path of each route file, such as "/" or "/adhkar/[slug]". */
export function routePatterns(): string[] {
  return readdirSync('src/app', { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !/_layout|\+/.test(file))
    .map((file) => `/${file.replaceAll('\\', '/').replace(/\(\w+\)\/|\/?index\.tsx$|\.tsx$/g, '')}`);
}

export function routePaths(): string[] {
  const slugs = readColumn('adhkar', 'adhkar_category', 'slug');
  return routePatterns().flatMap((pattern) =>
    pattern.includes('[slug]') ? slugs.map((slug) => pattern.replace('[slug]', slug)) : pattern,
  );
}
