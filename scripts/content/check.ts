// Tries every remote address, under the base URL if one is set, and reports the dead ones.
import { readdirSync, readFileSync } from 'node:fs';

import { publicAddresses as pages } from '../../src/features/mushaf/addresses';
import { publicAddresses as stations } from '../../src/features/radio/addresses';
import { publicAddresses as recitations } from '../../src/features/recitation/addresses';
import { publicAddresses as tafsirs } from '../../src/features/tafsir/addresses';
import { rehost } from '../../src/lib/rehost';
import { readColumn } from './built';
import { findDead } from './probe';
import { sourceSettings } from './settings';
import type { Pin } from './sources';

/** A pins file holds one pin, or several by name. */
function pinnedAddresses(): string[] {
  return readdirSync('scripts/content', { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('pins.json'))
    .map((file): Pin | Record<string, Pin> => JSON.parse(readFileSync(`scripts/content/${file}`, 'utf8')))
    .flatMap((held) => ('files' in held ? [held as Pin] : Object.values(held)))
    .flatMap(({ base, files }) => Object.keys(files).map((file) => base + file));
}

async function check(): Promise<void> {
  const lectures = readColumn('catalog', 'lecture', 'audio_url');
  const urls = [...pinnedAddresses(), ...pages(), ...recitations(), ...tafsirs(), ...stations(), ...lectures];
  const dead = await findDead(
    urls.map((url) => rehost(url, sourceSettings.baseUrl)),
    15_000,
  );
  for (const [url, reason] of dead) console.log(`${reason}: ${url}`);
  console.log(`${dead.size} of ${new Set(urls).size} addresses are dead.`);
  process.exitCode = dead.size > 0 ? 1 : 0;
}

void check();
