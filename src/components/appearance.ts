import { createContext, use } from 'react';

import { Palettes, type Palette, type Scheme } from '@/constants/colors';
import { ReadingSize } from '@/constants/tokens';

export const SchemeContext = createContext<Scheme>('light');
export const ReadingSizeContext = createContext<number>(ReadingSize.default);
export const ReducedMotionContext = createContext(false);

export function useScheme(): Scheme {
  return use(SchemeContext);
}

export function useColors(): Palette {
  return Palettes[use(SchemeContext)];
}

/** The user's font size as a factor: 1 at the default. */
export function useReadingScale(): number {
  return use(ReadingSizeContext) / ReadingSize.default;
}

export function useReducedMotion(): boolean {
  return use(ReducedMotionContext);
}
