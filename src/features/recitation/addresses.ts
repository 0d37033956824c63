import { audioName, RECITERS } from './reciters';

const ENDS = [
  { surah: 1, ayah: 1 },
  { surah: 114, ayah: 6 },
];

export function publicAddresses(): string[] {
  return RECITERS.flatMap(({ audioBase, timingsUrl }) => [
    ...ENDS.map((verse) => `${audioBase}/${audioName(verse)}`),
    ...(timingsUrl ? [timingsUrl] : []),
  ]);
}
