import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import os from 'node:os';

import { createSources, sha256, UnreachableError } from './sources';

const TEXT = '\ufeff{"ok":true}';
const pin = {
  name: 'Sample',
  base: 'https://sample.test/v1/',
  files: { 'a.json': { size: 14, sha256: sha256(TEXT) } },
};

let folder, server, answer, requests;
const sources = (settings = {}) =>
  createSources({
    mirror: null,
    baseUrl: `http://127.0.0.1:${server.address().port}/`,
    cache: `${folder}/cache`,
    patienceMs: 5000,
    ...settings,
  });

beforeEach(async () => {
  folder = mkdtempSync(`${os.tmpdir()}/sources-`);
  requests = [];
  answer = (response) => response.end(TEXT);
  server = createServer((request, response) => requests.push(request.url) && answer(response));
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
});

afterEach(() => {
  server.close();
  server.closeAllConnections();
  rmSync(folder, { recursive: true });
});

test('a pinned file is read from under the base, past its BOM, and then from the cache', async () => {
  expect([await sources().json(pin, 'a.json'), await sources().json(pin, 'a.json')]).toEqual([
    { ok: true },
    { ok: true },
  ]);
  expect(requests).toEqual(['/sample.test/v1/a.json']);
});

test('a mirror replaces the network', async () => {
  await expect(sources({ mirror: folder }).json(pin, 'a.json')).rejects.toThrow(UnreachableError);
  mkdirSync(`${folder}/sample.test/v1`, { recursive: true });
  writeFileSync(`${folder}/sample.test/v1/a.json`, TEXT);
  expect(await sources({ mirror: folder }).json(pin, 'a.json')).toEqual({ ok: true });
  expect(requests).toEqual([]);
});

test('a wrong hash fails with the name of the source, and is not excused as unreachable', async () => {
  answer = (response) => response.end('{}');
  const error = await sources()
    .json(pin, 'a.json')
    .catch((caught) => caught);
  expect(error.message).toMatch(/^Sample: a\.json has SHA-256/);
  expect(error).not.toBeInstanceOf(UnreachableError);
});

test('a silent host is given up once, and tried again by the next build', async () => {
  answer = () => undefined;
  const build = sources({ patienceMs: 50 });
  await expect(build.json(pin, 'a.json')).rejects.toThrow(UnreachableError);
  answer = (response) => response.end(TEXT);
  await expect(build.json(pin, 'a.json')).rejects.toThrow(UnreachableError);
  expect(await sources().json(pin, 'a.json')).toEqual({ ok: true });
});
