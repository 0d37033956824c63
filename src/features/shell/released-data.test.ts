// What a release saved must open, whole, in every later one. Add a fixture for a new format; never edit an old one.
import { readdirSync, readFileSync } from 'node:fs';

import { loadSaved, useSavedStatus } from '@/platform/saved';
import { disk } from '@/testing/fake-async-storage';
import released from '@/testing/saved-1.0.0.json';

const mockStores = {};

jest.mock('@/platform/saved', () => {
  const actual = jest.requireActual('@/platform/saved');
  const recorded = (create) => (format) => (mockStores[format.name] = create(format));
  return {
    ...actual,
    createSavedStore: recorded(actual.createSavedStore),
    createSavedMap: recorded(actual.createSavedMap),
  };
});
jest.mock('expo-audio', () => ({}));

test('every store opens the data of release 1.0.0 whole', async () => {
  for (const [store, entries] of Object.entries(released)) {
    for (const [key, data] of Object.entries(entries))
      disk.values.set(`saved/${store}/${key}`, JSON.stringify({ v: 1, data }));
  }
  await loadSaved();
  for (const file of readdirSync('src/features', { recursive: true, encoding: 'utf8' })) {
    const isSource = /(?<!\.test)\.tsx?$/.test(file);
    if (isSource && /createSaved\w+\(/.test(readFileSync(`src/features/${file}`, 'utf8')))
      jest.requireActual(`../${file}`);
  }
  await new Promise((resolve) => setTimeout(resolve));

  expect(
    Object.fromEntries(Object.entries(mockStores).map(([name, store]) => [name, store.getState()])),
  ).toEqual(released);
  expect(useSavedStatus.getState().trouble).toBeNull();
});
