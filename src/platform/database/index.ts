import { volumes } from '@generated/volumes';

import { engine } from './engine';
import type { SqlValue } from './types';

export type VolumeName = keyof typeof volumes;

const attached = new Map<VolumeName, Promise<void>>();

/** Opens a volume ahead of its first query. A failure is not remembered, so the next use tries again. */
export function openVolume(name: VolumeName): Promise<void> {
  const opening =
    attached.get(name) ??
    engine.attachBundled(name, volumes[name]).catch((error: unknown) => {
      attached.delete(name);
      throw error;
    });
  attached.set(name, opening);
  return opening;
}

/** Reads bundled content. Table names are unique across volumes, so SQL needs no schema prefix. */
export async function query<Row>(volume: VolumeName, sql: string, params: SqlValue[] = []): Promise<Row[]> {
  await openVolume(volume);
  return engine.all<Row>(sql, params);
}
