import { useEffect } from 'react';
import * as z from 'zod/mini';
import { create } from 'zustand';

import { listStored, removeStored, type StoredVolume } from '@/platform/database';
import { faultOf } from '@/platform/files/types';
import { createSavedMap, createSavedStore } from '@/platform/saved';

import { TAFSIR_IDS, type TafsirId } from './books';
import type { Progress } from './install';
import { volumeName, volumePrefix } from './volume';

const failureSchema = z.enum(['network', 'missing', 'damaged', 'storageFull', 'interrupted']);
export type Failure = z.output<typeof failureSchema>;

/** A download is saved as interrupted when it starts, which is what remains if the app is killed. */
const useFailures = createSavedMap({
  name: 'tafsir-failures',
  version: 1,
  key: z.enum(TAFSIR_IDS),
  item: failureSchema,
});

export const useTafsirChoice = createSavedStore({
  name: 'tafsir',
  version: 1,
  fields: { chosen: z._default(z.nullable(z.enum(TAFSIR_IDS)), null) },
});

interface Shelf {
  /** Null until first read. The files themselves say what is ready, so no saved flag can disagree. */
  stored: StoredVolume[] | null;
  running: Partial<Record<TafsirId, Progress>>;
}

const useShelf = create<Shelf>(() => ({ stored: null, running: {} }));
const controllers = new Map<TafsirId, AbortController>();

export type BookState =
  | { status: 'absent' }
  | ({ status: 'running' } & Progress)
  | { status: 'ready'; size: number }
  | { status: 'failed'; failure: Failure };

export type Library = Record<TafsirId, BookState>;

function libraryOf({ stored, running }: Shelf, failures: Record<string, Failure>): Library | null {
  if (!stored) return null;
  const stateOf = (id: TafsirId): BookState => {
    const [progress, failure] = [running[id], failures[id]];
    const file = stored.find(({ name }) => name === volumeName(id));
    if (progress) return { status: 'running', ...progress };
    if (file) return { status: 'ready', size: file.size };
    return failure ? { status: 'failed', failure } : { status: 'absent' };
  };
  return Object.fromEntries(TAFSIR_IDS.map((id) => [id, stateOf(id)])) as Library;
}

/** Where storage cannot be listed nothing is ready, and a download then reports the cause. */
async function refresh(): Promise<void> {
  useShelf.setState({ stored: await listStored().catch(() => []) });
}

export async function loadLibrary(): Promise<Library | null> {
  await refresh();
  return libraryOf(useShelf.getState(), useFailures.getState());
}

/** The state of each title, or null for the moment before it is known. */
export function useLibrary(): Library | null {
  const failures = useFailures();
  // Failures also change when a download ends in another tab.
  useEffect(() => void refresh(), [failures]);
  return libraryOf(useShelf(), failures);
}

export function readyBooks(library: Library): TafsirId[] {
  return TAFSIR_IDS.filter((id) => library[id].status === 'ready');
}

function setProgress(id: TafsirId, progress: Progress | undefined): void {
  const step = (of?: Progress): string | undefined => of && of.phase + Math.floor(of.fraction * 100);
  const { running } = useShelf.getState();
  if (step(running[id]) !== step(progress)) useShelf.setState({ running: { ...running, [id]: progress } });
}

/** Removes a title's files, of every format version. */
async function removeFiles(id: TafsirId, except?: string): Promise<void> {
  for (const { name } of await listStored()) {
    if (name.startsWith(volumePrefix(id)) && name !== except) await removeStored(name);
  }
}

export async function downloadTafsir(id: TafsirId): Promise<void> {
  if (controllers.has(id)) return;
  const controller = new AbortController();
  controllers.set(id, controller);
  setProgress(id, { phase: 'downloading', fraction: 0 });
  useFailures.update({ [id]: 'interrupted' });
  let failure: Failure | undefined;
  try {
    const { installTafsir } = await import('./install');
    await removeFiles(id, volumeName(id));
    await installTafsir(id, { signal: controller.signal, onProgress: (now) => setProgress(id, now) });
  } catch (error) {
    const fault = faultOf(error);
    failure = fault === 'cancelled' ? undefined : fault;
  }
  await refresh();
  useFailures.update({ [id]: failure });
  controllers.delete(id);
  setProgress(id, undefined);
}

export function cancelDownload(id: TafsirId): void {
  controllers.get(id)?.abort();
}

export async function deleteTafsir(id: TafsirId): Promise<void> {
  await removeFiles(id);
  useFailures.update({ [id]: undefined });
  await refresh();
}
