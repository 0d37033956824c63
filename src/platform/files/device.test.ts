import { mkdirSync, readdirSync, writeFileSync } from 'node:fs';

import { device } from '@/testing/fake-expo-file-system';

const { contentSource, fileStore } = jest.requireActual('./device');

const body = new Uint8Array([1, 2, 3, 4, 5]);
const incoming = `${device.root}/cache/incoming`;
const receive = (onProgress = jest.fn()) =>
  contentSource.receive('mem://a', { signal: new AbortController().signal, onProgress });

test('a download replaces what a killed run left, and can be read, kept, listed and removed', async () => {
  mkdirSync(incoming, { recursive: true });
  writeFileSync(`${incoming}/1`, 'half');
  device.answer = () => ({ body });
  const progress = jest.fn();
  const file = await receive(progress);
  expect([file.size, await file.read(3, 5), progress.mock.calls]).toEqual([5, body.slice(3), [[5]]]);

  await file.keep('audio/x/1.mp3');
  file.discard();
  expect(await fileStore.read('audio/x/1.mp3')).toEqual(body);
  expect((await fileStore.open('audio/x/1.mp3')).uri).toMatch(/^file:.*document\/files\/audio\/x\/1\.mp3$/);
  expect(await fileStore.list('audio')).toEqual([
    { key: 'audio/x/1.mp3', size: 5, savedAt: expect.any(Number) },
  ]);

  await fileStore.remove('audio/x/1.mp3');
  await fileStore.remove('audio/x/1.mp3');
  expect([await fileStore.open('audio/x/1.mp3'), await fileStore.list('other')]).toEqual([null, []]);
});

test.each([
  ['missing', { status: 404 }, 1e10],
  ['network', { status: 500 }, 1e10],
  ['network', { body, cutAt: 2 }, 1e10],
  ['storageFull', { body, cutAt: 2, message: 'write failed: ENOSPC (No space left on device)' }, 1e10],
  ['storageFull', { body, cutAt: 2, message: 'تعذر حفظ الملف' }, 0],
])('a failed download is "%s" and leaves no partial file', async (fault, answer, freeBytes) => {
  Object.assign(device, { answer: () => answer, freeBytes });
  await expect(receive()).rejects.toMatchObject({ fault });
  expect(readdirSync(incoming)).toEqual([]);
});
