import { DownloadError, faultOfStatus, type ContentSource, type FileStore, type ReceivedFile } from './types';

const PREFIX = '/files/';

let opening: Promise<Cache> | undefined;

function cache(): Promise<Cache> {
  opening ??= caches.open('files');
  return opening;
}

async function find(key: string): Promise<Response | undefined> {
  return (await cache()).match(PREFIX + key);
}

function received(blob: Blob): ReceivedFile {
  return {
    size: blob.size,
    read: async (start, end) => new Uint8Array(await blob.slice(start, end).arrayBuffer()),
    async keep(key) {
      const headers = { 'content-length': String(blob.size), 'saved-at': String(Date.now()) };
      await (await cache()).put(PREFIX + key, new Response(blob, { headers })).catch(() => {
        throw new DownloadError('storageFull');
      });
    },
    discard: () => undefined,
  };
}

export const contentSource: ContentSource = {
  async receive(url, { signal, onProgress }) {
    // The browser's own cache would hold a second copy, and give a damaged one back on retry.
    const response = await fetch(url, { signal, cache: 'no-store', referrerPolicy: 'no-referrer' });
    if (!response.ok || !response.body) throw new DownloadError(faultOfStatus(response.status));
    const reader = response.body.getReader();
    const chunks: Uint8Array<ArrayBuffer>[] = [];
    let size = 0;
    for (let next = await reader.read(); !next.done; next = await reader.read()) {
      chunks.push(next.value);
      onProgress((size += next.value.length));
    }
    return received(new Blob(chunks, { type: response.headers.get('content-type') ?? '' }));
  },
};

export const fileStore: FileStore = {
  has: async (key) => (await find(key)) !== undefined,
  async open(key) {
    const blob = await (await find(key))?.blob();
    if (!blob) return null;
    const uri = URL.createObjectURL(blob);
    return { uri, release: () => URL.revokeObjectURL(uri) };
  },
  async read(key) {
    const buffer = await (await find(key))?.arrayBuffer();
    return buffer ? new Uint8Array(buffer) : null;
  },
  async list(folder) {
    const keys = (await (await cache()).keys())
      .map(({ url }) => new URL(url).pathname.slice(PREFIX.length))
      .filter((key) => key.startsWith(`${folder}/`));
    return Promise.all(
      keys.map(async (key) => {
        const headers = (await find(key))?.headers;
        return {
          key,
          size: Number(headers?.get('content-length') ?? 0),
          savedAt: Number(headers?.get('saved-at') ?? 0),
        };
      }),
    );
  },
  async remove(key) {
    await (await cache()).delete(PREFIX + key);
  },
};
