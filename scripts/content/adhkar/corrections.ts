import type { Cut } from './cut';

/** A chapter and an item of asellam's edition, from 0. */
export type AsellamPlace = [chapter: number, item: number];

/** A piece of source text: by default of the entry's own Arabic or English. */
export interface Piece extends Cut {
  asellam?: AsellamPlace;
  /** "2:255" or "2:285-286", from the verse table. */
  verses?: string;
  /** The entry's transliteration field. */
  transliteration?: true;
  /** Continues the line of the piece before it. */
  runOn?: true;
}

/** How one card differs from its entry. An empty `english` leaves the card without a translation. */
export interface Recipe {
  arabic?: Piece[];
  english?: Piece[];
  count?: number;
  references?: AsellamPlace[];
}

export interface Correction {
  /** "hisn 69" is an id of the base; "daily 24" is an `order` of the morning and evening set. */
  entries: string[];
  reason: string;
  /** Several recipes split the entry. A card's id includes its place here, so only ever append. */
  cards: Recipe[];
}

const WHOLE: Piece = {};
const THREE_SURAHS: Piece[] = [{ verses: '112:1-4' }, { verses: '113:1-5' }, { verses: '114:1-6' }];
const FROM_VERSES = 'The Quran is shown from the verse table: the copy here has slips and no verse numbers.';
const MIXED = 'The entry mixes counts, so each part gets a card with the count that its text states.';

function quran(entry: string, verses: string, opening: Piece[] = []): Correction {
  const cards = [{ arabic: [...opening, { verses }], english: [{ verses }] }];
  return { entries: [entry], reason: FROM_VERSES, cards };
}

/** Cuts an entry into consecutive cards. Each part but the first names the words with which it starts. */
function split(entry: string, parts: [count: number, arabic?: string, english?: string][]): Correction {
  const cards = parts.map(([count, arabic, english], index) => ({
    count,
    arabic: [{ from: arabic, before: parts[index + 1]?.[1] }],
    english: [{ from: english, before: parts[index + 1]?.[2] }],
  }));
  return { entries: [entry], reason: MIXED, cards };
}

function revowel(entry: string, reason: string, asellam: AsellamPlace): Correction {
  return { entries: [entry], reason, cards: [{ arabic: [{ asellam }] }] };
}

/** Takes one word, up to the words `next`, from asellam, which has slips of its own elsewhere. */
function revowelWord(entry: string, word: string, next: string, asellam: AsellamPlace): Correction {
  const arabic: Piece[] = [
    { before: word },
    { asellam, from: word, before: next, runOn: true },
    { from: next, runOn: true },
  ];
  return { entries: [entry], reason: `The word ${word} has a wrong vowel.`, cards: [{ arabic }] };
}

function cite(entry: string, chapter: number, items: number[]): Correction {
  const reason = 'asellam has this entry as several items, and each has its own reference.';
  return { entries: [entry], reason, cards: [{ references: items.map((item) => [chapter, item]) }] };
}

