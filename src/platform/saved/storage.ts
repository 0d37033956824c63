import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import { watchOtherTabs } from './other-tabs';

export type SavedTrouble = 'unreadable' | 'unwritable' | 'damaged';

interface SavedStatus {
  /** True once loading has ended, even in failure. */
  settled: boolean;
  /** A new object for each occurrence, so that each can be shown. */
  trouble: { kind: SavedTrouble } | null;
}

export const useSavedStatus = create<SavedStatus>(() => ({ settled: false, trouble: null }));

/** A key and its text; null removes the key. */
export type Change = [key: string, text: string | null];

const PREFIX = 'saved/';

/** What storage holds or is about to hold. It stays null, and nothing is written, until a load succeeds. */
let texts: Map<string, string> | null = null;
/** Changes that storage has not confirmed. They go along with every later write until it does. */
const unconfirmed = new Map<string, string | null>();
/** Damaged texts whose copy is not yet safe, by the key of the copy. */
const unsecured = new Map<string, string>();
const outsideListeners = new Set<(change: Change) => void>();

function report(kind: SavedTrouble): void {
  useSavedStatus.setState({ trouble: { kind } });
}

function remember([key, text]: Change): void {
  if (text === null) texts?.delete(key);
  else texts?.set(key, text);
}

/** Reads everything once. Each store parses its own part when its code is first needed. */
export async function loadSaved(): Promise<void> {
  try {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX));
    const pairs = await AsyncStorage.multiGet(keys);
    texts = new Map();
    for (const [key, text] of pairs) remember([key.slice(PREFIX.length), text]);
    watchOtherTabs((key, text) => {
      if (!key.startsWith(PREFIX)) return;
      const change: Change = [key.slice(PREFIX.length), text];
      remember(change);
      for (const listener of outsideListeners) listener(change);
    });
  } catch {
    report('unreadable');
  }
  useSavedStatus.setState({ settled: true });
}

export function savedTexts(): ReadonlyMap<string, string> {
  return texts ?? new Map();
}

/** Calls back when another browser tab changes a key. */
export function onOutsideChange(listener: (change: Change) => void): void {
  outsideListeners.add(listener);
}

async function flush(): Promise<void> {
  // A damaged value is overwritten only after its copy is safe.
  if (unsecured.size > 0) {
    const copies = [...unsecured];
    await AsyncStorage.multiSet(copies);
    for (const [key] of copies) unsecured.delete(key);
  }
  const batch = [...unconfirmed];
  const sets = batch.flatMap(([key, text]) =>
    text === null ? [] : [[PREFIX + key, text] as [string, string]],
  );
  const removals = batch.flatMap(([key, text]) => (text === null ? [PREFIX + key] : []));
  await Promise.all([
    removals.length > 0 && AsyncStorage.multiRemove(removals),
    sets.length > 0 && AsyncStorage.multiSet(sets),
  ]);
  for (const [key, text] of batch) if (unconfirmed.get(key) === text) unconfirmed.delete(key);
}

export function write(changes: Change[]): void {
  if (changes.length === 0) return;
  if (!texts) return report('unreadable');
  for (const change of changes) {
    remember(change);
    unconfirmed.set(...change);
  }
  flush().catch(() => report('unwritable'));
}

/** Moves values that cannot be read to `damaged/KEY/TIME`, where nothing overwrites them. */
export function setAside(entries: [key: string, text: string][]): void {
  if (entries.length === 0) return;
  for (const [key, text] of entries) unsecured.set(`damaged/${key}/${Date.now()}`, text);
  write(entries.map(([key]) => [key, null]));
  // A store may first be read while a screen renders, when no other state may change.
  void Promise.resolve().then(() => report('damaged'));
}
