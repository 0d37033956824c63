import { count } from './grammar';

export const tasbih = {
  tapToCount: 'Tap the ring to count',
  outOf: (target: number): string => `of ${target}`,
  rounds: (rounds: number): string => `Rounds: ${rounds}`,
  standing: (counter: { count: number; target: number; rounds: number }): string =>
    `${counter.count} of ${counter.target}, ${count(counter.rounds, 'round')}`,
  target: 'Target',
  custom: 'Custom',
  customTarget: 'Custom target',
  phrase: 'Phrase',
  ownPhrase: 'Add your own phrase',
  phraseEmpty: 'Write the words that you want to count.',
  phraseTooLong: (max: number): string => `A phrase can have at most ${max} characters.`,
  counters: 'Saved counters',
  noCounters: { title: 'No counters yet', hint: 'Each phrase that you count keeps its own counter here.' },
  remove: (name: string): string => `Delete counter: ${name}`,
  removed: 'Counter deleted',
  reset: 'Reset',
  confirmReset: { title: 'Reset this counter?', message: 'Its count and rounds go back to 0.' },
};
