// Starts the recitation on a fake phone, as often as a test likes, over the same saved data and files.
import { disk } from './fake-async-storage';
import { fakeMp3, phone, resetPhone, settle } from './fake-playlist';
import { memoryFiles, resetMemoryFiles } from './memory-files';

export const VERSE_MS = 2400;
export const wholeVerse = { body: fakeMp3(VERSE_MS) };

/** Every verse is there, and no timings are. */
export const serveVerses = (url) => (url.endsWith('.mp3') ? wholeVerse : { status: 404 });

/** Like a kill and a new start. */
export async function launch() {
  await settle();
  resetPhone(phone.os);
  jest.resetModules();
  jest.doMock('expo-audio', () => jest.requireActual('./fake-playlist'));
  jest.requireActual('react-native').Platform.OS = phone.os;
  await jest.requireActual('@/platform/saved').loadSaved();
  await jest.requireActual('@/locales').loadLocale('en');
  const parts = ['controls', 'state', 'preferences', 'drill', 'downloader', 'audio-cache', 'reciters'];
  const app = Object.assign(
    {},
    ...parts.map((name) => jest.requireActual(`@/features/recitation/${name}`)),
    jest.requireActual('@/features/player/now-playing'),
    jest.requireActual('@/features/quran/places'),
  );
  const verse = jest.requireActual('@/lib/quran').verseByKey;
  return {
    ...app,
    verse,
    drill: (from, to, options = {}) => ({
      ...app.PLAIN_OPTIONS,
      from: verse(from),
      to: verse(to),
      ...options,
    }),
    state: () => app.useRecitation.getState(),
    shown: () => app.useNowPlaying.getState().current,
  };
}

/** A fresh install, with timers frozen. */
export async function install(os = 'android') {
  await settle();
  jest.useFakeTimers();
  resetPhone(os);
  resetMemoryFiles();
  memoryFiles.answer = serveVerses;
  disk.values.clear();
  return launch();
}

/** What sounded: "2:255" for a verse's file, and "3s" for a silence. */
export function heard() {
  return phone.heard.map(({ uri, ms }) => {
    const [, surah, ayah] = /(\d{3})(\d{3})\.mp3$/.exec(uri) ?? [];
    return surah ? `${Number(surah)}:${Number(ayah)}` : `${Math.round(ms / 100) / 10}s`;
  });
}
