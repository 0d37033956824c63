import { loadStories, loadStoriesByIds, loadStoryText } from './queries';

test('25 prophets are told in 74 passages, under ids that stay', async () => {
  const stories = await loadStories();
  expect(stories.flatMap(({ passages }) => passages)).toHaveLength(74);
  expect(stories.map(({ id, name }) => `${id} ${name.en.split(' ')[0]}`).join(', ')).toBe(
    '1 Adam, 2 Idris, 3 Nuh, 4 Hud, 5 Salih, 6 Ibrahim, 7 Lut, 8 Ismail, 9 Ishaq, 10 Yaqub, 11 Yusuf, ' +
      '12 Ayyub, 13 Shuayb, 14 Musa, 15 Harun, 16 Dhul-Kifl, 17 Dawud, 18 Sulayman, 19 Ilyas, 20 Al-Yasa, ' +
      '21 Yunus, 22 Zakariyya, 23 Yahya, 24 Isa, 25 Muhammad',
  );
});

test('each story names its prophet in its own verses', async () => {
  const spelling = { Idris: 'Idrees', Salih: 'Salih', Shuayb: "Shu'ayb", 'Dhul-Kifl': 'Dhul-Kifl' };
  for (const { id, name } of await loadStories()) {
    const { passages } = await loadStoryText(id);
    const english = passages.flatMap(({ verses }) => verses.map((verse) => verse.translation)).join(' ');
    expect(english).toContain(/\((.+)\)/.exec(name.en)?.[1] ?? spelling[name.en] ?? name.en);
  }
});

test('a passage holds the verses of its reference, and an unknown id finds nothing', async () => {
  const { passages } = await loadStoryText(2);
  expect(passages.map(({ verses }) => verses.map(({ verse }) => verse.key))).toEqual([
    ['19:56', '19:57'],
    ['21:85', '21:86'],
  ]);
  expect(await loadStoriesByIds([26])).toEqual([]);
  expect(await loadStoryText(0)).toBeNull();
});
