import { contentSource, fileStore } from './device';
import { DownloadError, faultOf, type ReceivedFile, type Transfer } from './types';

export { contentAddress } from './address';
export { fileStore } from './device';
export * from './types';

/** A transfer that brings no byte for this long has failed. */
export const STALL_MS = 15_000;
const BULK_LANES = 3;

export interface RemoteFile {
  key: string;
  /** The final address: pass a public one through `contentAddress`. */
  url: string;
  /** Keeps cut-off files and error pages out of the cache. */
  isWhole(file: ReceivedFile): Promise<boolean>;
}

/** Downloads to a temporary file, which the caller must keep or discard. */
export async function receiveFile(url: string, { signal, onProgress }: Transfer = {}): Promise<ReceivedFile> {
  if (signal?.aborted) throw new DownloadError('cancelled');
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  let stall = setTimeout(abort, STALL_MS);
  signal?.addEventListener('abort', abort);
  try {
    return await contentSource.receive(url, {
      signal: controller.signal,
      onProgress(bytes) {
        clearTimeout(stall);
        stall = setTimeout(abort, STALL_MS);
        onProgress?.(bytes);
      },
    });
  } catch (error) {
    throw new DownloadError(signal?.aborted ? 'cancelled' : faultOf(error));
  } finally {
    clearTimeout(stall);
    signal?.removeEventListener('abort', abort);
  }
}

async function download(remote: RemoteFile, signal: AbortSignal): Promise<void> {
  if (await fileStore.has(remote.key)) return;
  const file = await receiveFile(remote.url, { signal });
  try {
    if (!(await remote.isWhole(file))) throw new DownloadError('damaged');
    if (signal.aborted) throw new DownloadError('cancelled');
    await file.keep(remote.key);
  } finally {
    file.discard();
  }
}

interface SharedDownload {
  done: Promise<void>;
  controller: AbortController;
  waiters: number;
}

const running = new Map<string, SharedDownload>();

function join(remote: RemoteFile): SharedDownload {
  let shared = running.get(remote.key);
  if (!shared || shared.controller.signal.aborted) {
    const controller = new AbortController();
    const done = download(remote, controller.signal).finally(() => {
      if (running.get(remote.key)?.controller === controller) running.delete(remote.key);
    });
    shared = { done, controller, waiters: 0 };
    running.set(remote.key, shared);
  }
  shared.waiters += 1;
  return shared;
}

/**
 * Resolves once the file is in the store. It starts at once, ahead of any bulk download. Callers who want
 * the same file share one transfer, which stops when the last of them cancels.
 */
export function ensureFile(remote: RemoteFile, signal?: AbortSignal): Promise<void> {
  if (signal?.aborted) return Promise.reject(new DownloadError('cancelled'));
  const shared = join(remote);
  return new Promise((resolve, reject) => {
    const leave = (): void => {
      if (--shared.waiters === 0) shared.controller.abort();
      reject(new DownloadError('cancelled'));
    };
    signal?.addEventListener('abort', leave);
    shared.done.then(resolve, reject).finally(() => signal?.removeEventListener('abort', leave));
  });
}

/** Stores many files, a few at a time and in order. It stops at the first failure; a rerun skips what it has. */
export async function ensureFiles(
  remotes: readonly RemoteFile[],
  signal: AbortSignal,
  onStored: (count: number) => void,
): Promise<void> {
  let next = 0;
  let stored = 0;
  let failure: DownloadError | undefined;
  const lane = async (): Promise<void> => {
    for (let remote = remotes[next++]; remote && !failure; remote = remotes[next++]) {
      await ensureFile(remote, signal).then(
        () => onStored(++stored),
        (error: unknown) => (failure ??= new DownloadError(faultOf(error))),
      );
    }
  };
  await Promise.all(Array.from({ length: BULK_LANES }, lane));
  if (failure) throw failure;
}
