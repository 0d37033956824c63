import type { DownloadFault } from '@/platform/files/types';

import type { Drill } from './drill';
import type { Cue } from './order';
import type { Reciter } from './reciters';

export interface Run {
  setPlaying(playing: boolean): void;
  seek(positionMs: number): void;
  close(): void;
}

export function startRun(
  _drill: Drill,
  _first: Cue,
  _reciter: Reciter,
  _halt: (at: Cue | null, fault?: DownloadFault) => void,
): Run {
  throw new Error('The playlist is not connected yet');
}
