// Where a browser keeps stored volumes. The page and the worker both use it.
import type { StoredVolume } from './types';

const PREFIX = '/volumes/';

const cache = (): Promise<Cache> => caches.open('volumes');

export async function readCached(name: string): Promise<Response | undefined> {
  return (await cache()).match(PREFIX + name);
}

export async function putCached(name: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
  const headers = { 'content-length': String(bytes.length) };
  await (await cache()).put(PREFIX + name, new Response(bytes, { headers }));
}

export async function removeCached(name: string): Promise<void> {
  await (await cache()).delete(PREFIX + name);
}

export async function listCached(): Promise<StoredVolume[]> {
  const names = (await (await cache()).keys()).map(({ url }) => new URL(url).pathname.slice(PREFIX.length));
  return Promise.all(
    names.map(async (name) => ({
      name,
      size: Number((await readCached(name))?.headers.get('content-length')),
    })),
  );
}
