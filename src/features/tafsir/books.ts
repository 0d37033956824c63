import type { Script } from '@/lib/search-key';

import surahFileSizes from './surah-file-sizes.json';

export const TAFSIR_IDS = ['muyassar', 'jalalayn', 'saadi', 'kathir', 'tazkirul'] as const;
export type TafsirId = (typeof TAFSIR_IDS)[number];

export interface TafsirFile {
  url: string;
  size: number;
}

export interface TafsirBook {
  script: Script;
  layout: 'verseList' | 'bySurah' | 'surahFiles';
  /** In the Quran's order. */
  files: TafsirFile[];
}

const RAW = 'https://raw.githubusercontent.com';

function surahFiles(edition: keyof typeof surahFileSizes): TafsirFile[] {
  const folder = `${RAW}/spa5k/tafsir_api/0d94afb9dbcffbc3568156f08c4e9d589c4a72c6/tafsir/${edition}`;
  return surahFileSizes[edition].map((size, index) => ({ url: `${folder}/${index + 1}.json`, size }));
}

export const BOOKS: Record<TafsirId, TafsirBook> = {
  muyassar: {
    script: 'arabic',
    layout: 'verseList',
    files: [
      {
        url: `${RAW}/Mohamed-Nagdy/Quran-App-Data/a80985fef447d5a4e9f76ecb6facd470a83100a6/Tafaseer/ar_muyassar.json`,
        size: 3_060_212,
      },
    ],
  },
  jalalayn: {
    script: 'arabic',
    layout: 'bySurah',
    files: [
      {
        url: `${RAW}/SAFI174/tafsir-json/b7099b183e3f105de5e46af4e78b0dcd66af70ed/json/ar.jalalayn.json`,
        size: 2_004_437,
      },
    ],
  },
  saadi: {
    script: 'arabic',
    layout: 'verseList',
    files: [
      {
        url: `${RAW}/alheekmahlib/quran_library/289c74ddc3bf796fc0449897373b9d8fdde75db5/assets/saadi.json.gz`,
        size: 1_765_888,
      },
    ],
  },
  kathir: { script: 'arabic', layout: 'surahFiles', files: surahFiles('ar-tafsir-ibn-kathir') },
  tazkirul: { script: 'latin', layout: 'surahFiles', files: surahFiles('en-tazkirul-quran') },
};

export function downloadSize({ files }: TafsirBook): number {
  return files.reduce((sum, { size }) => sum + size, 0);
}
