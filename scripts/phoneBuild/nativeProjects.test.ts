import assert from 'node:assert/strict';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';
import { AndroidConfig, IOSConfig } from 'expo/config-plugins';
import packageLock from '../../package-lock.json';
import { REPOSITORY_ROOT } from '../paths';
import { runExpo } from '../runExpo';

const { readAndroidManifestAsync, getMainApplicationOrThrow } = AndroidConfig.Manifest;

// `expo prebuild` edits package.json and adds android/ and ios/, so it runs on a copy.
const projectDirectory = mkdtempSync(path.join(tmpdir(), 'prebuild-'));

function generateNativeProjects() {
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(path.join(REPOSITORY_ROOT, name), path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(path.join(REPOSITORY_ROOT, 'node_modules'), path.join(projectDirectory, 'node_modules'));
  runExpo(['prebuild', '--no-install'], projectDirectory);
}

function getManifestPath(sourceSet) {
  return path.join(projectDirectory, 'android/app/src', sourceSet, 'AndroidManifest.xml');
}

async function readPermissions(manifestPath) {
  const { manifest } = await readAndroidManifestAsync(manifestPath);
  const entries = (manifest['uses-permission'] ?? []).map(({ $: attributes }) => attributes);
  const listNames = (isRemoved) =>
    entries
      .filter((entry) => (entry['tools:node'] === 'remove') === isRemoved)
      .map((entry) => entry['android:name']);
  return { requested: listNames(false), removed: listNames(true) };
}

async function listLibraryPermissions() {
  const manifestPaths = Object.keys(packageLock.packages)
    .map((packagePath) => path.join(REPOSITORY_ROOT, packagePath, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync);
  const permissions = await Promise.all(manifestPaths.map(readPermissions));
  return permissions.flatMap(({ requested }) => requested);
}

function readIosFile(fileName) {
  return readFileSync(path.join(IOSConfig.Paths.getSourceRoot(projectDirectory), fileName), 'utf8');
}

describe('generated native projects', () => {
  before(generateNativeProjects);
  after(() => rmSync(projectDirectory, { recursive: true }));

  it('requests no Android permission in a release build', async () => {
    const { requested } = await readPermissions(getManifestPath('main'));

    assert.deepEqual(requested, []);
  });

  it('removes every Android permission that a native module requests', async () => {
    const { removed } = await readPermissions(getManifestPath('main'));

    const libraryPermissions = await listLibraryPermissions();

    assert.notEqual(libraryPermissions.length, 0);
    assert.deepEqual(
      libraryPermissions.filter((permission) => !removed.includes(permission)),
      [],
    );
  });

  it('keeps INTERNET in an Android debug build', async () => {
    const { requested } = await readPermissions(getManifestPath('debug'));

    assert.ok(requested.includes('android.permission.INTERNET'));
  });

  it('turns off Android cloud backup', async () => {
    const manifest = await readAndroidManifestAsync(getManifestPath('main'));

    assert.equal(getMainApplicationOrThrow(manifest).$['android:allowBackup'], 'false');
  });

  it('declares no tracking in the iOS privacy manifest', () => {
    assert.match(readIosFile('PrivacyInfo.xcprivacy'), /<key>NSPrivacyTracking<\/key>\s*<false\/>/);
  });

  it('declares no collected data in the iOS privacy manifest', () => {
    assert.match(readIosFile('PrivacyInfo.xcprivacy'), /<key>NSPrivacyCollectedDataTypes<\/key>\s*<array\/>/);
  });

  it('requests no iOS permission', () => {
    assert.doesNotMatch(readIosFile('Info.plist'), /UsageDescription/);
  });

  it('declares that the iOS app uses no non-exempt encryption', () => {
    assert.match(readIosFile('Info.plist'), /<key>ITSAppUsesNonExemptEncryption<\/key>\s*<false\/>/);
  });
});
