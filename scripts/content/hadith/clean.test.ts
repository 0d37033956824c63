import { cleanArabic, cleanChapterTitle, cleanEnglish, narratorOf } from './clean';

test('Arabic loses direction marks and stray spaces, and keeps the break before a quotation', () => {
  expect(cleanArabic(' أ  ب\n ج \u200F\n"\u200F د \u200F"\u200F.\u200F')).toBe('أ ب ج\n" د ".');
  expect(cleanArabic('أ ، ب : ج')).toBe('أ، ب: ج');
});

test.each([
  ['Narrated Anas:We came', 'Narrated Anas: We came'],
  ['Narrated Anas :"We came"', 'Narrated Anas: "We came"'],
  ['Narrated Anas: See (2:255)', 'Narrated Anas: See (2:255)'],
  ['See (2:255)', 'See (2:255)'],
])('%s is spaced as %s', (source, clean) => {
  expect(cleanEnglish(source)).toBe(clean);
});

test.each([
  ['Narrated `Aisha: We came', '`Aisha'],
  ['Narrated Hudhaifa that he saw a man and said: Stop', null],
  ['Jabir added: We came', null],
])('the narrator of "%s" is %s', (translation, name) => {
  expect(narratorOf(translation)).toBe(name);
});

test('a chapter title loses its label, and an untitled chapter has none', () => {
  expect(['Chapter: Fasting', 'Chapter:', 'Chapter 4', 'Chapters of old'].map(cleanChapterTitle)).toEqual([
    'Fasting',
    '',
    '',
    'Chapters of old',
  ]);
});
