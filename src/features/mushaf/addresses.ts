import { sequence } from '../../lib/numbers';
import { PAGE_COUNT } from '../../lib/quran';

const DEFAULT_TEMPLATE =
  'https://raw.githubusercontent.com/mothman0406/Quranic-Journey/a9bd0026e8977492bf5519ac6b32f01fc7c76bff/artifacts/noor-mobile/assets/mushaf-pages/quran-com-1405/page{page}.png';

/** The size of the default set of images. */
export const ALL_PAGES_BYTES = 118_203_707;

export function paddedPage(page: number): string {
  return String(page).padStart(3, '0');
}

export function pageAddress(page: number, template = process.env.EXPO_PUBLIC_PAGE_URL): string {
  const chosen = template?.trim() || DEFAULT_TEMPLATE;
  // Without it every page would show, and cache, the same image.
  if (!chosen.includes('{page}')) throw new Error('EXPO_PUBLIC_PAGE_URL must contain {page}');
  return chosen.replaceAll('{page}', paddedPage(page));
}

export function publicAddresses(): string[] {
  return sequence(1, PAGE_COUNT).map((page) => pageAddress(page));
}
