import fc from 'fast-check';
import * as z from 'zod/mini';

import { disk } from '@/testing/fake-async-storage';

const settle = () => new Promise((resolve) => setTimeout(resolve));
const saved = (data, v = 1) => JSON.stringify({ v, data });
const asideOf = (key) =>
  [...disk.values].filter(([name]) => name.startsWith(`damaged/${key}/`)).map(([, text]) => text);

/** A new run of the app over the same disk. */
function launch(format = {}) {
  jest.resetModules();
  const { createSavedMap, createSavedStore, loadSaved, useSavedStatus } = jest.requireActual('.');
  const fields = { count: z._default(z.int(), 0), name: z._default(z.string(), 'none') };
  return {
    loadSaved,
    store: createSavedStore({ name: 'counter', version: 1, fields, ...format }),
    map: createSavedMap({
      name: 'notes',
      version: 1,
      item: z.string(),
      key: z.string().check(z.maxLength(8)),
    }),
    trouble: () => useSavedStatus.getState().trouble?.kind,
  };
}

async function start(format = {}) {
  const app = launch(format);
  await app.loadSaved();
  await settle();
  return app;
}

beforeEach(() => Object.assign(disk, { values: new Map(), failReads: false, failWrites: false }));

test('a change is handed to storage before update returns', async () => {
  const { store } = await start();
  store.update({ count: 10 });
  expect((await start()).store.getState()).toEqual({ count: 10, name: 'none' });
});

test('a change made before the load is applied on top of the saved value', async () => {
  disk.values.set('saved/counter/count', saved(10));
  const app = launch();
  app.store.update(({ count }) => ({ count: count + 1 }));
  expect(disk.values.get('saved/counter/count')).toBe(saved(10));
  await app.loadSaved();
  expect(app.store.getState().count).toBe(11);
});

test.each(['{"v":1,"da', '', 'null', saved('ten'), saved(10, 2)])(
  'the damaged value %j costs only itself',
  async (text) => {
    disk.values.set('saved/counter/count', text).set('saved/counter/name', saved('kept'));
    const app = await start();
    expect(app.store.getState()).toEqual({ count: 0, name: 'kept' });
    expect(app.trouble()).toBe('damaged');
    expect(asideOf('counter/count')).toEqual([text]);
    expect((await start()).trouble()).toBeUndefined();
  },
);

test('an item under a refused key is set aside', async () => {
  disk.values.set('saved/notes/far-too-long', saved('a')).set('saved/notes/b', saved('b'));
  expect((await start()).map.getState()).toEqual({ b: 'b' });
  expect(asideOf('notes/far-too-long')).toEqual([saved('a')]);
});

test('a damaged value is not overwritten until its copy is safe', async () => {
  disk.values.set('saved/counter/count', 'broken');
  disk.failWrites = true;
  const { store } = await start();
  store.update({ count: 1 });
  await settle();
  expect(disk.values.get('saved/counter/count')).toBe('broken');
  disk.failWrites = false;
  store.update({ count: 2 });
  await settle();
  expect([disk.values.get('saved/counter/count'), asideOf('counter/count')]).toEqual([saved(2), ['broken']]);
});

test('a failed write is reported, and goes along with the next one', async () => {
  const app = await start();
  disk.failWrites = true;
  app.store.update({ count: 5 });
  await settle();
  expect(app.trouble()).toBe('unwritable');
  disk.failWrites = false;
  app.map.update({ a: 'note' });
  expect((await start()).store.getState().count).toBe(5);
});

test('after a failed load nothing is written', async () => {
  disk.values.set('saved/counter/count', saved(10));
  disk.failReads = true;
  const app = await start();
  app.store.update({ count: 1 });
  await settle();
  expect([app.trouble(), disk.values.get('saved/counter/count')]).toEqual(['unreadable', saved(10)]);
});

test('an entry of an earlier version passes through upgrade', async () => {
  disk.values.set('saved/counter/count', saved('7'));
  const { store } = await start({
    version: 2,
    upgrade: (key, value) => (key === 'count' ? Number(value) : value),
  });
  expect(store.getState().count).toBe(7);
});

test('after any changes and a kill, the next run has the same items', async () => {
  const change = fc.tuple(
    fc.constantFrom('a', 'b', '2:255', 'x/y'),
    fc.option(fc.string(), { nil: undefined }),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(change), async (changes) => {
      const { map } = await start();
      for (const [key, value] of changes) map.update({ [key]: value });
      expect((await start()).map.getState()).toEqual(map.getState());
    }),
    { numRuns: 20 },
  );
});
