import { Asset } from 'expo-asset';

import { listCached, removeCached } from './cached-volumes';
import type { SqlEngine, SqlValue } from './types';
import type { Operations, WorkerReply, WorkerRequest } from './worker';

const waiting = new Map<number, (reply: Omit<WorkerReply, 'id'>) => void>();
let worker: Worker | undefined;
let lastId = 0;

function startWorker(): Worker {
  const started = new Worker('/sqlite/worker.js', { type: 'module' });
  started.onmessage = ({ data }: MessageEvent<WorkerReply>): void => waiting.get(data.id)?.(data);
  started.onerror = (): void => {
    worker = undefined;
    for (const settle of waiting.values()) settle({ error: 'The database worker did not start' });
  };
  return started;
}

function call<Result, Name extends keyof Operations = keyof Operations>(
  operation: Name,
  ...args: Parameters<Operations[Name]>
): Promise<Result> {
  const id = ++lastId;
  return new Promise((resolve, reject) => {
    waiting.set(id, ({ result, error }) => {
      waiting.delete(id);
      if (error === undefined) resolve(result as Result);
      else reject(new Error(error));
    });
    worker ??= startWorker();
    worker.postMessage({ id, operation, args } satisfies WorkerRequest);
  });
}

export const engine: SqlEngine = {
  attachBundled: (name, { asset }) => call('attachBundled', name, Asset.fromModule(asset).uri),
  attachStored: (name) => call('attachStored', name),
  all: <Row>(sql: string, params: SqlValue[]) => call<Row[]>('all', sql, params),
  async startDraft(name) {
    const draft = await call<number>('startDraft');
    return {
      run: (sql, params) => call('runInDraft', draft, sql, params),
      keep: () => call('keepDraft', draft, name),
      discard: () => call('discardDraft', draft),
    };
  },
  listStored: listCached,
  removeStored: removeCached,
};
