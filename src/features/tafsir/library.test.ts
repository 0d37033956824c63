import { createHash } from 'node:crypto';
import { existsSync, readdirSync, rmSync, writeFileSync } from 'node:fs';

import { sequence } from '@/lib/numbers';
import { SURAHS } from '@/lib/quran';
import { disk } from '@/testing/fake-async-storage';
import { device } from '@/testing/fake-expo-file-system';
import { sqliteDisk } from '@/testing/fake-expo-sqlite';
import { memoryFiles, resetMemoryFiles } from '@/testing/memory-files';
import { describeWithMirror, readMirrored } from '@/testing/mirror';

import { BOOKS, TAFSIR_IDS } from './books';

const FOLDER = `${device.root}/document/volumes`;
const storedFiles = () => (existsSync(FOLDER) ? readdirSync(FOLDER) : []);

/** A fresh run of the app over the same disk. */
async function launch() {
  await new Promise((resolve) => setTimeout(resolve));
  jest.resetModules();
  await jest.requireActual('@/platform/saved').loadSaved();
  const library = jest.requireActual('./library');
  const { verseByKey } = jest.requireActual('@/lib/quran');
  return {
    ...library,
    database: jest.requireActual('@/platform/database'),
    state: async (id) => (await library.loadLibrary())[id],
    entry: (id, key) => jest.requireActual('./volume').loadEntry(id, verseByKey(key)),
  };
}

const SIZE = BOOKS.jalalayn.files[0].size;
const notes = SURAHS.map(({ number, verseCount }) =>
  sequence(1, verseCount).map((ayah) => `note ${number}:${ayah}`),
);
/** A stand-in for Al-Jalalayn, of the pinned size. */
const fixture = (tafsir = notes) => JSON.stringify({ tafsir }).padEnd(SIZE);
const serve = (answer) => (memoryFiles.answer = () => answer);

beforeEach(() => {
  resetMemoryFiles();
  disk.values.clear();
  sqliteDisk.maxPages = null;
  rmSync(FOLDER, { recursive: true, force: true });
});

test.each([
  ['a lost network', null, 'network'],
  ['a cut connection', { body: fixture(), dropAt: 1000 }, 'network'],
  ['a missing file', { status: 404 }, 'missing'],
  ['a short file', { body: fixture().slice(0, -1) }, 'damaged'],
  ['a long file', { body: `${fixture()} ` }, 'damaged'],
  ['bad JSON', { body: '<html>'.padEnd(SIZE) }, 'damaged'],
  ['a missing last surah', { body: fixture(notes.slice(0, -1)) }, 'damaged'],
])('%s leaves "failed" and no data, and a retry completes', async (_, answer, failure) => {
  const app = await launch();
  serve(answer);
  await app.downloadTafsir('jalalayn');
  expect(await app.state('jalalayn')).toEqual({ status: 'failed', failure });
  expect(storedFiles()).toEqual([]);

  serve({ body: fixture() });
  await app.downloadTafsir('jalalayn');
  expect((await app.entry('jalalayn', '2:255')).text).toBe('note 2:255');
});

test('a disk that fills during the import is named, and other content stays readable', async () => {
  const app = await launch();
  serve({ body: fixture() });
  sqliteDisk.maxPages = 20;
  await app.downloadTafsir('jalalayn');
  expect(await app.state('jalalayn')).toEqual({ status: 'failed', failure: 'storageFull' });
  expect(storedFiles()).toEqual([]);
  expect(await app.database.query('quran', 'SELECT count(*) AS n FROM verse')).toEqual([{ n: 6236 }]);
});

test('a kill during the import leaves "failed" and no data', async () => {
  const killed = await launch();
  serve({ body: fixture() });
  const { engine } = jest.requireActual('@/platform/database/engine');
  const { startDraft } = engine;
  await new Promise((die) => {
    engine.startDraft = async (name) => {
      const draft = await startDraft(name);
      return {
        ...draft,
        run: (sql, params) => (sql === 'COMMIT' ? new Promise(die) : draft.run(sql, params)),
      };
    };
    void killed.downloadTafsir('jalalayn');
  });
  expect(storedFiles()).not.toEqual([]);

  const app = await launch();
  expect(await app.state('jalalayn')).toEqual({ status: 'failed', failure: 'interrupted' });
  expect(storedFiles()).toEqual([]);
});

test('a second tap shares the download, and cancelling leaves it not downloaded', async () => {
  const app = await launch();
  serve({ body: fixture(), delay: new Promise(() => undefined) });
  const downloads = [app.downloadTafsir('jalalayn'), app.downloadTafsir('jalalayn')];
  expect(await app.state('jalalayn')).toMatchObject({ status: 'running', phase: 'downloading' });
  app.cancelDownload('jalalayn');
  await Promise.all(downloads);
  expect(memoryFiles.requests).toHaveLength(1);
  expect(await app.state('jalalayn')).toEqual({ status: 'absent' });
});

test('a download survives a restart and new bundled content, and deleting frees its space', async () => {
  serve({ body: fixture() });
  await (await launch()).downloadTafsir('jalalayn');
  rmSync(`${device.root}/cache`, { recursive: true, force: true });
  writeFileSync(`${FOLDER}/tafsir_jalalayn_v0.db`, 'of another format');

  const app = await launch();
  expect((await app.entry('jalalayn', '114:6')).text).toBe('note 114:6');
  await app.deleteTafsir('jalalayn');
  expect(await app.state('jalalayn')).toEqual({ status: 'absent' });
  expect(storedFiles()).toEqual([]);
  await expect(app.entry('jalalayn', '1:1')).rejects.toThrow('not stored');
});

test('a damaged stored file fails alone and can be deleted', async () => {
  const app = await launch();
  await app.loadLibrary();
  writeFileSync(`${FOLDER}/tafsir_saadi_v1.db`, 'x'.repeat(5000));
  await expect(app.entry('saadi', '1:1')).rejects.toThrow();
  expect(await app.database.query('quran', 'SELECT count(*) AS n FROM verse')).toEqual([{ n: 6236 }]);
  await app.deleteTafsir('saadi');
  expect(storedFiles()).toEqual([]);
});

describeWithMirror('the real files', () => {
  test('all five import, and are read beside the four bundled volumes', async () => {
    const app = await launch();
    memoryFiles.answer = (url) => ({ body: readMirrored(url) });
    for (const volume of ['quran', 'adhkar', 'hadith', 'catalog']) await app.database.openVolume(volume);
    const keys = createHash('sha256');
    for (const id of TAFSIR_IDS) {
      await app.downloadTafsir(id);
      const volume = `tafsir_${id}_v1`;
      const rows = await app.database.queryStored(
        volume,
        `SELECT * FROM ${volume}.tafsir_entry JOIN ${volume}.tafsir_search USING (id) ORDER BY id`,
      );
      expect(rows.filter(({ text }) => text === '' || /<[a-z/]|[\uE000-\uF8FF]/.test(text))).toEqual([]);
      const explained = rows.reduce((sum, row) => sum + row.last - row.id + 1, 0);
      expect(explained).toBe(id === 'tazkirul' ? 6236 - 90 : 6236);
      for (const { key } of rows) keys.update(key);
    }

    const group = await app.entry('tazkirul', '114:5');
    expect([group.from.key, group.to.key]).toEqual(['114:1', '114:6']);
    expect(await app.entry('tazkirul', '109:2')).toBeNull();
    // Stored keys must be those that a query is matched against. If this changes, so must TAFSIR_FORMAT.
    expect(keys.digest('hex').slice(0, 16)).toBe('db8c22ffe475a202');
  }, 180_000);
});
