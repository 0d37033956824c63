import { useLoaded } from '@/components/loaded';

import { measureAudio, type AudioUsage } from './audio-cache';
import { useAudioRevision } from './downloader';

const measureAt = (_revision: number): Promise<AudioUsage> => measureAudio();

/** What the stored audio takes, measured again after each change. Undefined while it is being measured. */
export function useAudioUsage(): AudioUsage | undefined {
  return useLoaded(measureAt, useAudioRevision()).data;
}
