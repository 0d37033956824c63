import fc from 'fast-check';

import { sequence } from '@/lib/numbers';
import { currentLocale, loadLocale } from '@/locales';
import { loadSaved } from '@/platform/saved';
import { disk } from '@/testing/fake-async-storage';

import { loadDailyDhikr } from './daily';
import { filterCategories } from './filter';
import {
  finishedCount,
  moveCount,
  nextUnfinished,
  remainingOf,
  resetCategory,
  useProgress,
} from './progress';
import { loadAdhkarByIds, loadCategories, loadCategoryAdhkar, loadShortAdhkar } from './queries';
import { shareText } from './wording';

describe('categories', () => {
  let all;
  const found = (typed) => filterCategories(all, typed).map(({ slug }) => slug);
  beforeAll(async () => void (all = await loadCategories()));

  test('morning, evening, sleep and waking come first, and all 14 groups have categories', () => {
    expect(all.slice(0, 4).map(({ slug }) => slug)).toEqual(['morning', 'evening', 'sleep', 'waking']);
    expect(all.filter((row, index) => row.group !== all[index - 1]?.group)).toHaveLength(14);
    expect(all.filter(({ size }) => size === 0)).toEqual([]);
  });

  test.each([
    ['prayer', 'الصلاة', 'after-prayer'],
    ['ablution', 'الوضوء', 'after-ablution'],
    ['home', 'المنزل', 'leaving-home'],
    ['mosque', 'المسجد', 'entering-mosque'],
    ['clothing', 'الملابس', 'dressing'],
    ['food', 'الطعام', 'before-eating'],
    ['fasting', 'الصيام', 'breaking-fast'],
    ['travel', 'السفر', 'travel'],
    ['weather', 'الطقس', 'rain'],
    ['illness', 'المرض', 'visiting-the-sick'],
    ['death', 'الموت', 'funeral-prayer'],
    ['burial', 'الدفن', 'after-burial'],
    ['distress', 'الكرب', 'distress'],
    ['debt', 'الدين', 'debt'],
    ['anger', 'الغضب', 'anger'],
    ['marriage', 'الزواج', 'marriage'],
    ['newborns', 'المولود', 'newborn'],
    ['gatherings', 'المجلس', 'gathering'],
    ['forgiveness', 'الاستغفار', 'forgiveness'],
    ['prayers upon the Prophet', 'الصلاة على النبي', 'salawat'],
    ['Quranic supplications', 'أدعية القرآن', 'quranic'],
    ['prophets’ prayers', 'أدعية الأنبياء', 'prophet-musa'],
  ])('"%s" and "%s" find %s', (english, arabic, slug) => {
    expect(found(english)).toContain(slug);
    expect(found(arabic)).toContain(slug);
  });

  test.each([' MORNING ', '\uFEFFأَذْكَارُ الصَّبَاحِ', 'اذكار الصبـاح'])('"%s" finds only the morning', (typed) => {
    expect(found(typed)).toEqual(['morning']);
  });

  test('a title that matches keeps the rest of its group out, and nonsense matches nothing', () => {
    expect(found('mosque')).toEqual(['going-to-mosque', 'entering-mosque', 'leaving-mosque']);
    expect(found("x' OR 1=1")).toEqual([]);
  });
});

describe('queries', () => {
  test('ids that the build lacks are left out', async () => {
    const [first, second] = await loadCategoryAdhkar('morning');
    expect(await loadAdhkarByIds([second.id, -1, first.id])).toEqual([first, second]);
    expect(await loadAdhkarByIds([])).toEqual([]);
  });

  test('short adhkar keep to the length, do not repeat, and come in both kinds', async () => {
    const short = await loadShortAdhkar(160);
    expect(Math.max(...short.map(({ text }) => text.length))).toBeLessThanOrEqual(160);
    expect(new Set(short.map(({ text }) => text)).size).toBe(short.length);
    expect(new Set(short.map(({ kind }) => kind))).toEqual(new Set(['remembrance', 'supplication']));
  });

  test('the daily remembrance stays all day and does not repeat within a month', async () => {
    const month = await Promise.all(sequence(10, 31).map((day) => loadDailyDhikr(`2027-01-${day}`)));
    expect(new Set(month.map(({ id }) => id)).size).toBe(month.length);
    expect(await loadDailyDhikr('2027-01-10')).toEqual(month[0]);
  });

  test('a shared card has its text and its source, and its translation only if shown', async () => {
    await loadLocale('en');
    const [dhikr] = await loadCategoryAdhkar('prophet-hud');
    const source = 'Prophet Hud\nHud 56';
    expect(shareText(currentLocale(), dhikr, true)).toBe(
      `${dhikr.text}\n\n${dhikr.translation}\n\n${source}`,
    );
    expect(shareText(currentLocale(), dhikr, false)).toBe(`${dhikr.text}\n\n${source}`);
  });
});

describe('progress', () => {
  const DAY = '2027-01-06';
  const adhkar = [1, 3, 1].map((repeat, id) => ({ id, category: 'morning', repeat }));
  const left = (dhikr, day = DAY) => remainingOf(useProgress.getState(), dhikr, day);
  beforeAll(loadSaved);
  beforeEach(() => void resetCategory('morning'));

  test('each tap is written, and the next day starts afresh', () => {
    moveCount(adhkar[1], DAY, -1);
    expect(JSON.parse(disk.values.get('saved/adhkar-progress/morning')).data).toEqual({
      day: DAY,
      remaining: { 1: 2 },
    });
    moveCount(adhkar[0], '2027-01-07', -1);
    expect(adhkar.map((dhikr) => left(dhikr, '2027-01-07'))).toEqual([0, 3, 1]);
  });

  test('any run of taps and undos keeps a count between 0 and its repeat', () => {
    const property = fc.property(fc.array(fc.constantFrom(-1, 1)), (moves) => {
      resetCategory('morning');
      let expected = 3;
      for (const by of moves) {
        const next = expected + by;
        const possible = next >= 0 && next <= 3;
        expect(moveCount(adhkar[1], DAY, by)).toBe(possible ? next : null);
        if (possible) expected = next;
      }
      expect(left(adhkar[1])).toBe(expected);
    });
    fc.assert(property);
  });

  test('a saved count above a corrected repeat is capped', () => {
    useProgress.update({ morning: { day: DAY, remaining: { 1: 99 } } });
    expect(left(adhkar[1])).toBe(3);
  });

  test('after the last card comes the first that was skipped; a reset can be undone', () => {
    moveCount(adhkar[0], DAY, -1);
    moveCount(adhkar[2], DAY, -1);
    expect(nextUnfinished(useProgress.getState(), adhkar, DAY, 2)).toBe(adhkar[1]);
    const undo = resetCategory('morning');
    expect(finishedCount(useProgress.getState(), adhkar, DAY)).toBe(0);
    undo();
    expect(finishedCount(useProgress.getState(), adhkar, DAY)).toBe(2);
  });
});
