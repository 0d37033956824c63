import { existsSync } from 'node:fs';
import path from 'node:path';

const folder = path.resolve(process.env.CONTENT_MIRROR ?? '../shared/mirror');

/** A folder in which `HOST/PATH` is a copy of `https://HOST/PATH`, or null if there is none. */
export const mirror: string | null = process.env.CONTENT_MIRROR !== '' && existsSync(folder) ? folder : null;
