import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { BundledVolume, SqlEngine } from './types';

let connection: Promise<SQLiteDatabase> | undefined;

function connect(): Promise<SQLiteDatabase> {
  connection ??= openDatabaseAsync(':memory:');
  return connection;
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

export const engine: SqlEngine = {
  async attachBundled(name, volume) {
    const [db, file] = await Promise.all([connect(), unpack(name, volume)]);
    await db.runAsync('ATTACH ? AS ?', [decodeURIComponent(file.uri.replace('file://', '')), name]);
  },
  all: async (sql, params) => (await connect()).getAllAsync(sql, params),
};
