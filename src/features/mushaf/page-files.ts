import { create } from 'zustand';

import { sequence } from '@/lib/numbers';
import { PAGE_COUNT } from '@/lib/quran';
import {
  contentAddress,
  ensureFiles,
  faultOf,
  fileStore,
  type DownloadFault,
  type ReceivedFile,
  type RemoteFile,
} from '@/platform/files';

import { paddedPage, pageAddress } from './addresses';
import { useReaderPreferences } from './preferences';

const FOLDER = 'pages';
const PNG_START = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
/** "IEND" and its checksum. */
const PNG_END = [0x49, 0x45, 0x4e, 0x44, 0xae, 0x42, 0x60, 0x82];

async function isWholePng(file: ReceivedFile): Promise<boolean> {
  const holds = async (start: number, bytes: number[]): Promise<boolean> =>
    (await file.read(start, start + bytes.length)).join() === bytes.join();
  return (
    file.size > PNG_START.length + PNG_END.length &&
    (await holds(0, PNG_START)) &&
    holds(file.size - PNG_END.length, PNG_END)
  );
}

export function pageFile(page: number): RemoteFile {
  return {
    key: `${FOLDER}/${paddedPage(page)}.png`,
    url: contentAddress(pageAddress(page)),
    isWhole: isWholePng,
  };
}

interface PageDownload {
  /** Null until the files have been counted. `bytes` is as of the last count. */
  stored: { count: number; bytes: number } | null;
  running: boolean;
  fault: DownloadFault | null;
}

export const usePageDownload = create<PageDownload>(() => ({ stored: null, running: false, fault: null }));

let current: AbortController | null = null;

/** Returns the keys of the stored pages. */
export async function countStoredPages(): Promise<Set<string>> {
  const files = await fileStore.list(FOLDER);
  const bytes = files.reduce((sum, { size }) => sum + size, 0);
  usePageDownload.setState({ stored: { count: files.length, bytes } });
  return new Set(files.map(({ key }) => key));
}

/** Starts, resumes or retries. After a failure the wish stays saved, so the next start of the app tries again. */
export async function downloadAllPages(): Promise<void> {
  if (current) return;
  const run = (current = new AbortController());
  useReaderPreferences.update({ downloadingAll: true });
  usePageDownload.setState({ running: true, fault: null });
  let fault: DownloadFault | null = null;
  try {
    const had = await countStoredPages();
    const missing = sequence(1, PAGE_COUNT)
      .map(pageFile)
      .filter(({ key }) => !had.has(key));
    await ensureFiles(missing, run.signal, (added) => {
      if (current !== run) return;
      usePageDownload.setState(({ stored }) => ({
        stored: { count: had.size + added, bytes: stored?.bytes ?? 0 },
      }));
    });
    await countStoredPages();
  } catch (error) {
    fault = faultOf(error);
  }
  if (current !== run) return;
  current = null;
  if (!fault) useReaderPreferences.update({ downloadingAll: false });
  usePageDownload.setState({ running: false, fault });
}

export function pausePageDownload(): void {
  current?.abort();
  current = null;
  useReaderPreferences.update({ downloadingAll: false });
  usePageDownload.setState({ running: false, fault: null });
}

/** Goes on with a download that the closing of the app cut short. */
export function resumePageDownload(): void {
  if (useReaderPreferences.getState().downloadingAll) void downloadAllPages();
}

export async function deleteAllPages(): Promise<void> {
  pausePageDownload();
  const files = await fileStore.list(FOLDER);
  await Promise.all(files.map(({ key }) => fileStore.remove(key)));
  await countStoredPages();
}