export const CORRECTIONS: Correction[] = [
  { entries: ['hisn 148'], reason: 'Its text says seven times.', cards: [{ count: 7 }] },
  { entries: ['hisn 119', 'hisn 130'], reason: 'Its text says three times.', cards: [{ count: 3 }] },
  {
    entries: ['hisn 254', 'hisn 258'],
    reason: 'It is a narration about a number, and is itself read once.',
    cards: [{ count: 1 }],
  },
  {
    entries: ['hisn 255'],
    reason: 'It is a narration, read once. Its English is that of another hadith, with other numbers.',
    cards: [{ count: 1, english: [] }],
  },
  {
    entries: ['hisn 104', 'hisn 138', 'hisn 195'],
    reason: 'Unchanged: asellam counts 3, 3 and 100, but the base counts 1 and its text asks for no repeat.',
    cards: [{}],
  },

  split('hisn 31', [[1], [3, 'وسبحان', 'and I declare'], [1, '((أعوذ', '(I take refuge']]),
  split('hisn 66', [[3], [1, 'اللهم', '(O Allah']]),
  split('hisn 67', [[3], [1, 'اللهم', 'O Allah']]),
  split('hisn 69', [[33], [1, 'لا إله', '(None has']]),
  split('hisn 106', [[33], [33, 'والحمد', 'All praise'], [34, 'والله أكبر', 'Allah is the greatest']]),
  split('hisn 243', [[3], [7, 'وقل سبع', 'the supplicate']]),
  {
    entries: ['hisn 114'],
    reason: 'Its Arabic stops after the first of four steps; asellam has all, with their counts.',
    cards: [
      { from: 'Spit on', before: '(Seek', count: 3 },
      { from: 'Seek', before: '(Do not', count: 3 },
      { from: 'Do not', before: '(Turn', count: 1 },
      { from: 'Turn', before: '(Get up', count: 1 },
    ].map(({ count, ...english }, item) => ({
      count,
      arabic: [{ asellam: [31, item] }],
      english: [english],
      references: [[31, item]],
    })),
  },

  revowel('daily 24', 'It has vowel errors.', [27, 15]),
  revowel('daily 10', 'It is partly vowelled.', [27, 4]),
  revowel('daily 13', 'It is partly vowelled.', [27, 6]),
  revowel('daily 15', 'It is partly vowelled.', [27, 7]),
  revowel('daily 26', 'It is partly vowelled.', [27, 16]),
  revowel('daily 29', 'The word نبينا has a wrong vowel.', [26, 23]),
  revowel('hisn 16', 'The word ولا has a vowel too many.', [9, 1]),
  revowelWord('hisn 65', 'بأني', 'أشهد', [23, 10]),
  revowelWord('hisn 136', 'بفضلك', 'عمن', [41, 0]),
  revowelWord('hisn 263', 'اغفر', 'لي، وارحمني', [130, 9]),
  {
    entries: ['hisn 144'],
    reason: 'The case ending of its second word does not fit the first.',
    cards: [
      {
        arabic: [
          { asellam: [46, 0], before: '.' },
          { from: ' وما', runOn: true },
        ],
      },
    ],
  },
  {
    entries: ['hisn 19'],
    reason: 'It has errors of vowels and spelling. asellam has it as four items, each with its reference.',
    cards: [
      {
        arabic: [0, 1, 2, 3].map((item) => ({ asellam: [11, item] })),
        references: [0, 1, 2, 3].map((item) => [11, item]),
      },
    ],
  },
  {
    entries: ['hisn 162'],
    reason: 'The word مسمى has a wrong vowel. asellam has the entry as two items, each with its reference.',
    cards: [
      {
        arabic: [0, 1].map((item) => ({ asellam: [57, item] })),
        references: [0, 1].map((item) => [57, item]),
      },
    ],
  },
  {
    entries: ['hisn 265'],
    reason: 'It is unvowelled, and its English has "but" out of place, which reverses the meaning.',
    cards: [
      {
        arabic: [{ asellam: [130, 11] }],
        english: [
          { before: 'but There' },
          { from: 'There is none', before: "Allah'", runOn: true },
          { from: 'but ', before: 'There', runOn: true },
          { from: "Allah', and 'Allah is", runOn: true },
        ],
      },
    ],
  },

  {
    entries: ['hisn 133'],
    reason: 'Its English is in the transliteration field.',
    cards: [{ english: [{ transliteration: true }] }],
  },
  {
    entries: ['hisn 185'],
    reason: 'Its English is in the transliteration field, with a stray "not".',
    cards: [
      {
        english: [
          { transliteration: true, before: 'not invited' },
          { transliteration: true, from: 'invited', runOn: true },
        ],
      },
    ],
  },
  {
    entries: ['daily 20'],
    reason: 'Its English has "All-Seeing" for the Hearing. 2:137 ends with the same Arabic words.',
    cards: [
      { english: [{ before: 'The All-Seeing' }, { verses: '2:137', from: 'the Hearing', runOn: true }] },
    ],
  },

  cite('hisn 20', 12, [0, 1]),
  cite('hisn 160', 56, [0, 1]),
  cite('hisn 199', 88, [0]),

  quran('daily 2', '2:255', [{ before: '﴿' }]),
  quran('daily 3', '2:285-286', [{ before: '﴿' }]),
  quran('daily 4', '112:1-4'),
  quran('daily 5', '113:1-5'),
  quran('daily 6', '114:1-6'),
  quran('hisn 4', '3:190-200'),
  quran('hisn 100', '2:255'),
  quran('hisn 101', '2:285-286'),
  {
    entries: ['hisn 70'],
    reason: FROM_VERSES,
    cards: [{ arabic: [...THREE_SURAHS, { from: 'بعد كل' }], english: [WHOLE, ...THREE_SURAHS] }],
  },
  {
    entries: ['hisn 71'],
    reason: FROM_VERSES,
    cards: [{ arabic: [{ verses: '2:255' }, { from: 'عقب' }], english: [WHOLE, { verses: '2:255' }] }],
  },
  {
    entries: ['hisn 99'],
    reason: FROM_VERSES,
    cards: [
      {
        arabic: [{ before: 'بسم' }, ...THREE_SURAHS, { from: 'ثم يمسح' }],
        english: [WHOLE, ...THREE_SURAHS],
      },
    ],
  },
];

/** islam.js leaves most counts empty. These entries state theirs in their text, as the base does. */
export const OFFLINE_COUNTS: Record<string, number> = {
  'hisn 33': 3,
  'hisn 41': 3,
  'hisn 72': 10,
  'hisn 99': 3,
};
