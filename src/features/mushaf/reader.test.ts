import { usePlaces } from '@/features/quran/places';
import { armDrill, stopRecitation } from '@/features/recitation/controls';
import { useRecitation } from '@/features/recitation/state';
import { verseByKey } from '@/lib/quran';
import { currentLocale, loadLocale } from '@/locales';
import { loadSaved } from '@/platform/saved';

import { pageLabels } from './labels';
import { readLink } from './link';
import { createReader } from './reader';

jest.mock('@/features/recitation/engine', () => ({ startRun: () => ({ close() {} }) }));

let stopFollowing = () => {};

function open(params, perLeaf = 1) {
  const destination = readLink(params);
  const reader = createReader(destination, perLeaf);
  reader.open(destination);
  stopFollowing = reader.follow();
  return reader;
}
const recite = (key) => useRecitation.setState({ status: 'playing', verse: verseByKey(key) });
const savedPages = () => usePlaces.getState().places.map(({ verse }) => verseByKey(verse).page);

beforeAll(() => Promise.all([loadSaved(), loadLocale('en')]));
afterEach(() => {
  stopFollowing();
  stopRecitation();
  usePlaces.update({ places: [] });
});

test.each([
  [{ page: ' ٥٠ ' }, 50],
  [{ page: ['3', '50'] }, 50],
  [{ verse: '٢:٢٥٥', page: '7' }, 42],
  [{ verse: '112:1', to: '112:4', each: '2' }, 604],
  [{}, 1],
])('%j opens page %d', (params, page) => {
  expect(open(params).getState().page).toBe(page);
  expect(savedPages()).toEqual([page]);
});

test.each([
  [{ page: '605' }, 'pages 1 to 604'],
  [{ page: '' }, 'pages 1 to 604'],
  [{ verse: '2:287' }, 'Al-Baqarah has 286 verses'],
  [{ verse: '115:1' }, '114 surahs'],
  [{ verse: '<b>' }, 'such as 2:255'],
  [{ verse: '1:1', each: '21' }, '20'],
])('%j is refused with its cause', (params, cause) => {
  expect(readLink(params).explain(currentLocale())).toContain(cause);
});

test('each turn saves the position, the covers stop it, and a link without a place resumes there', () => {
  const reader = open({ page: '603' });
  expect([reader.turn(1), reader.turn(1)]).toEqual([true, false]);
  expect(savedPages()).toEqual([604]);
  stopFollowing();
  expect(open({}).getState().page).toBe(604);
});

test('two pages turn together', () => {
  const reader = open({ page: '50' }, 2);
  reader.turn(1);
  expect(pageLabels(currentLocale(), reader.getState().page, 2).pages).toBe('Pages 51–52');
});

test('page 121 is labelled juz 6, where juz 7 begins', () => {
  expect(pageLabels(currentLocale(), 121, 1).juz).toBe('Juz 6');
});

test('the page follows the recitation, also over the leap that an hour in the background makes', () => {
  const reader = open({ page: '2' });
  recite('2:5');
  recite('2:6');
  expect(reader.getState().page).toBe(3);
  recite('2:255');
  expect(reader.getState().page).toBe(42);
});

test('turning away stops the following; turning back, or the way back, resumes it', () => {
  const reader = open({ page: '2' });
  recite('2:4');
  reader.turn(-1);
  recite('2:5');
  expect(reader.getState().page).toBe(1);
  reader.turn(1);
  recite('2:6');
  expect(reader.getState().page).toBe(3);
  reader.jump(300);
  recite('2:17');
  reader.showRecitation();
  recite('2:25');
  expect(reader.getState().page).toBe(5);
});

test('verses under an open sheet stay marked while the recitation moves on', () => {
  const reader = open({ verse: '2:3' });
  reader.setState({ sheet: { kind: 'verse' } });
  recite('2:5');
  recite('2:6');
  expect(reader.getState().marked.from.key).toBe('2:3');
});

test('a drill link arms the drill without playing it', () => {
  open({ verse: '1:1', to: '1:3', each: '2', loops: '1' });
  expect(useRecitation.getState()).toMatchObject({
    status: 'paused',
    drill: { each: 2, to: { key: '1:3' } },
  });
});

test('a drill restored at start-up leaves the page alone until it is resumed', () => {
  const reader = open({ page: '50' });
  armDrill(readLink({ verse: '1:1', to: '1:3' }).drill);
  expect(reader.getState().page).toBe(50);
  reader.togglePlay();
  expect(reader.getState().page).toBe(1);
});

test('play starts at the marked verse: Ta-Ha begins in the middle of page 312', () => {
  open({ verse: '20:1' }).togglePlay();
  expect(useRecitation.getState().verse.key).toBe('20:1');
});
