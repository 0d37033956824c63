import { memoryFiles, resetMemoryFiles } from '@/testing/memory-files';

import { ensureFile, ensureFiles, STALL_MS } from '.';

const remote = (name) => ({
  key: `f/${name}`,
  url: `mem://${name}`,
  isWhole: async ({ size }) => size === 4,
});
const never = new Promise(() => undefined);

beforeEach(() => {
  jest.useFakeTimers();
  resetMemoryFiles();
  memoryFiles.answer = () => ({ body: 'good' });
});

test('a file is fetched once, however many ask and however often', async () => {
  await Promise.all([ensureFile(remote('a')), ensureFile(remote('a'))]);
  await ensureFile(remote('a'));
  expect(memoryFiles.requests).toEqual(['mem://a']);
});

test.each([
  ['network', null],
  ['network', { body: 'good', dropAt: 2 }],
  ['network', { status: 503 }],
  ['missing', { status: 404 }],
  ['damaged', { body: '<html>Sign in</html>' }],
])('the fault is %s for %j, nothing is stored, and a retry works', async (fault, answer) => {
  memoryFiles.answer = () => answer;
  await expect(ensureFile(remote('a'))).rejects.toMatchObject({ fault });
  expect(memoryFiles.stored.size).toBe(0);
  memoryFiles.answer = () => ({ body: 'good' });
  await ensureFile(remote('a'));
  expect([...memoryFiles.stored.keys()]).toEqual(['f/a']);
});

test('a silent server is a network fault', async () => {
  memoryFiles.answer = () => ({ delay: never });
  const outcome = ensureFile(remote('a')).catch((error) => error.fault);
  await jest.advanceTimersByTimeAsync(STALL_MS);
  expect(await outcome).toBe('network');
});

test('one caller cancelling leaves the transfer to the other; the last one ends it', async () => {
  memoryFiles.answer = () => ({ body: 'good', delay: 100 });
  const leaver = new AbortController();
  const left = ['a', 'b'].map((name) =>
    ensureFile(remote(name), leaver.signal).catch((error) => error.fault),
  );
  const stayed = ensureFile(remote('a'));
  await jest.advanceTimersByTimeAsync(50);
  leaver.abort();
  await jest.advanceTimersByTimeAsync(50);
  await stayed;
  expect(await Promise.all(left)).toEqual(['cancelled', 'cancelled']);
  expect([...memoryFiles.stored.keys()]).toEqual(['f/a']);
});

test('a file that is needed now does not wait for a bulk download', async () => {
  memoryFiles.answer = (url) => ({ body: 'good', delay: url.endsWith('z') ? undefined : never });
  const bulk = new AbortController();
  const outcome = ensureFiles([...'abcdez'].map(remote), bulk.signal, jest.fn()).catch(
    (error) => error.fault,
  );
  await ensureFile(remote('z'));
  expect([...memoryFiles.stored.keys()]).toEqual(['f/z']);
  bulk.abort();
  expect(await outcome).toBe('cancelled');
});

test('a bulk download stops on a full disk and later skips what it has', async () => {
  const files = [...'abcdefghij'].map(remote);
  const { signal } = new AbortController();
  const fillAtThree = (count) => (memoryFiles.full = count >= 3);
  await expect(ensureFiles(files, signal, fillAtThree)).rejects.toMatchObject({ fault: 'storageFull' });
  const missing = files.length - memoryFiles.stored.size;
  Object.assign(memoryFiles, { full: false, requests: [] });
  await ensureFiles(files, signal, jest.fn());
  expect([memoryFiles.requests.length, memoryFiles.stored.size]).toEqual([missing, files.length]);
});
