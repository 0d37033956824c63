import { existsSync } from 'node:fs';
import path from 'node:path';

import { test as base, expect } from '@playwright/test';

import { mirror } from '../../scripts/mirror';
import { createStaticHost } from '../../scripts/web/static-host';
import { Remote } from './remote';

export { expect };

const chromium =
  process.env.CHROMIUM_PATH ??
  (process.env.PATH ?? '')
    .split(path.delimiter)
    .map((folder) => path.join(folder, 'chromium'))
    .find(existsSync);

/** Saved state by store and entry, as in `{ settings: { language: 'ar' } }`. */
export type Saved = Record<string, Record<string, unknown>>;

interface TestFixtures {
  remote: Remote;
  /** Call before the first `goto`. It fills storage once, so that a reload shows what the app wrote. */
  seed: (saved: Saved) => Promise<void>;
  failOnPageError: void;
}

export const test = base.extend<TestFixtures, { remoteServer: Remote; appUrl: string }>({
  remoteServer: [
    // eslint-disable-next-line no-empty-pattern
    async ({}, use) => {
      const remote = new Remote();
      await remote.start();
      await use(remote);
      remote.stop();
    },
    { scope: 'worker' },
  ],
  appUrl: [
    // eslint-disable-next-line no-empty-pattern
    async ({}, use) => {
      const host = createStaticHost('dist');
      await new Promise((resolve) => host.listen(0, '127.0.0.1', resolve));
      await use(`http://127.0.0.1:${host.address().port}`);
      host.close();
    },
    { scope: 'worker' },
  ],
  launchOptions: [
    ({ remoteServer }, use) =>
      use({
        executablePath: chromium,
        args: [
          `--host-resolver-rules=MAP * 127.0.0.1:${remoteServer.port}, EXCLUDE 127.0.0.1`,
          '--ignore-certificate-errors',
          '--no-proxy-server',
          '--disable-quic',
        ],
      }),
    { scope: 'worker' },
  ],
  baseURL: ({ appUrl }, use) => use(appUrl),
  remote: [
    ({ remoteServer }, use) => {
      remoteServer.reset();
      return use(remoteServer);
    },
    { auto: true },
  ],
  seed: ({ context }, use) => {
    let calls = 0;
    return use(async (saved) => {
      await context.addInitScript(
        ([stores, mark]) => {
          if (location.protocol !== 'http:' || localStorage.getItem(mark)) return;
          localStorage.setItem(mark, '1');
          for (const [store, entries] of Object.entries(stores)) {
            for (const [key, data] of Object.entries(entries)) {
              localStorage.setItem(`saved/${store}/${key}`, JSON.stringify({ v: 1, data }));
            }
          }
        },
        [saved, `seeded-${++calls}`] as const,
      );
    });
  },
  failOnPageError: [
    async ({ context }, use) => {
      const errors: string[] = [];
      context.on('weberror', (event) => errors.push(event.error().message));
      await use();
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],
});

/** Call in a test, or at the top of a file, that needs real pages, sound or downloaded content. */
export function needsMirror() {
  test.skip(mirror === null, 'Needs the content mirror');
}
