import assert from 'node:assert/strict';
import path from 'node:path';

import { readTextFile } from './project';
import { runCheck } from './runCheck';

const USAGE_DESCRIPTION_KEYS = [
  'NSCameraUsageDescription',
  'NSFaceIDUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

export function checkIosProject(projectDirectory: string): void {
  const appDirectory = path.join(projectDirectory, 'ios/CiteClock');
  const infoPlist = readTextFile(appDirectory, 'Info.plist');
  const entitlements = readTextFile(appDirectory, 'CiteClock.entitlements');

  runCheck('iOS: the bundle identifier is com.citeclock.app and the scheme is citeclock', () => {
    const xcodeProject = readTextFile(projectDirectory, 'ios/CiteClock.xcodeproj/project.pbxproj');
    assert.match(xcodeProject, /PRODUCT_BUNDLE_IDENTIFIER = "?com\.citeclock\.app"?;/);
    assert.match(infoPlist, /<key>CFBundleURLSchemes<\/key>\s*<array>\s*<string>citeclock<\/string>/);
  });

  runCheck('iOS: the app is portrait and follows the system color scheme', () => {
    assert.doesNotMatch(infoPlist, /UIInterfaceOrientationLandscape/);
    assert.match(infoPlist, /<key>UIUserInterfaceStyle<\/key>\s*<string>Automatic<\/string>/);
  });

  runCheck('iOS: the device backup includes AsyncStorage', () => {
    assert.match(infoPlist, /<key>RCTAsyncStorageExcludeFromBackup<\/key>\s*<false\/>/);
  });

  runCheck('iOS: there is no push entitlement and no background mode', () => {
    assert.doesNotMatch(entitlements, /aps-environment/);
    assert.doesNotMatch(infoPlist, /UIBackgroundModes/);
  });

  runCheck('iOS: the app belongs to the App Group group.com.citeclock.app', () => {
    assert.match(entitlements, /application-groups<\/key>\s*<array>\s*<string>group\.com\.citeclock\.app</);
  });

  runCheck('iOS: there is no microphone permission', () => {
    assert.doesNotMatch(infoPlist, /NSMicrophoneUsageDescription/);
  });

  runCheck('iOS: the camera, Face ID and photo permission texts replace the library defaults', () => {
    for (const key of USAGE_DESCRIPTION_KEYS) {
      assert.match(infoPlist, new RegExp(`<key>${key}</key>\\s*<string>CiteClock `));
    }
  });

  runCheck('iOS: the icon and the SplashScreen storyboard, which the privacy cover loads, exist', () => {
    assert.match(readTextFile(appDirectory, 'Images.xcassets/AppIcon.appiconset/Contents.json'), /\.png"/);
    assert.match(readTextFile(appDirectory, 'SplashScreen.storyboard'), /initialViewController=/);
  });
}
