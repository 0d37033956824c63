import type { DownloadFault } from '@/platform/files';

import type { Reciter } from './reciters';

const retried = new Set<Reciter>();

/**
 * A file that ends inside a frame is taken to be cut off, but some encoders end every file so. A user's retry
 * after such a refusal settles it for that reciter until the app closes; otherwise there would be no way on.
 */
export function noteRetry(reciter: Reciter, fault: DownloadFault | null): void {
  if (fault === 'damaged') retried.add(reciter);
}

export function allowsRaggedEnds(reciter: Reciter): boolean {
  return retried.has(reciter);
}
