// Makes generated/ and public/sqlite/. With --release, missing content is an error.
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';

import { Database } from 'node-sqlite3-wasm';

import { writeQuranStructure } from './quran/structure';
import { sourceSettings } from './settings';
import { createSources, sha256, UnreachableError } from './sources';
import { bundleSqliteWorker } from './sqlite-worker';
import type { Step, StepContext } from './step';

const STAMP = 'generated/inputs.sha256';
const INPUT_FOLDERS = ['scripts/content', 'src/lib', 'src/platform/database'];

function hashInputs(): string {
  const files = INPUT_FOLDERS.flatMap((folder) =>
    readdirSync(folder, { recursive: true }).map((file) => `${folder}/${file}`),
  ).filter((file) => /(?<!\.test)\.(ts|json)$/.test(file));
  return sha256(['package-lock.json', ...files.sort()].map((file) => sha256(readFileSync(file))).join());
}

/** Returns the volume's version, which changes only with its bytes. */
async function buildVolume(name: string, steps: Step[], context: Omit<StepContext, 'db'>): Promise<string> {
  const file = `generated/${name}.db`;
  const db = new Database(file);
  try {
    db.exec('PRAGMA journal_mode = OFF; PRAGMA synchronous = OFF; PRAGMA user_version = 1; BEGIN');
    for (const step of steps) await step({ ...context, db });
    db.exec('COMMIT; VACUUM');
  } finally {
    db.close();
  }
  return sha256(readFileSync(file)).slice(0, 12);
}

function writeVolumeList(versions: Map<string, string>): void {
  const names = [...versions.keys()];
  const lines = [
    ...names.map((name) => `import ${name} from './${name}.db';`),
    'export const volumes = {',
    ...names.map((name) => `  ${name}: { asset: ${name}, version: '${versions.get(name)}' },`),
    '};\n',
  ];
  writeFileSync('generated/volumes.ts', lines.join('\n'));
}

async function build(release: boolean): Promise<void> {
  const inputs = hashInputs();
  if (existsSync('public/sqlite') && existsSync(STAMP) && readFileSync(STAMP, 'utf8') === inputs) return;

  rmSync('generated', { recursive: true, force: true });
  mkdirSync('generated');
  await bundleSqliteWorker();
  await writeQuranStructure();
  // The steps use verse references, which read the structure just written.
  const { volumes } = await import('./volumes');

  const leftOut: string[] = [];
  const optional: StepContext['optional'] = (what, read) =>
    read().catch((error: unknown) => {
      if (!(error instanceof UnreachableError)) throw error;
      leftOut.push(`  ${what}: ${error.message}`);
      return null;
    });
  const sources = createSources(sourceSettings);
  const versions = new Map<string, string>();
  for (const [name, steps] of Object.entries(volumes)) {
    versions.set(name, await buildVolume(name, steps, { sources, optional }));
  }
  writeVolumeList(versions);

  if (leftOut.length === 0) {
    writeFileSync(STAMP, inputs);
    console.log('Content built.');
    return;
  }
  const report =
    `\n${leftOut.join('\n')}\nTo get it, connect to the internet, or set CONTENT_MIRROR to a mirror folder or ` +
    'EXPO_PUBLIC_CONTENT_BASE_URL to a host that has it, and run the command again (docs/content.md).';
  if (release) throw new Error(`A release needs all content. Missing:${report}`);
  console.warn(`Content built without:${report}`);
}

build(process.argv.includes('--release')).catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
