import { create } from 'zustand';

import { ensureFile, ensureFiles, faultOf, type DownloadFault } from '@/platform/files';

import { removePortionFiles, verseFile } from './audio-cache';
import { portionKey, useChosenDownloads, versesToPlay, type Portion } from './chosen-downloads';
import { noteRetry } from './ragged-ends';
import { timingsFile } from './timing-files';

export type Transfer =
  { state: 'waiting' } | { state: 'running'; fraction: number } | { state: 'failed'; fault: DownloadFault };

/** Downloads that are under way or have failed since the app started, by portion key. */
export const useTransfers = create<Record<string, Transfer | undefined>>(() => ({}));

/** Counts changes to the stored files, so that screens measure them again. */
export const useAudioRevision = create(() => 0);

export function noteAudioChange(): void {
  useAudioRevision.setState((revision) => revision + 1);
}

const controllers = new Map<string, AbortController>();
let queue = Promise.resolve();

async function transfer(portion: Portion, signal: AbortSignal): Promise<void> {
  const key = portionKey(portion);
  const show = (state?: Transfer): void => void (signal.aborted || useTransfers.setState({ [key]: state }));
  const files = versesToPlay(portion).map((verse) => verseFile(portion.reciter, verse));
  const timings = timingsFile(portion.reciter);
  try {
    show({ state: 'running', fraction: 0 });
    await ensureFiles(files, signal, (count) => show({ state: 'running', fraction: count / files.length }));
    // The verses play without their timings.
    if (timings) await ensureFile(timings, signal).catch(() => undefined);
    if (!signal.aborted) useChosenDownloads.update({ [key]: { complete: true } });
    show();
  } catch (error) {
    show({ state: 'failed', fault: faultOf(error) });
  }
  if (!signal.aborted) controllers.delete(key);
  noteAudioChange();
}

/** Starts, resumes or retries a download. Portions take turns, and each skips the files that are stored. */
export function downloadPortion(portion: Portion): Promise<void> {
  const key = portionKey(portion);
  if (controllers.has(key)) return queue;
  const last = useTransfers.getState()[key];
  if (last?.state === 'failed') noteRetry(portion.reciter, last.fault);
  const controller = new AbortController();
  controllers.set(key, controller);
  useChosenDownloads.update({ [key]: { complete: false } });
  useTransfers.setState({ [key]: { state: 'waiting' } });
  queue = queue.then(() => transfer(portion, controller.signal));
  return queue;
}

/** Cancels a download or deletes a finished one. */
export async function removePortion(portion: Portion): Promise<void> {
  const key = portionKey(portion);
  controllers.get(key)?.abort();
  controllers.delete(key);
  useTransfers.setState({ [key]: undefined });
  useChosenDownloads.update({ [key]: undefined });
  await removePortionFiles(portion);
  noteAudioChange();
}
