// Generates the native projects in a scratch folder, and checks what a store build would ask for.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { AndroidConfig } from 'expo/config-plugins';
import { downloadSize } from './bench/size';

const MAX_DOWNLOAD_BYTES = 3_500_000;

const folder = mkdtempSync(join(tmpdir(), 'release-'));
process.on('exit', () => rmSync(folder, { recursive: true }));
for (const path of ['package.json', 'app.json', 'assets', 'plugins'])
  cpSync(path, join(folder, path), { recursive: true });
symlinkSync(resolve('node_modules'), join(folder, 'node_modules'));
execFileSync('npx', ['expo', 'prebuild', '--no-install'], { cwd: folder });

const read = (path) => readFileSync(join(folder, path), 'utf8');

async function manifestOf(buildType) {
  const path = join(folder, 'android/app/src', buildType, 'AndroidManifest.xml');
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(path);
  const named = (isRemoved) =>
    manifest['uses-permission']
      .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
      .sort();
  return { asked: named(false), removed: named(true), application: manifest.application[0].$ };
}

const release = await manifestOf('main');
assert.deepEqual(release.asked, ['MODIFY_AUDIO_SETTINGS', 'VIBRATE']);
// Removed outright, since libraries' own manifests would otherwise add them.
for (const permission of [
  'INTERNET',
  'RECORD_AUDIO',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
]) {
  assert.ok(release.removed.includes(permission), `${permission} is not removed`);
}
assert.equal(release.application['android:allowBackup'], 'false');
assert.match(read('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=100$/m);
for (const buildType of ['debug', 'debugOptimized']) {
  assert.ok(
    (await manifestOf(buildType)).asked.includes('INTERNET'),
    `${buildType} cannot reach the dev server`,
  );
}
assert.doesNotMatch(
  read('ios/GermanVerbPractice/Info.plist'),
  /UsageDescription|UIBackgroundModes/,
);
assert.ok(downloadSize('android') <= MAX_DOWNLOAD_BYTES, 'The Android download is too large');

console.log('The release configuration is private, and the download within its limit.');
