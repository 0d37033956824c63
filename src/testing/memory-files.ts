// The ContentSource and FileStore that every jest test gets: fixtures served from memory.
import { DownloadError, faultOfStatus } from '@/platform/files/types';

interface Answer {
  body?: Uint8Array | string;
  status?: number;
  /** Milliseconds, or a promise, to wait before answering. */
  delay?: number | Promise<unknown>;
  /** The connection drops after this many bytes. */
  dropAt?: number;
}

const initial = () => ({
  /** Tests replace it. Null is a lost network. */
  answer: (_url: string): Answer | null => ({ status: 404 }),
  requests: [] as string[],
  stored: new Map<string, { bytes: Uint8Array; savedAt: number }>(),
  full: false,
});

/** It outlives `jest.resetModules`, so that a test can restart the app over the same files. */
export const memoryFiles: ReturnType<typeof initial> = (globalThis.memoryFiles ??= initial());

export function resetMemoryFiles() {
  Object.assign(memoryFiles, initial());
}

function wait(delay, signal) {
  return new Promise((resolve, reject) => {
    signal.addEventListener('abort', () => reject(new DownloadError('network')));
    if (typeof delay === 'number') setTimeout(resolve, delay);
    else Promise.resolve(delay).then(resolve);
  });
}

export const contentSource = {
  async receive(url, { signal, onProgress }) {
    memoryFiles.requests.push(url);
    const answer = memoryFiles.answer(url);
    if (!answer) throw new DownloadError('network');
    const { body = '', status = 200, delay, dropAt } = answer;
    await wait(delay, signal);
    if (status >= 300) throw new DownloadError(faultOfStatus(status));
    const bytes = typeof body === 'string' ? new TextEncoder().encode(body) : new Uint8Array(body);
    onProgress(dropAt ?? bytes.length);
    if (dropAt !== undefined) throw new DownloadError('network');
    return {
      size: bytes.length,
      read: async (start, end) => bytes.subarray(start, end),
      async keep(key) {
        if (memoryFiles.full) throw new DownloadError('storageFull');
        memoryFiles.stored.set(key, { bytes, savedAt: Date.now() });
      },
      discard() {},
    };
  },
};

export const fileStore = {
  has: async (key) => memoryFiles.stored.has(key),
  open: async (key) => (memoryFiles.stored.has(key) ? { uri: `memory:${key}`, release() {} } : null),
  read: async (key) => memoryFiles.stored.get(key)?.bytes ?? null,
  list: async (folder) =>
    [...memoryFiles.stored]
      .filter(([key]) => key.startsWith(`${folder}/`))
      .map(([key, { bytes, savedAt }]) => ({ key, size: bytes.length, savedAt })),
  remove: async (key) => void memoryFiles.stored.delete(key),
};
