import { Gunzip } from 'fflate';

import { VERSE_COUNT } from '@/lib/quran';
import { searchKey, type Script } from '@/lib/search-key';
import { storeVolume, type Draft, type SqlValue } from '@/platform/database';
import { contentAddress, DownloadError, receiveFile, type ReceivedFile } from '@/platform/files';

import { BOOKS, downloadSize, type TafsirBook, type TafsirId } from './books';
import { createGrouper, readRows, type Entry } from './entries';
import { TAFSIR_SCHEMA, volumeName } from './volume';

export interface Progress {
  phase: 'downloading' | 'preparing';
  fraction: number;
}

interface Job {
  signal: AbortSignal;
  onProgress: (progress: Progress) => void;
}

const LANES = 3;
/** Work is cut into steps of about this size, and the screen gets a turn after each. */
const STEP_CHARACTERS = 24_000;
const STEP_GZIP_BYTES = 16_000;

/** Fills `received` as files arrive, so that the caller can discard them whatever happens. */
async function receiveAll(book: TafsirBook, received: ReceivedFile[], job: Job): Promise<void> {
  const total = downloadSize(book);
  const queue = [...book.files.entries()];
  const lanes = new AbortController();
  const stop = (): void => lanes.abort();
  job.signal.addEventListener('abort', stop);
  let arrived = 0;
  let failure: unknown;

  async function lane(): Promise<void> {
    for (let next = queue.shift(); next; next = queue.shift()) {
      const [index, { url, size }] = next;
      let counted = 0;
      const onProgress = (bytes: number): void => {
        if (bytes > size) fail(new DownloadError('damaged'));
        arrived += bytes - counted;
        counted = bytes;
        job.onProgress({ phase: 'downloading', fraction: Math.min(1, arrived / total) });
      };
      const file = await receiveFile(contentAddress(url), { signal: lanes.signal, onProgress });
      received[index] = file;
      if (file.size !== size) throw new DownloadError('damaged');
    }
  }
  function fail(error: unknown): void {
    failure ??= error;
    stop();
  }

  if (job.signal.aborted) stop();
  await Promise.all(Array.from({ length: LANES }, () => lane().catch(fail)));
  if (failure) throw failure;
}

async function readText(file: ReceivedFile, gzipped: boolean): Promise<string> {
  const decoder = new TextDecoder();
  if (!gzipped) return decoder.decode(await file.read(0, file.size));
  let text = '';
  const gunzip = new Gunzip((bytes, last) => (text += decoder.decode(bytes, { stream: !last })));
  for (let start = 0; start < file.size; start += STEP_GZIP_BYTES) {
    const end = Math.min(file.size, start + STEP_GZIP_BYTES);
    gunzip.push(await file.read(start, end), end === file.size);
  }
  return text;
}

function insert(run: Draft['run'], table: string, rows: SqlValue[][]): Promise<void> {
  const values = rows.map((row) => `(${row.map(() => '?')})`);
  return run(`INSERT INTO ${table} VALUES ${values}`, rows.flat());
}

async function write(run: Draft['run'], entries: Entry[], script: Script): Promise<void> {
  const texts = entries.map(({ from, to, text }) => [from.id, to.id, text]);
  const keys = entries.map(({ from, text }) => [from.id, searchKey(text, script)]);
  await insert(run, 'tafsir_entry', texts);
  await insert(run, 'tafsir_search', keys);
}

async function fill(run: Draft['run'], book: TafsirBook, received: ReceivedFile[], job: Job): Promise<void> {
  await run(TAFSIR_SCHEMA);
  const grouper = createGrouper();
  let step: Entry[] = [];
  let characters = 0;
  for (const [index, file] of received.entries()) {
    const json: unknown = JSON.parse(await readText(file, book.files[index]?.url.endsWith('.gz') ?? false));
    for (const row of readRows(book.layout, json)) {
      const entry = grouper.add(row);
      if (!entry) continue;
      step.push(entry);
      characters += entry.text.length;
      if (characters < STEP_CHARACTERS) continue;
      await write(run, step, book.script);
      step = [];
      characters = 0;
      if (job.signal.aborted) throw new DownloadError('cancelled');
      job.onProgress({ phase: 'preparing', fraction: row.verse.id / VERSE_COUNT });
    }
  }
  await write(run, [...step, grouper.end()], book.script);
}

/** SQLite, the file system and browsers each name a full disk in their own words. */
const FULL = /disk is full|SQLITE_FULL|ENOSPC|No space left|quota/i;

/** Downloads, checks and stores a tafsir. It rejects with a DownloadError and then leaves nothing behind. */
export async function installTafsir(id: TafsirId, job: Job): Promise<void> {
  const book = BOOKS[id];
  const received: ReceivedFile[] = [];
  try {
    await receiveAll(book, received, job);
    job.onProgress({ phase: 'preparing', fraction: 0 });
    await storeVolume(volumeName(id), (run) => fill(run, book, received, job));
  } catch (error) {
    if (error instanceof DownloadError) throw error;
    throw new DownloadError(FULL.test(String(error)) ? 'storageFull' : 'damaged');
  } finally {
    received.forEach((file) => file.discard());
  }
}
