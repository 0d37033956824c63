import { loadVerses } from '@/features/quran/verse-text';
import type { Verse } from '@/lib/quran';
import { verseWords } from '@/lib/verse-cells';
import { contentAddress, ensureFile, fileStore, type RemoteFile } from '@/platform/files';

import type { Reciter } from './reciters';
import { indexTimings, readTiming, type Timing } from './timings';

/** After a failure, the file is not asked for again for this long. */
const RETRY_MS = 60_000;

const parse = (bytes: Uint8Array): Map<string, unknown> =>
  indexTimings(JSON.parse(new TextDecoder().decode(bytes)));

export function timingsFile({ id, timingsUrl }: Reciter): RemoteFile | null {
  if (!timingsUrl) return null;
  return {
    key: `timings/${id}.json`,
    url: contentAddress(timingsUrl),
    isWhole: async (file) => parse(await file.read(0, file.size)).size > 0,
  };
}

async function readIndex(file: RemoteFile): Promise<Map<string, unknown> | null> {
  await ensureFile(file);
  const bytes = await fileStore.read(file.key);
  return bytes && parse(bytes);
}

/** Only the last reciter's timings stay in memory. */
let latest: { key: string; index: ReturnType<typeof readIndex>; expires: number } | undefined;

function indexOf(file: RemoteFile): ReturnType<typeof readIndex> {
  if (latest?.key === file.key && Date.now() < latest.expires) return latest.index;
  const loading = { key: file.key, index: readIndex(file), expires: Infinity };
  loading.index.catch(() => (loading.expires = Date.now() + RETRY_MS));
  latest = loading;
  return loading.index;
}

/** Null for any failure: timings never stand in the sound's way. */
export async function loadTiming(reciter: Reciter, verse: Verse): Promise<Timing | null> {
  const file = timingsFile(reciter);
  if (!file) return null;
  try {
    const [index, [row]] = await Promise.all([indexOf(file), loadVerses({ from: verse, to: verse })]);
    return readTiming(index?.get(verse.key), verseWords(row?.text ?? '').length);
  } catch {
    return null;
  }
}
