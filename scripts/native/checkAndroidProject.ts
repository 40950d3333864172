import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { readTextFile } from './project';
import { runCheck } from './runCheck';

const PHOTO_EXCLUSION = '<exclude domain="file" path="photos"/>';

/** Gradle later merges in the permissions of library manifests, except the blocked ones. */
const EXPECTED_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.VIBRATE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

const EXPECTED_BLOCKED_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'com.google.android.c2dm.permission.RECEIVE',
];

function listPermissions(manifest: string, { isBlocked }: { isBlocked: boolean }): string[] {
  return [...manifest.matchAll(/<uses-permission android:name="([^"]+)"[^>]*>/g)]
    .filter(([element]) => element.includes('tools:node="remove"') === isBlocked)
    .map(([, name]) => String(name))
    .sort();
}

export function checkAndroidProject(projectDirectory: string): void {
  const androidDirectory = path.join(projectDirectory, 'android');
  const manifest = readTextFile(androidDirectory, 'app/src/main/AndroidManifest.xml');

  /** Returns the XML resource without the whitespace between its elements. */
  function readResource(resourcePath: string): string {
    return readTextFile(androidDirectory, 'app/src/main/res', resourcePath).replace(/>\s+</g, '><');
  }

  runCheck('Android: the application id is com.citeclock.app and the scheme is citeclock', () => {
    assert.match(readTextFile(androidDirectory, 'app/build.gradle'), /applicationId 'com\.citeclock\.app'/);
    assert.match(manifest, /<data android:scheme="citeclock"\/>/);
  });

  runCheck('Android: the app is portrait and follows the system color scheme', () => {
    assert.match(manifest, /android:screenOrientation="portrait"/);
    assert.match(readResource('values/strings.xml'), /user_interface_style"[^>]*>automatic</);
  });

  runCheck('Android: AsyncStorage can grow to 64 MB', () => {
    assert.match(readTextFile(androidDirectory, 'gradle.properties'), /^AsyncStorage_db_size_in_MB=64$/m);
  });

  runCheck('Android: backup is allowed', () => {
    assert.match(manifest, /android:allowBackup="true"/);
  });

  runCheck('Android 11 and earlier: backup excludes only the photos', () => {
    assert.match(manifest, /android:fullBackupContent="@xml\/backup_rules"/);
    assert.equal(
      readResource('xml/backup_rules.xml'),
      `<full-backup-content>${PHOTO_EXCLUSION}</full-backup-content>`,
    );
  });

  runCheck('Android 12 and later: cloud backup excludes only the photos, device transfer nothing', () => {
    assert.match(manifest, /android:dataExtractionRules="@xml\/data_extraction_rules"/);
    assert.equal(
      readResource('xml/data_extraction_rules.xml'),
      `<data-extraction-rules><cloud-backup>${PHOTO_EXCLUSION}</cloud-backup><device-transfer/></data-extraction-rules>`,
    );
  });

  runCheck('Android: the app manifest requests only the expected permissions', () => {
    assert.deepEqual(listPermissions(manifest, { isBlocked: false }), EXPECTED_PERMISSIONS);
  });

  runCheck('Android: the microphone, push, overlay and storage read permissions are blocked', () => {
    assert.deepEqual(listPermissions(manifest, { isBlocked: true }), EXPECTED_BLOCKED_PERMISSIONS);
  });

  runCheck('Android: Firebase and over-the-air updates are not configured', () => {
    assert.equal(existsSync(path.join(androidDirectory, 'app/google-services.json')), false);
    assert.match(manifest, /"expo\.modules\.updates\.ENABLED" android:value="false"/);
  });

  runCheck('Android: the launcher icon has a monochrome layer, and notifications have an icon', () => {
    assert.match(readResource('mipmap-anydpi-v26/ic_launcher.xml'), /<monochrome /);
    assert.match(manifest, /expo\.modules\.notifications\.default_notification_icon/);
  });
}
