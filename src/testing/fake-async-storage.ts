/** Tests read and seed `values`, and set `failReads` or `failWrites`. It outlives `jest.resetModules`, as a disk does. */
export const disk = (globalThis.fakeDisk ??= { values: new Map(), failReads: false, failWrites: false });

// AsyncStorageModule.java: a row must fit Android's 2 MB cursor window, and the database 6 MB.
const ROW_LIMIT = 2 * 1024 * 1024;
const TOTAL_LIMIT = 6 * 1024 * 1024;
const bytes = (pairs) => pairs.reduce((sum, [key, text]) => sum + Buffer.byteLength(key + text), 0);

export default {
  async getAllKeys() {
    if (disk.failReads) throw new Error('Database Error');
    return [...disk.values.keys()];
  },
  async multiGet(keys) {
    const pairs = keys.map((key) => [key, disk.values.get(key) ?? null]);
    if (pairs.some((pair) => bytes([pair]) > ROW_LIMIT))
      throw new Error('Row too big to fit into CursorWindow');
    return pairs;
  },
  async multiSet(pairs) {
    if (pairs.length === 0) throw new Error('Expected array of key-value pairs');
    if (disk.failWrites || bytes([...new Map([...disk.values, ...pairs])]) > TOTAL_LIMIT) {
      throw new Error('database or disk is full');
    }
    for (const [key, text] of pairs) disk.values.set(key, text);
  },
  async multiRemove(keys) {
    for (const key of keys) disk.values.delete(key);
  },
};
