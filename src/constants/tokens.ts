export const Space = { xxs: 2, xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 64 } as const;

export const Radius = { row: 8, badge: 12, card: 16, tappable: 20, hero: 24, pill: 999 } as const;

export const Size = { touch: 44, content: 800, sheet: 640 } as const;

export const Type = {
  title: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  subheading: { fontSize: 24, lineHeight: 30, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 24, fontWeight: '500' },
  strong: { fontSize: 16, lineHeight: 24, fontWeight: '700' },
  small: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '700' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
} as const;

/** The user's font size is that of supplications; other reading text scales with it. */
export const ReadingSize = { min: 14, default: 22, max: 40 } as const;

/** Amiri Quran needs twice its size in line height, or its high marks clip. */
export const Script = {
  naskh: { fontFamily: 'NotoNaskhArabic', size: 22, leading: 36 / 22 },
  quran: { fontFamily: 'AmiriQuran', size: 24, leading: 2 },
} as const;

export const Motion = { pressedScale: 0.97, pressInMs: 90, pressOutMs: 120, pressedOpacity: 0.6 } as const;
