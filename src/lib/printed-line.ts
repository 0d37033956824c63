/** One line of a printed page, as the content build stores it. */
export type PrintedLine =
  | { kind: 'title'; surah: number }
  | { kind: 'basmala' }
  | {
      kind: 'words';
      /** How many of the page's cells, taken in order, stand on this line. */
      count: number;
      centered: boolean;
      /** Where the cells meet on the page image, from right to left. Absent in a build without boxes. */
      edges?: number[];
    };

export const PAGE_IMAGE = { width: 1920, height: 3106 } as const;

/** Al-Fatihah and the start of Al-Baqarah have eight short lines in the top half of their images. */
export function isOpeningPage(page: number): boolean {
  return page <= 2;
}

/** The even strip of a page image that holds a line, counted from 0. */
export function lineStrip(page: number, line: number): { top: number; bottom: number } {
  const [start, pitch] = isOpeningPage(page) ? [142, 165] : [27, 201];
  return { top: start + line * pitch, bottom: start + (line + 1) * pitch };
}
