import { volumes } from '@generated/volumes';

import { engine } from './engine';
import type { Draft, SqlValue, StoredVolume } from './types';

export type { Draft, SqlValue, StoredVolume };

export type VolumeName = keyof typeof volumes;

const attached = new Map<string, Promise<void>>();

/** A failure is not remembered, so the next use tries again. */
function attachOnce(name: string, attach: () => Promise<void>): Promise<void> {
  const opening =
    attached.get(name) ??
    attach().catch((error: unknown) => {
      attached.delete(name);
      throw error;
    });
  attached.set(name, opening);
  return opening;
}

/** Opens a volume ahead of its first query. */
export function openVolume(name: VolumeName): Promise<void> {
  return attachOnce(name, () => engine.attachBundled(name, volumes[name]));
}

/** Reads bundled content. Table names are unique across volumes, so SQL needs no schema prefix. */
export async function query<Row>(volume: VolumeName, sql: string, params: SqlValue[] = []): Promise<Row[]> {
  await openVolume(volume);
  return engine.all<Row>(sql, params);
}

/** Reads a volume that the app stored. These share table names, so SQL prefixes them with the volume's. */
export async function queryStored<Row>(name: string, sql: string, params: SqlValue[] = []): Promise<Row[]> {
  await attachOnce(name, () => engine.attachStored(name));
  return engine.all<Row>(sql, params);
}

export function listStored(): Promise<StoredVolume[]> {
  return engine.listStored();
}

export async function removeStored(name: string): Promise<void> {
  const opening = attached.get(name);
  attached.delete(name);
  await opening?.then(
    () => engine.all('DETACH ?', [name]),
    () => undefined,
  );
  await engine.removeStored(name);
}

/** Writes a new volume in one transaction. If `fill` throws, or the app is killed, nothing of it stays. */
export async function storeVolume(name: string, fill: (run: Draft['run']) => Promise<void>): Promise<void> {
  const draft = await engine.startDraft(name);
  try {
    // A failed draft is deleted whole, so it needs no journal.
    await draft.run('PRAGMA journal_mode = OFF; BEGIN');
    await fill(draft.run);
    await draft.run('COMMIT');
    await removeStored(name);
    await draft.keep();
  } finally {
    await draft.discard();
  }
}
