import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { EMPTY_RECORDS } from '../../src/domain/records';
import { buildWidgetSnapshot } from '../../src/domain/widgetSnapshot';
import { t } from '../../src/i18n';
import { navy } from '../../src/theme/tokens';
import { readTextFile } from './project';
import { runCheck } from './runCheck';

const APP_GROUP = 'group.com.citeclock.app';
const PROVIDER_CLASS = 'com.citeclock.deadlinewidget.DeadlineWidgetProvider';
const RECEIVER_ACTIONS = [
  'android.appwidget.action.APPWIDGET_UPDATE',
  'android.intent.action.BOOT_COMPLETED',
  'android.intent.action.MY_PACKAGE_REPLACED',
  'android.intent.action.TIMEZONE_CHANGED',
  'android.intent.action.TIME_SET',
];
const REMOTE_VIEW_CLASSES = ['FrameLayout', 'ImageView', 'LinearLayout', 'TextView'];

const SOURCE_DIRECTORY = path.resolve(__dirname, '../..');
const TARGET_DIRECTORY = path.join(SOURCE_DIRECTORY, 'targets/widget');
const MODULE_DIRECTORY = path.join(SOURCE_DIRECTORY, 'modules/deadline-widget');
const KOTLIN_DIRECTORY = path.join(MODULE_DIRECTORY, 'android/src/main/java/com/citeclock/deadlinewidget');
const RESOURCE_DIRECTORY = path.join(MODULE_DIRECTORY, 'android/src/main/res');

/** Returns the distinct values of the first capture group of `pattern` in `text`, sorted. */
function listMatches(text: string, pattern: RegExp): string[] {
  return [...new Set([...text.matchAll(pattern)].map(([, value]) => String(value)))].sort();
}

function listFiles(directory: string, extension: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' }).filter((file) =>
    file.endsWith(extension),
  );
}

function concatenateFiles(directory: string, extension: string): string {
  return listFiles(directory, extension)
    .map((file) => readTextFile(directory, file))
    .join('\n');
}

function checkExtension(iosDirectory: string): void {
  const xcodeProject = readTextFile(iosDirectory, 'CiteClock.xcodeproj/project.pbxproj');

  runCheck('Widget: the Xcode project builds and embeds the DeadlineWidget extension', () => {
    assert.match(xcodeProject, /productType = "com\.apple\.product-type\.app-extension";/);
    assert.match(xcodeProject, /DeadlineWidget\.appex in Embed Foundation Extensions/);
    assert.match(xcodeProject, /PRODUCT_BUNDLE_IDENTIFIER = "?com\.citeclock\.app\.widget"?;/);
    assert.match(readTextFile(TARGET_DIRECTORY, 'Info.plist'), /com\.apple\.widgetkit-extension/);
  });

  runCheck(`Widget: the app and the extension are entitled to ${APP_GROUP}`, () => {
    const entitlementFiles = listMatches(xcodeProject, /CODE_SIGN_ENTITLEMENTS = "?([^";]+)/g);
    assert.equal(entitlementFiles.length, 2);
    for (const file of entitlementFiles) {
      assert.deepEqual(listMatches(readTextFile(iosDirectory, file), /<string>(group\.[^<]+)</g), [
        APP_GROUP,
      ]);
    }
  });

  runCheck('Widget: the writer and the extension each declare the App Group reason for UserDefaults', () => {
    const reasonPattern = /NSPrivacyAccessedAPICategoryUserDefaults[^]*<string>1C8F\.1</;
    assert.match(readTextFile(TARGET_DIRECTORY, 'PrivacyInfo.xcprivacy'), reasonPattern);
    assert.match(readTextFile(MODULE_DIRECTORY, 'ios/PrivacyInfo.xcprivacy'), reasonPattern);
    assert.match(concatenateFiles(MODULE_DIRECTORY, '.podspec'), /resource_bundles.*PrivacyInfo\.xcprivacy/);
  });

  runCheck('Widget: the Swift writer and reader use the same App Group and key', () => {
    const constantPattern = /^private let (?:appGroup|snapshotKey) = "(.+)"$/gm;
    const writerConstants = listMatches(concatenateFiles(MODULE_DIRECTORY, '.swift'), constantPattern);
    assert.deepEqual(writerConstants, [APP_GROUP, 'widgetSnapshot']);
    assert.deepEqual(
      listMatches(concatenateFiles(TARGET_DIRECTORY, '.swift'), constantPattern),
      writerConstants,
    );
  });
}

