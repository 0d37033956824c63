import * as z from 'zod/mini';
import { create } from 'zustand';

import type { PlayStatus } from '@/features/player/now-playing';
import type { Language } from '@/locales';
import { createSavedMap } from '@/platform/saved';

/** A lecture, or a station if it is live. */
export interface Stream {
  id: string;
  /** The public address. */
  url: string;
  title: Record<Language, string>;
  /** A lecture's series. */
  source?: Record<Language, string>;
  live: boolean;
  /** In seconds, or 0 where it is not known before playing. */
  duration: number;
}

export interface StreamState {
  stream: Stream | null;
  status: PlayStatus;
  position: number;
  duration: number;
}

export const IDLE: StreamState = { stream: null, status: 'paused', position: 0, duration: 0 };

export const useStream = create<StreamState>(() => IDLE);

/** The status of one lecture or station, or null unless it is the one in the player. */
export function useStreamStatus(id: string): PlayStatus | null {
  return useStream(({ stream, status }) => (stream?.id === id ? status : null));
}

/** Where each lecture was left, in whole seconds. */
export const useListened = createSavedMap({
  name: 'listened',
  version: 1,
  item: z.object({ position: z.int().check(z.gte(0)), finished: z.boolean() }),
});
