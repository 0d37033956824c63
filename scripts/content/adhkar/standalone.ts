export type Kind = 'remembrance' | 'supplication';

const named = (source: string, numbers: number[]): string[] => numbers.map((number) => `${source} ${number}`);

/** Entries that make sense away from their occasion, for messages and Home. Model-labelled. */
const STANDALONE: Record<Kind, string[]> = {
  remembrance: [
    ...named('hisn', [15, 28, 37, 68, 112, 122, 124, 125, 128, 152, 250, 256, 257, 259, 261, 264, 265]),
    ...named('daily', [17, 20, 21, 28, 29, 31, 33, 34]),
  ],
  supplication: [
    ...named('hisn', [14, 27, 46, 47, 49, 53, 55, 56, 57, 58, 59, 60, 61, 63, 64, 73, 104, 120, 121, 123]),
    ...named('hisn', [136, 139, 177, 203, 235, 263]),
    ...named('daily', [11, 16, 18, 22]),
  ],
};

export function kindOf(entry: string): Kind | null {
  return (['remembrance', 'supplication'] as const).find((kind) => STANDALONE[kind].includes(entry)) ?? null;
}
