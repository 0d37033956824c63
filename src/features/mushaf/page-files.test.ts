import { act, renderHook, waitFor } from '@testing-library/react-native';

import { ensureFile } from '@/platform/files';
import { loadSaved } from '@/platform/saved';
import { memoryFiles, resetMemoryFiles } from '@/testing/memory-files';

import { pageAddress, publicAddresses } from './addresses';
import {
  deleteAllPages,
  downloadAllPages,
  pageFile,
  pausePageDownload,
  resumePageDownload,
  usePageDownload,
} from './page-files';
import { useReaderPreferences } from './preferences';
import { usePageImage } from './use-page-image';

const PNG = Buffer.from('89504e470d0a1a0a' + '00'.repeat(20) + '49454e44ae426082', 'hex');
const NEVER = new Promise(() => {});
const numberOf = (url) => Number(/(\d+)\.png$/.exec(url)[1]);
const stallFrom = (page) => (url) => ({ body: PNG, delay: numberOf(url) >= page ? NEVER : undefined });
const storedReaches = (count) => waitFor(() => expect(memoryFiles.stored.size).toBe(count));

beforeAll(loadSaved);
beforeEach(() => {
  pausePageDownload();
  resetMemoryFiles();
});

test('the address is a template', () => {
  expect(pageAddress(7, ' https://example.test/pages/{page}.png ')).toBe(
    'https://example.test/pages/007.png',
  );
  expect(() => pageAddress(7, 'https://example.test/pages')).toThrow('{page}');
  expect(new Set(publicAddresses()).size).toBe(604);
});

test.each([
  ['an error page', '<html>Sign in to this network to go on</html>'],
  ['a cut-off image', PNG.subarray(0, 30)],
  ['an empty answer', ''],
])('%s sent with status 200 never enters the cache', async (_name, body) => {
  memoryFiles.answer = () => ({ body });
  await expect(ensureFile(pageFile(1))).rejects.toMatchObject({ fault: 'damaged' });
  expect(memoryFiles.stored.size).toBe(0);
});

test('a paused download stays paused, and goes on without fetching a page twice', async () => {
  memoryFiles.answer = stallFrom(101);
  const first = downloadAllPages();
  await storedReaches(100);
  pausePageDownload();
  await first;
  resumePageDownload();
  expect(usePageDownload.getState()).toMatchObject({ running: false, fault: null });

  Object.assign(memoryFiles, { answer: () => ({ body: PNG }), requests: [] });
  await downloadAllPages();
  expect(memoryFiles.requests).toHaveLength(504);
  expect(usePageDownload.getState().stored).toEqual({ count: 604, bytes: 604 * PNG.length });
  expect(useReaderPreferences.getState().downloadingAll).toBe(false);

  await deleteAllPages();
  expect(usePageDownload.getState().stored).toEqual({ count: 0, bytes: 0 });
});

test('a full disk stops the download with that cause', async () => {
  Object.assign(memoryFiles, { answer: () => ({ body: PNG }), full: true });
  await downloadAllPages();
  expect(usePageDownload.getState()).toMatchObject({ running: false, fault: 'storageFull' });
  expect(memoryFiles.requests.length).toBeLessThan(10);
});

test('a page on screen goes ahead of the queue', async () => {
  memoryFiles.answer = (url) => ({ body: PNG, delay: numberOf(url) < 500 ? NEVER : undefined });
  void downloadAllPages();
  const { result } = await renderHook(() => usePageImage(500, true, true));
  await waitFor(() => expect(result.current.uri).toBe('memory:pages/500.png'));
  pausePageDownload();
});

test('a neighbour that failed tries again when it is turned to', async () => {
  memoryFiles.answer = () => null;
  const { result, rerender } = await renderHook((inView) => usePageImage(51, true, inView), {
    initialProps: false,
  });
  await waitFor(() => expect(result.current.lacking).toBe(true));
  memoryFiles.answer = () => ({ body: PNG });
  await rerender(true);
  await waitFor(() => expect(result.current).toMatchObject({ uri: 'memory:pages/051.png', lacking: false }));
});

test('a stored image that cannot be drawn is dropped, and text takes its place', async () => {
  memoryFiles.stored.set('pages/050.png', { bytes: PNG, savedAt: 0 });
  const { result } = await renderHook(() => usePageImage(50, true, true));
  await waitFor(() => expect(result.current).toMatchObject({ uri: 'memory:pages/050.png', uncached: false }));
  await act(() => result.current.reject());
  expect(result.current).toMatchObject({ uri: null, uncached: true, lacking: true });
  expect(memoryFiles.stored.size).toBe(0);
});
