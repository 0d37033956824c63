import { loadShortAdhkar, type Dhikr } from './queries';

const MAX_LENGTH = 240;
const DAY_MS = 86_400_000;
/** A prime above the number of adhkar: stepping by it scatters them, yet shows each before any repeats. */
const STRIDE = 7919;

/** The same all day, and on every device. */
export async function loadDailyDhikr(day: string): Promise<Dhikr | undefined> {
  const adhkar = await loadShortAdhkar(MAX_LENGTH);
  return adhkar[((Date.parse(day) / DAY_MS) * STRIDE) % adhkar.length];
}
