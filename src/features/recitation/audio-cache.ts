import type { Verse } from '@/lib/quran';
import {
  contentAddress,
  DownloadError,
  ensureFile,
  fileStore,
  type LocalFile,
  type RemoteFile,
} from '@/platform/files';
import { useSavedStatus } from '@/platform/saved';

import { portionsOf, useChosenDownloads, versesToPlay, type Portion } from './chosen-downloads';
import { mp3DurationMs } from './mp3';
import { allowsRaggedEnds } from './ragged-ends';
import { audioName, type Reciter } from './reciters';

const FOLDER = 'audio';
export const CACHE_CAP_BYTES = 200e6;
/** Listing the cache is slow, so it is trimmed soon after a start and then once in so many downloads. */
const TRIM = { first: 12, every: 50 };

const keyOf = (reciter: Reciter, verse: Verse): string => `${FOLDER}/${reciter.id}/${audioName(verse)}`;

export function verseFile(reciter: Reciter, verse: Verse): RemoteFile {
  return {
    key: keyOf(reciter, verse),
    url: contentAddress(`${reciter.audioBase}/${audioName(verse)}`),
    isWhole: async (file) => mp3DurationMs(await file.read(0, file.size), allowsRaggedEnds(reciter)) !== null,
  };
}

/** Files that a playlist holds or is about to. iOS passes over a deleted one without a word. */
const held = new Set<{ key: string }>();
let downloads = 0;

/** Opens a verse's file, downloading it if need be. It cannot be evicted until it is released. */
export async function openVerseFile(reciter: Reciter, verse: Verse, signal: AbortSignal): Promise<LocalFile> {
  const hold = { key: keyOf(reciter, verse) };
  held.add(hold);
  try {
    let file = await fileStore.open(hold.key);
    if (!file) {
      await ensureFile(verseFile(reciter, verse), signal);
      file = await fileStore.open(hold.key);
      // A trim that fails is made up for by the next.
      if (++downloads % TRIM.every === TRIM.first) trimCache(CACHE_CAP_BYTES).catch(() => undefined);
    }
    if (!file) throw new DownloadError('storageFull');
    const { uri, release } = file;
    return { uri, release: () => void (held.delete(hold) && release()) };
  } catch (error) {
    held.delete(hold);
    throw error;
  }
}

export async function verseDurationMs(reciter: Reciter, verse: Verse, signal: AbortSignal): Promise<number> {
  await ensureFile(verseFile(reciter, verse), signal);
  const bytes = await fileStore.read(keyOf(reciter, verse));
  const durationMs = bytes && mp3DurationMs(bytes, true);
  if (durationMs) return durationMs;
  await discardVerseFile(reciter, verse);
  throw new DownloadError('damaged');
}

export function discardVerseFile(reciter: Reciter, verse: Verse): Promise<void> {
  return fileStore.remove(keyOf(reciter, verse));
}

function keysOf(portion: Portion): string[] {
  return versesToPlay(portion).map((verse) => keyOf(portion.reciter, verse));
}

function chosenKeys(): Set<string> {
  return new Set(portionsOf(useChosenDownloads.getState()).flatMap(keysOf));
}

async function removeUnlessNeeded(keys: string[]): Promise<void> {
  const chosen = chosenKeys();
  for (const key of keys) {
    if (!chosen.has(key) && ![...held].some((hold) => hold.key === key)) await fileStore.remove(key);
  }
}

/** Removes the files of a portion that is no longer chosen, but for those that another one shares. */
export function removePortionFiles(portion: Portion): Promise<void> {
  return removeUnlessNeeded(keysOf(portion));
}

/** Evicts the oldest files that nobody chose to keep, until they fit the cap. */
export async function trimCache(capBytes: number): Promise<void> {
  // Without the saved list, chosen files would look like any others.
  if (useSavedStatus.getState().trouble?.kind === 'unreadable') return;
  const stored = await fileStore.list(FOLDER);
  const chosen = chosenKeys();
  const newestFirst = stored.filter(({ key }) => !chosen.has(key)).sort((a, b) => b.savedAt - a.savedAt);
  let bytes = 0;
  await removeUnlessNeeded(
    newestFirst.filter(({ size }) => (bytes += size) > capBytes).map(({ key }) => key),
  );
}

export interface AudioUsage {
  chosenBytes: number;
  automaticBytes: number;
  bytesOf(portion: Portion): number;
}

export async function measureAudio(): Promise<AudioUsage> {
  const stored = await fileStore.list(FOLDER);
  const sizes = new Map(stored.map(({ key, size }) => [key, size]));
  const sizeOf = (keys: Iterable<string>): number =>
    [...keys].reduce((sum, key) => sum + (sizes.get(key) ?? 0), 0);
  const chosenBytes = sizeOf(chosenKeys());
  return {
    chosenBytes,
    automaticBytes: sizeOf(sizes.keys()) - chosenBytes,
    bytesOf: (portion) => sizeOf(keysOf(portion)),
  };
}
