import { loadVerses } from '@/features/quran/verse-text';
import { verseWords } from '@/lib/verse-cells';
import { listen, settle } from '@/testing/fake-playlist';
import { heard, install, serveVerses } from '@/testing/fake-playlist-app';
import { memoryFiles } from '@/testing/memory-files';
import { describeWithMirror, readMirrored } from '@/testing/mirror';

import { WHOLE_QURAN } from './drill';
import { reciterById } from './reciters';
import { indexTimings, readTiming } from './timings';

test('splitting a verse into words loses no character', async () => {
  const verses = await loadVerses(WHOLE_QURAN);
  expect(
    verses.filter(({ text }) => verseWords(text).join(' ') !== text).map(({ verse }) => verse.key),
  ).toEqual([]);
});

describeWithMirror('published timings', () => {
  test.each(['alafasy', 'minshawi-mujawwad'])('those of %s fit all but a few verses', async (id) => {
    const index = indexTimings(JSON.parse(readMirrored(reciterById(id).timingsUrl).toString()));
    const verses = await loadVerses(WHOLE_QURAN);
    const unfit = verses.filter(
      ({ verse, text }) => !readTiming(index.get(verse.key), verseWords(text).length),
    );
    expect(unfit.length).toBeLessThanOrEqual(11);
  });
});

describe('while 1:2, of four words, plays', () => {
  const segments = [
    [0, 1, 100, 500],
    [1, 3, 600, 1500],
    [3, 4, 1600, 2200],
  ];
  const entry = (fields) => ({
    body: JSON.stringify([null, { surah: 'x' }, { surah: 1, ayah: 2, ...fields }]),
  });
  let app;

  async function start(timings) {
    app = await install();
    memoryFiles.answer = (url) => (url.endsWith('.json') ? timings : serveVerses(url));
    app.startDrill(app.drill('1:2', '1:2'));
    await settle();
  }
  async function marksAfter(ms) {
    await listen(ms);
    const { shaded, words } = app.state();
    return [shaded?.key ?? null, words && [words.first, words.end]];
  }

  test('the marker follows the sound, a seek and its switch', async () => {
    await start(entry({ segments }));
    expect(await marksAfter(50)).toEqual(['1:2', null]);
    expect(await marksAfter(500)).toEqual(['1:2', [0, 1]]);
    expect(await marksAfter(100)).toEqual(['1:2', [1, 3]]);
    app.seekTo(1700);
    expect(await marksAfter(0)).toEqual(['1:2', [3, 4]]);
    app.usePreferences.update({ markWords: false });
    expect(await marksAfter(0)).toEqual(['1:2', null]);
  });

  test('a verse span shades from its start up to its end', async () => {
    await start(entry({ startMs: 200, endMs: 2000 }));
    const shaded = [];
    for (const ms of [199, 1, 1799, 1]) shaded.push((await marksAfter(ms))[0]);
    expect(shaded).toEqual([null, '1:2', '1:2', null]);
  });

  test.each([
    ['are missing', { status: 404 }],
    ['never arrive', { delay: new Promise(() => {}) }],
    ['are not JSON', { body: '<html>' }],
    ['lack segments', entry({})],
    ['count other words', entry({ segments: segments.slice(0, 2) })],
    ['outlast the file', entry({ segments: [[0, 4, 0, 9000]] })],
    ['count from the start of the surah', entry({ startMs: 5200, endMs: 9000 })],
  ])('timings that %s cost only the marker', async (_name, timings) => {
    await start(timings);
    expect(await marksAfter(700)).toEqual(['1:2', null]);
    expect(heard()).toEqual(['1:2']);
  });
});
