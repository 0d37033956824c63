import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { rehost } from '../../src/lib/rehost';

/** Files of one public source, each fixed by its size and hash. */
export interface Pin {
  name: string;
  base: string;
  files: Record<string, { size: number; sha256: string }>;
}

export interface SourceSettings {
  mirror: string | null;
  baseUrl: string | undefined;
  cache: string;
  /** How long a host may stay silent. */
  patienceMs: number;
}

/** A source that could not be had. The build goes on without it; a wrong file is never excused so. */
export class UnreachableError extends Error {}

export interface Sources {
  /** The file as it is now, unchecked. */
  fetch(url: string): Promise<Buffer>;
  /** A pinned JSON file, checked and cached. */
  json<T>(pin: Pin, file: string): Promise<T>;
}

export function sha256(data: Uint8Array | string): string {
  return createHash('sha256').update(data).digest('hex');
}

export function createSources({ mirror, baseUrl, cache, patienceMs }: SourceSettings): Sources {
  const deadHosts = new Set<string>();

  async function download(url: string): Promise<Buffer> {
    const { host } = new URL(url);
    if (deadHosts.has(host)) throw new UnreachableError(`${host} does not answer`);
    const abort = new AbortController();
    const silence = setTimeout(() => abort.abort(), patienceMs);
    try {
      const response = await fetch(url, { signal: abort.signal });
      if (!response.ok || !response.body) throw new UnreachableError(`${url} answers ${response.status}`);
      const chunks: Uint8Array[] = [];
      for await (const chunk of response.body) {
        chunks.push(chunk);
        silence.refresh();
      }
      return Buffer.concat(chunks);
    } catch (error) {
      if (error instanceof UnreachableError) throw error;
      deadHosts.add(host);
      throw new UnreachableError(`${host} does not answer`);
    } finally {
      clearTimeout(silence);
    }
  }

  async function fetchSource(url: string): Promise<Buffer> {
    if (mirror === null) return download(rehost(url, baseUrl));
    const file = rehost(url, mirror);
    if (!existsSync(file)) throw new UnreachableError(`the mirror has no ${file}`);
    return readFile(file);
  }

  async function pinned(pin: Pin, file: string): Promise<Buffer> {
    const expected = pin.files[file]?.sha256;
    if (expected === undefined) throw new Error(`${pin.name}: ${file} is not pinned`);
    const cached = path.join(cache, expected);
    const kept = existsSync(cached) ? await readFile(cached) : null;
    if (kept && sha256(kept) === expected) return kept;

    const bytes = await fetchSource(pin.base + file);
    if (sha256(bytes) !== expected) {
      throw new Error(`${pin.name}: ${file} has SHA-256 ${sha256(bytes)}, but ${expected} is pinned`);
    }
    await mkdir(cache, { recursive: true });
    await writeFile(`${cached}.part`, bytes);
    await rename(`${cached}.part`, cached);
    return bytes;
  }

  return {
    fetch: fetchSource,
    json: async (pin, file) => JSON.parse(new TextDecoder().decode(await pinned(pin, file))),
  };
}
