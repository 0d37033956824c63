import { act, renderHook } from '@testing-library/react-native';

import { sequence } from '@/lib/numbers';

import { useResults } from './use-results';

const mockAnswers = new Map();

jest.mock('./search', () => ({
  search: (typed) => new Promise((resolve) => mockAnswers.set(typed, resolve)),
}));
jest.mock('./results', () => ({ loadResults: async (hits) => hits }));

const answer = (typed, count) =>
  act(async () => mockAnswers.get(typed)(sequence(1, count).map((number) => `${typed} ${number}`)));

const start = (typed) => renderHook((text) => useResults(text, 'quran', []), { initialProps: typed });

test('a slow earlier query never replaces a later one’s results', async () => {
  const { result, rerender } = await start('slow');
  await rerender('fast');
  await answer('fast', 1);
  await answer('slow', 2);
  expect(result.current.results).toEqual(['fast 1']);
});

test('pages add up to every hit once, and belong to their query', async () => {
  const { result, rerender } = await start('many');
  await answer('many', 30);
  for (let page = 0; page < 4; page++) {
    await act(async () => [result.current.loadMore(), result.current.loadMore()]);
  }
  expect(result.current.results).toEqual(sequence(1, 30).map((number) => `many ${number}`));
  await rerender('other');
  expect(result.current.results).toEqual([]);
  await answer('other', 1);
  expect(result.current.results).toEqual(['other 1']);
});
