// `expo prebuild` only writes project files from templates, so it needs no platform SDK.
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const project = mkdtempSync(path.join(os.tmpdir(), 'prebuild-'));

function read(name) {
  const inProjects = ['android/app/src/main', 'ios'].flatMap((folder) =>
    readdirSync(`${project}/${folder}`, { recursive: true }).map((file) => `${project}/${folder}/${file}`),
  );
  return readFileSync(
    inProjects.find((file) => file.endsWith(name)),
    'utf8',
  );
}

beforeAll(() => {
  for (const name of ['app.json', 'package.json', 'assets'])
    cpSync(name, `${project}/${name}`, { recursive: true });
  symlinkSync(path.resolve('node_modules'), `${project}/node_modules`);
  execFileSync(process.execPath, ['node_modules/expo/bin/cli', 'prebuild', '--no-install'], {
    cwd: project,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' },
    stdio: 'pipe',
  });
}, 180_000);

afterAll(() => rmSync(project, { recursive: true }));

test('Android asks for background sound, exact alarms and location in use, and for no more', () => {
  const manifest = read('AndroidManifest.xml');
  const asked = [...manifest.matchAll(/<uses-permission android:name="android\.permission\.(\w+)"([^>]*)>/g)]
    .filter(([, , rest]) => !rest.includes('"remove"'))
    .map(([, name]) => name);
  expect(asked.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
  ]);
  expect(manifest).toContain('android:foregroundServiceType="mediaPlayback"');
  expect(manifest).toContain('android:supportsRtl="true"');
});

test('iOS has background sound and location in use, and no microphone, background location or push', () => {
  const plist = read('/Info.plist');
  expect(plist).toMatch(/UIBackgroundModes<\/key>\s*<array>\s*<string>audio<\/string>\s*<\/array>/);
  expect(plist.match(/NS\w+UsageDescription/g)).toEqual(['NSLocationWhenInUseUsageDescription']);
  expect(read('.entitlements')).not.toContain('aps-environment');
});
