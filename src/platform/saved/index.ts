import * as z from 'zod/mini';
import { create, type StoreApi, type UseBoundStore } from 'zustand';

import { onOutsideChange, savedTexts, setAside, useSavedStatus, write, type Change } from './storage';

export { loadSaved, useSavedStatus, type SavedTrouble } from './storage';

type Entries = Record<string, unknown>;
type Patch<State> = Partial<State> | ((state: State) => Partial<State>);

/** A zustand hook without `setState`: `update` is the one way to change saved state. */
export type SavedStore<State> = Pick<StoreApi<State>, 'getState' | 'subscribe'> & {
  (): State;
  <Slice>(select: (state: State) => Slice): Slice;
  /** Merges and writes the entries given. In a map, `undefined` removes an entry. */
  update(patch: Patch<State>): void;
};

interface Format {
  name: string;
  version: number;
  /** Brings an entry saved by an earlier version to this one's shape. */
  upgrade?: (key: string, value: unknown, savedVersion: number) => unknown;
}

const envelope = z.object({ v: z.int(), data: z.unknown() });

/** Each entry has a storage key of its own, so damage, a second tab or a size limit touches only that entry. */
function createStore<State extends Entries>(
  { name, version, upgrade }: Format,
  defaults: State,
  schemaOf: (key: string) => z.ZodMiniType | undefined,
): SavedStore<State> {
  const prefix = `${name}/`;
  const store: UseBoundStore<StoreApi<State>> = create(() => defaults);

  function merge(patch: Entries): void {
    const next: Entries = { ...store.getState() };
    for (const [key, given] of Object.entries(patch)) {
      const value = given === undefined ? defaults[key] : given;
      if (value === undefined) delete next[key];
      else next[key] = value;
    }
    store.setState(next as State, true);
  }

  function decode(key: string, text: string, schema: z.ZodMiniType): unknown {
    const { v, data } = envelope.parse(JSON.parse(text));
    if (v > version) throw new Error('Saved by a later release');
    return schema.parse(v < version && upgrade ? upgrade(key, data, v) : data);
  }

  function absorb(changes: Iterable<Change>): void {
    const patch: Entries = {};
    const damaged: [string, string][] = [];
    for (const [path, text] of changes) {
      const key = path.slice(prefix.length);
      const schema = path.startsWith(prefix) ? schemaOf(key) : undefined;
      if (!schema) continue;
      try {
        patch[key] = text === null ? undefined : decode(key, text, schema);
      } catch {
        damaged.push([path, text ?? '']);
      }
    }
    if (Object.keys(patch).length > 0) merge(patch);
    setAside(damaged);
  }

  let early: Patch<State>[] | null = [];

  function update(patch: Patch<State>): void {
    if (early) return void early.push(patch);
    const state = store.getState();
    const changed = Object.entries(typeof patch === 'function' ? patch(state) : patch).filter(
      ([key, value]) => value !== state[key],
    );
    if (changed.length === 0) return;
    write(
      changed.map(([key, data]) => [
        prefix + key,
        data === undefined ? null : JSON.stringify({ v: version, data }),
      ]),
    );
    merge(Object.fromEntries(changed));
  }

  // Changes made before the load ends are applied on top of what it brings.
  function hydrate(): void {
    if (!early || !useSavedStatus.getState().settled) return;
    const queued = early;
    early = null;
    absorb(savedTexts());
    queued.forEach(update);
  }

  useSavedStatus.subscribe(hydrate);
  hydrate();
  onOutsideChange((change) => absorb([change]));
  return Object.assign(store, { update });
}

/** State with fixed fields, each of which has a default (`z._default`). */
export function createSavedStore<Shape extends Record<string, z.ZodMiniDefault<z.ZodMiniType>>>(
  format: Format & { fields: Shape },
): SavedStore<z.output<z.ZodMiniObject<Shape>>> {
  return createStore(format, z.object(format.fields).parse({}), (key) =>
    Object.hasOwn(format.fields, key) ? format.fields[key] : undefined,
  );
}

/** Any number of items of one shape, by key. An item under a key that `key` refuses counts as damaged. */
export function createSavedMap<Item extends z.ZodMiniType>(
  format: Format & { item: Item; key?: z.ZodMiniType },
): SavedStore<Record<string, z.output<Item>>> {
  return createStore(format, {}, (key) =>
    format.key?.safeParse(key).success === false ? z.never() : format.item,
  );
}
