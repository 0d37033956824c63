import { ALPHABETS, BREAK, FIRST, INNER, searchKey, searchWords } from './search-key';

test('every letter has two symbols of its own, none of them special to GLOB or to a class', () => {
  const symbols = FIRST + INNER + BREAK;
  expect(new Set(symbols).size).toBe(symbols.length);
  expect(symbols).toMatch(/^[!-~]+$/);
  expect(symbols).not.toMatch(/[*?[\]^\\-]/);
  for (const alphabet of Object.values(ALPHABETS)) {
    expect(Math.min(FIRST.length, INNER.length)).toBeGreaterThanOrEqual(alphabet.length);
  }
});

test('a key shows where words start, and nothing of case, marks or punctuation', () => {
  expect(searchKey('“Peace,” he said\n(twice).', 'latin')).toBe('PeaceHeSaidTwice~');
  expect(searchKey('كِتَـــابٌ، جَدِيد', 'arabic')).toBe(searchKey('کتاب جدید', 'arabic'));
});

test('the spelling table leaves look-alike words alone', () => {
  const words = ['مائه', 'سمائه', 'دمائه', 'رحمه', 'صلوات', 'الاهل', 'your', 'hour', 'four', 'wise'];
  expect(words.flatMap((word) => searchWords(word, 'arabic'))).toEqual(['مئه', ...words.slice(1)]);
});
