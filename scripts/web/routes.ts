import { readdirSync } from 'node:fs';

import { readColumn } from '../content/built';

export interface Route {
  /** Such as "/" or "/adhkar/[slug]". */
  pattern: string;
  /** The files under src/app that draw it: its layouts, then its own. */
  files: string[];
}

export function listRoutes(): Route[] {
  const all = readdirSync('src/app', { recursive: true, encoding: 'utf8' })
    .map((file) => file.replaceAll('\\', '/'))
    .filter((file) => file.endsWith('.tsx'));
  const layouts = all.filter((file) => file.endsWith('_layout.tsx'));
  return all
    .filter((file) => !layouts.includes(file) && !file.startsWith('+'))
    .map((file) => ({
      pattern: `/${file.replace(/\(\w+\)\/|\/?index\.tsx$|\.tsx$/g, '')}`,
      files: [...layouts.filter((layout) => file.startsWith(layout.replace('_layout.tsx', ''))), file],
    }));
}

export function pathsOf({ pattern }: Route): string[] {
  if (!pattern.includes('[slug]')) return [pattern];
  return readColumn('adhkar', 'adhkar_category', 'slug').map((slug) => pattern.replace('[slug]', slug));
}