function checkReceiver(androidDirectory: string): void {
  runCheck('Widget: the Android manifest declares the provider with its refresh actions', () => {
    const manifest = readTextFile(androidDirectory, 'app/src/main/AndroidManifest.xml');
    const receiver = manifest
      .match(/<receiver [^]*?<\/receiver>/g)
      ?.find((xml) => xml.includes(PROVIDER_CLASS));
    assert.ok(receiver, `The manifest has no receiver named ${PROVIDER_CLASS}`);
    assert.deepEqual(listMatches(receiver, /<action android:name="([^"]+)"/g), RECEIVER_ACTIONS);
    assert.match(receiver, /android:resource="@xml\/deadline_widget_info"/);
    assert.ok(existsSync(path.join(KOTLIN_DIRECTORY, 'DeadlineWidgetProvider.kt')));
  });

  runCheck('Widget: the Android layouts use only views that RemoteViews can inflate', () => {
    const layouts = concatenateFiles(path.join(RESOURCE_DIRECTORY, 'layout'), '.xml');
    assert.deepEqual(
      listMatches(layouts, /<([\w.]+)/g).filter((view) => !REMOTE_VIEW_CLASSES.includes(view)),
      [],
    );
  });

  runCheck('Widget: every Android resource that the Kotlin and XML refer to exists', () => {
    const xml = concatenateFiles(RESOURCE_DIRECTORY, '.xml');
    const definedNames = [
      ...listFiles(RESOURCE_DIRECTORY, '').map((file) => path.parse(file).name),
      ...listMatches(xml, /(?:@\+id\/|<(?:color|string|style) name=")([\w.]+)/g),
    ];
    const referencedNames = [
      ...listMatches(xml, /@(?:color|drawable|layout|string|style)\/([\w.]+)/g),
      ...listMatches(concatenateFiles(KOTLIN_DIRECTORY, '.kt'), /(?<!android\.)\bR\.\w+\.(\w+)/g),
    ];
    assert.deepEqual(
      referencedNames.filter((name) => !definedNames.includes(name)),
      [],
    );
  });
}

function checkReaders(): void {
  const snapshot = buildWidgetSnapshot(
    { records: EMPTY_RECORDS, today: '2025-07-09', entitlement: 'pro', hasUnreadableRecords: false },
    t,
  );
  const snapshotKeys = [snapshot, snapshot.fallback, snapshot.fallback.primary].flatMap(Object.keys).sort();

  runCheck('Widget: the Swift reader decodes exactly the keys of the snapshot', () => {
    const reader = readTextFile(TARGET_DIRECTORY, 'WidgetSnapshot.swift');
    assert.deepEqual(listMatches(reader, /^ {2}let (\w+):/gm), snapshotKeys);
  });

  runCheck('Widget: the Kotlin reader decodes exactly the keys of the snapshot', () => {
    const reader = readTextFile(KOTLIN_DIRECTORY, 'SnapshotStore.kt');
    assert.deepEqual(listMatches(reader, /\.(?:get|opt)\w+\("(\w+)"\)/g), snapshotKeys);
  });

  runCheck('Widget: the native colors are the navy tokens', () => {
    const { gradientStart, gradientEnd, text, textSecondary, ring } = navy;
    const tokenColors = [gradientStart, gradientEnd, text, textSecondary, ...Object.values(ring)].join(' ');
    const opaqueColorPattern = /(?:#|0x)([0-9A-F]{6})\b/g;
    const expectedColors = listMatches(tokenColors, opaqueColorPattern);
    const swiftTheme = readTextFile(TARGET_DIRECTORY, 'Theme.swift');
    const androidColors = readTextFile(RESOURCE_DIRECTORY, 'values/colors.xml');
    assert.deepEqual(listMatches(swiftTheme, opaqueColorPattern), expectedColors);
    assert.deepEqual(listMatches(androidColors, opaqueColorPattern), expectedColors);
  });
}

/** Checks the widget's parts of the ios/ and android/ projects in `projectDirectory`, and its native sources. */
export function checkWidget(projectDirectory: string): void {
  checkExtension(path.join(projectDirectory, 'ios'));
  checkReceiver(path.join(projectDirectory, 'android'));
  checkReaders();
}
