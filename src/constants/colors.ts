const INK = '#0B0B0D';
const PAPER = '#F7F3EA';

/** The same by day and by night. Gold is decoration: it is never text on paper. */
const shared = {
  ink: INK,
  paper: PAPER,
  gold: '#D4AF37',
  currentRow: 'rgba(212,175,55,0.14)',
  ringTrack: 'rgba(212,175,55,0.28)',
  recited: 'rgba(212,175,55,0.30)',
  track: 'rgba(128,124,116,0.18)',
  outline: 'rgba(128,124,116,0.22)',
  divider: 'rgba(128,124,116,0.30)',
  scrim: 'rgba(11,11,13,0.45)',
};

const light = {
  ...shared,
  page: PAPER,
  card: '#F0EAD9',
  selected: '#E8DFC7',
  settingsPage: '#E4DCC7',
  text: INK,
  muted: '#625B4D',
  accent: '#7A5A00',
  onAccent: PAPER,
  danger: '#A1261B',
};

export type Palette = typeof light;
export type ColorName = keyof Palette;
export type Scheme = 'light' | 'dark';

const dark: Palette = {
  ...shared,
  page: INK,
  card: '#1A1A1D',
  selected: '#242427',
  settingsPage: INK,
  text: PAPER,
  muted: 'rgba(247,243,234,0.65)',
  accent: shared.gold,
  onAccent: INK,
  danger: '#F2958B',
};

export const Palettes: Record<Scheme, Palette> = { light, dark };

export const CardShadow = '0 1px 4px rgba(11,11,13,0.08)';
