// The browser hides what only a phone's components refuse, so the main routes are also rendered as on iOS.
import { renderRouter, screen } from 'expo-router/testing-library';

import './start-up';

jest.mock('expo-audio', () => ({}));
jest.mock('expo-font', () => ({
  useFonts: () => [true, null],
  isLoaded: () => true,
  loadAsync: async () => {},
}));
jest.mock('./services', () => ({ Services: () => null }));

// The first route compiles most of the app.
jest.setTimeout(300_000);

test.each([
  ['/', 'Set location'],
  ['/adhkar', 'Evening'],
  ['/adhkar/morning', 'Tap a card to count it'],
  ['/quran', 'Al-Baqarah'],
  ['/mushaf?page=50', /Page 50/],
  ['/tasbih', 'Saved counters'],
  ['/more', 'Radio'],
  ['/search?q=mercy&scope=quran', 'Al-Baqarah 64'],
  ['/tafsir/verse?verse=2:255', /^Download \(/],
  ['/stories/read?id=1', 'Adam'],
  ['/radio', 'Short recitations'],
  ['/favorites', 'No favourites yet'],
  ['/location', 'Use my location'],
  ['/reminders', 'Friday reminder'],
  ['/settings', 'Font size'],
  ['/storage', 'Mushaf page images'],
  ['/downloads/recitation', 'Recitation downloads'],
])('%s shows %s', async (initialUrl, text) => {
  await renderRouter('src/app', { initialUrl });
  expect((await screen.findAllByText(text, {}, { timeout: 5000 })).length).toBeGreaterThan(0);
});
