import { listen, settle } from '@/testing/fake-playlist';
import { heard, install, launch, serveVerses, VERSE_MS, wholeVerse } from '@/testing/fake-playlist-app';
import { memoryFiles } from '@/testing/memory-files';

let app;
beforeEach(async () => void (app = await install()));

const portion = (division, number) => ({ reciter: app.currentReciter(), division, number });
const stored = () => [...memoryFiles.stored.keys()].map((key) => key.slice(-10, -4)).sort();
const IKHLAS = ['001001', '112001', '112002', '112003', '112004'];

test('a downloaded surah plays with no network, basmala and all, after a restart', async () => {
  await app.downloadPortion(portion('surah', 112));
  memoryFiles.answer = () => null;
  app = await launch();
  app.startDrill(app.drill('112:1', '112:4'));
  await listen();
  expect(heard()).toEqual(['1:1', '112:1', '112:2', '112:3', '112:4']);
});

test('a failed download says why, and a retry fetches only what is missing', async () => {
  memoryFiles.answer = (url) => (url.endsWith('112004.mp3') ? null : serveVerses(url));
  await app.downloadPortion(portion('surah', 112));
  expect(app.useTransfers.getState()['alafasy/surah/112']).toEqual({ state: 'failed', fault: 'network' });
  Object.assign(memoryFiles, { answer: serveVerses, requests: [] });
  await app.downloadPortion(portion('surah', 112));
  expect(memoryFiles.requests.filter((url) => url.endsWith('.mp3'))).toHaveLength(1);
  expect([stored(), app.useTransfers.getState()['alafasy/surah/112']]).toEqual([IKHLAS, undefined]);
});

test('cancelling leaves nothing, and lets the next download start', async () => {
  const never = { ...wholeVerse, delay: new Promise(() => {}) };
  memoryFiles.answer = (url) => (url.endsWith('113003.mp3') ? never : serveVerses(url));
  void app.downloadPortion(portion('surah', 113));
  const second = app.downloadPortion(portion('surah', 112));
  await settle();
  expect(app.useTransfers.getState()).toEqual({
    'alafasy/surah/113': { state: 'running', fraction: 5 / 6 },
    'alafasy/surah/112': { state: 'waiting' },
  });
  await app.removePortion(portion('surah', 113));
  await second;
  expect(stored()).toEqual(IKHLAS);
});

test('deleting a juz keeps the files of a surah in it that was chosen too', async () => {
  void app.downloadPortion(portion('surah', 112));
  await app.downloadPortion(portion('juz', 30));
  expect(stored()).toHaveLength(565);
  await app.removePortion(portion('juz', 30));
  expect(stored()).toEqual(IKHLAS);
});

test('the cap evicts the oldest played verses, and never a chosen one', async () => {
  await app.downloadPortion(portion('surah', 112));
  for (const key of ['2:2', '2:3', '2:4', '2:5']) {
    app.startDrill(app.drill(key, key));
    await listen();
  }
  await app.trimCache(2 * wholeVerse.body.length);
  expect(stored()).toEqual([...IKHLAS, '002004', '002005'].sort());
  expect(await app.measureAudio()).toMatchObject({
    chosenBytes: 5 * wholeVerse.body.length,
    automaticBytes: 2 * wholeVerse.body.length,
  });
});

test('listening trims a cache that is over its cap', async () => {
  const old = { bytes: { length: app.CACHE_CAP_BYTES }, savedAt: 1 };
  memoryFiles.stored.set('audio/husary/002282.mp3', old);
  app.playFrom(app.verse('2:2'));
  await listen(10 * VERSE_MS);
  expect(stored()).toContain('002002');
  expect(stored()).not.toContain('002282');
});

test('clearing the cache spares what is queued, which iOS would skip', async () => {
  app = await install('ios');
  app.startDrill(app.drill('2:2', '2:5'));
  await listen(100);
  await app.trimCache(0);
  await listen();
  expect(heard()).toEqual(['2:2', '2:3', '2:4', '2:5']);
});
