import { describeWithMirror } from '@/testing/mirror';

import { loadAllSeries, loadSeries } from './queries';

test('the sermons are there in every build, and an unknown series is not', async () => {
  const { lectures } = await loadSeries('sermons');
  expect(lectures).toHaveLength(8);
  expect(lectures[0]).toMatchObject({
    id: 'sermon-alzakah',
    title: { en: 'Zakah' },
    duration: 0,
    live: false,
  });
  expect(await loadSeries("' OR 1 --")).toBeNull();
});

describeWithMirror('the catalogue', () => {
  test('every lecture has an https address and a title of its own in each language', async () => {
    const all = await loadAllSeries();
    expect(all.map(({ size }) => size)).toEqual([19, 92, 36, 8]);
    for (const { id, size } of all) {
      const { lectures } = await loadSeries(id);
      expect(lectures.filter(({ url }) => !url.startsWith('https://'))).toEqual([]);
      expect(new Set(lectures.flatMap(({ title }) => [title.ar, title.en])).size).toBe(size * 2);
    }
  });

  test('each lesson on Juz Amma is named after its surah', async () => {
    const { lectures } = await loadSeries('tafsir-juz-amma-audio');
    expect(lectures.filter(({ title }) => !title.en.startsWith('Surah '))).toEqual([]);
    expect(lectures.at(-1).title).toEqual({ ar: 'سورة الناس', en: 'Surah An-Nas' });
  });
});
