import * as z from 'zod/mini';

import { parseVerse } from './quran';

/** A saved verse: its key, such as "2:255". */
export const verseKeySchema = z.string().check(z.refine((key) => parseVerse(key)?.key === key));
