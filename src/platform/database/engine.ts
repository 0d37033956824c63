import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { BundledVolume, Draft, SqlEngine } from './types';

let connection: Promise<SQLiteDatabase> | undefined;
let lastTurn: Promise<unknown> = Promise.resolve();

/** expo-sqlite runs calls side by side, and SQLite refuses to detach a file while a statement reads it. */
function inTurn<Result>(work: (db: SQLiteDatabase) => Promise<Result>): Promise<Result> {
  const turn = lastTurn.then(async () => work(await (connection ??= openDatabaseAsync(':memory:'))));
  lastTurn = turn.catch(() => undefined);
  return turn;
}

const pathOf = (entry: File | Directory): string => decodeURIComponent(entry.uri.replace('file://', ''));

async function attach(name: string, file: File): Promise<void> {
  // ATTACH would create a missing file.
  if (!file.exists) throw new Error(`The ${name} volume is not stored`);
  await inTurn((db) => db.runAsync('ATTACH ? AS ?', [pathOf(file), name]));
}

/**
 * SQLite cannot read inside an Android package, so a volume is copied out once for each version. The copy
 * lives in the cache folder, which backups skip, and takes its name only when it is whole.
 */
async function unpack(name: string, { asset, version }: BundledVolume): Promise<File> {
  const folder = new Directory(Paths.cache, 'content', name);
  const file = new File(folder, `${version}.db`);
  if (file.exists) return file;

  if (folder.exists) folder.delete();
  folder.create({ intermediates: true });
  const { localUri } = await Asset.fromModule(asset).downloadAsync();
  if (!localUri) throw new Error(`The ${name} volume is missing from the app`);
  const source = new File(localUri);
  const partial = new File(folder, 'partial');
  await source.copy(partial);
  await partial.move(file);
  return file;
}

let stored: Directory | undefined;

/** The first use in a run clears the drafts that a killed run left. */
function storedFolder(): Directory {
  if (stored) return stored;
  const folder = new Directory(Paths.document, 'volumes');
  folder.create({ idempotent: true });
  for (const entry of folder.list()) if (!entry.name.endsWith('.db')) entry.delete();
  return (stored = folder);
}

const storedFile = (name: string): File => new File(storedFolder(), `${name}.db`);

let lastDraft = 0;

async function startDraft(name: string): Promise<Draft> {
  const fileName = `${name}.draft${++lastDraft}`;
  // `move` repoints the object that it is called on, so each use makes its own.
  const file = (): File => new File(storedFolder(), fileName);
  const db = await openDatabaseAsync(fileName, { useNewConnection: true }, pathOf(storedFolder()));
  let closing: Promise<void> | undefined;
  const close = (): Promise<void> => (closing ??= db.closeAsync());
  return {
    run: async (sql, params) => void (await (params ? db.runAsync(sql, params) : db.execAsync(sql))),
    async keep() {
      await close();
      await file().move(storedFile(name), { overwrite: true });
    },
    async discard() {
      await close();
      if (file().exists) file().delete();
    },
  };
}

export const engine: SqlEngine = {
  attachBundled: async (name, volume) => attach(name, await unpack(name, volume)),
  attachStored: async (name) => attach(name, storedFile(name)),
  all: (sql, params) => inTurn((db) => db.getAllAsync(sql, params)),
  startDraft,
  listStored: async () =>
    storedFolder()
      .list()
      .flatMap((entry) =>
        entry instanceof File && entry.name.endsWith('.db')
          ? { name: entry.name.slice(0, -'.db'.length), size: entry.size }
          : [],
      ),
  async removeStored(name) {
    if (storedFile(name).exists) storedFile(name).delete();
  },
};
