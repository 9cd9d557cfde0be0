// Asserts the privacy settings on the generated native projects. Run with `npm run check:privacy`.
import assert from 'node:assert/strict';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, describe, test } from 'node:test';

import { AndroidConfig } from 'expo/config-plugins';

import { findLibraryManifests } from './libraryManifests';
import { mergePermissions } from './manifestPermissions';
import { prebuildProject } from './prebuildProject';
import { MAVEN_PERMISSIONS } from '../../plugins/mavenPermissions';

const projectDirectory = mkdtempSync(join(tmpdir(), 'daycrest-prebuild-'));

function getManifestPath(sourceSet: 'main' | 'debug' | 'release'): string {
  return join(projectDirectory, 'android/app/src', sourceSet, 'AndroidManifest.xml');
}

function readProjectFile(path: string): string {
  return readFileSync(join(projectDirectory, path), 'utf8');
}

function computePermissions(buildType: 'debug' | 'release'): Promise<string[]> {
  const appManifests = [getManifestPath('main'), getManifestPath(buildType)];
  return mergePermissions(MAVEN_PERMISSIONS, [...findLibraryManifests(), ...appManifests]);
}

async function readApplicationAttribute(name: string): Promise<string | undefined> {
  const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(getManifestPath('main'));
  return AndroidConfig.Manifest.getMainApplicationOrThrow(manifest).$[name];
}

function readPlistKeys(path: string): string[] {
  return readProjectFile(path).match(/(?<=<key>).+?(?=<\/key>)/g) ?? [];
}

describe('generated native projects', () => {
  before(() => prebuildProject(projectDirectory));
  after(() => rmSync(projectDirectory, { recursive: true }));

  test('the Android release build requests only the reminder and haptics permissions', async () => {
    assert.deepEqual(await computePermissions('release'), [
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.VIBRATE',
    ]);
  });

  test('the Android debug build keeps INTERNET for Metro', async () => {
    assert.ok((await computePermissions('debug')).includes('android.permission.INTERNET'));
  });

  test('Android backup is off', async () => {
    assert.equal(await readApplicationAttribute('android:allowBackup'), 'false');
  });

  test('the Android manifest names the data extraction rules', async () => {
    assert.equal(
      await readApplicationAttribute('android:dataExtractionRules'),
      '@xml/data_extraction_rules',
    );
  });

  for (const section of ['cloud-backup', 'device-transfer']) {
    test(`Android's ${section} rules exclude the files directory, which holds the database`, () => {
      assert.match(
        readProjectFile('android/app/src/main/res/xml/data_extraction_rules.xml'),
        new RegExp(`<${section}>.*<exclude domain="file" path="\\." />.*</${section}>`, 's'),
      );
    });
  }

  test('iOS creates the database directory and excludes it from backups before React starts', () => {
    assert.match(
      readProjectFile('ios/Daycrest/AppDelegate.swift'),
      /didFinishLaunching.*"SQLite".*createDirectory.*isExcludedFromBackup = true.*setResourceValues.*startReactNative/s,
    );
  });

  test('iOS has no entitlement, so neither push nor iCloud', () => {
    assert.deepEqual(readPlistKeys('ios/Daycrest/Daycrest.entitlements'), []);
  });

  test('Info.plist has no usage description, background mode or file sharing', () => {
    const forbiddenKeyPattern =
      /UsageDescription|UIBackgroundModes|UIFileSharingEnabled|LSSupportsOpeningDocumentsInPlace|UISupportsDocumentBrowser/;
    const keys = readPlistKeys('ios/Daycrest/Info.plist');
    assert.deepEqual(
      keys.filter((key) => forbiddenKeyPattern.test(key)),
      [],
    );
  });
});
