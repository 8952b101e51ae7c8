import { XML } from 'expo/config-plugins';
import fs from 'node:fs';
import path from 'node:path';

import { LANGUAGES } from '../../locales/languages';
import {
  createTemporaryDirectory,
  readText,
  ROOT_DIRECTORY,
  runAutolinking,
  runExpoTool,
} from './project';

const PREBUILD_INPUTS = ['app.config.js', 'package.json', 'assets', 'locales', 'modules'];
const MANIFEST_PATH = 'src/main/AndroidManifest.xml';
const LOCAL_NETWORK_PERMISSION_API_LEVEL = 37;

const projectDirectory = createTemporaryDirectory();
const iosDirectory = path.join(projectDirectory, 'ios/Refocal');
const androidDirectory = path.join(projectDirectory, 'android/app');
const [, backgroundColor] = readText(ROOT_DIRECTORY, 'theme.js').match(/background: '(#\w+)'/);

beforeAll(async () => {
  for (const name of PREBUILD_INPUTS) {
    fs.cpSync(path.join(ROOT_DIRECTORY, name), path.join(projectDirectory, name), {
      recursive: true,
    });
  }
  fs.symlinkSync(
    path.join(ROOT_DIRECTORY, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
  );
  await runExpoTool('expo', ['prebuild', '--no-install'], projectDirectory);
});

afterAll(() => fs.rmSync(projectDirectory, { recursive: true }));

describe('iOS', () => {
  test('declares only the local network and adding to the photo library', () => {
    expect(readText(iosDirectory, 'Info.plist').match(/\w+UsageDescription/g)).toEqual([
      'NSLocalNetworkUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
    ]);
  });

  test('adopts the scene life cycle, without which a build with Xcode 27 crashes at launch', () => {
    expect(readText(iosDirectory, 'Info.plist')).toMatch(
      /UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate/,
    );
    expect(readText(iosDirectory, 'AppDelegate.swift')).toContain('ExpoReactNativeFactoryProvider');
  });

  test('has no code-signing entitlements', () => {
    expect(readText(iosDirectory, 'Refocal.entitlements')).not.toContain('<key>');
  });

  test('uses the dark appearance', () => {
    expect(readText(iosDirectory, 'Info.plist')).toMatch(
      /UIUserInterfaceStyle<\/key>\s*<string>Dark/,
    );
  });

  test.each(LANGUAGES)('has the permission texts in $code', ({ code, translations }) => {
    const { localNetwork, addToLibrary } = translations.permissions;

    expect(
      readText(iosDirectory, `Supporting/${code}.lproj/InfoPlist.strings`).split('\n'),
    ).toEqual([
      `NSLocalNetworkUsageDescription = ${JSON.stringify(localNetwork)};`,
      `NSPhotoLibraryAddUsageDescription = ${JSON.stringify(addToLibrary)};`,
    ]);
  });
});

describe('Android', () => {
  async function listLibraryDirectories() {
    const { modules } = await runAutolinking('resolve', 'android');
    const { dependencies } = await runAutolinking('react-native-config', 'android');
    return [
      ...modules.flatMap(({ projects = [] }) => projects),
      ...Object.values(dependencies).map(({ platforms }) => platforms.android),
    ].map(({ sourceDir }) => sourceDir);
  }

  /** Applies the rule of Gradle's manifest merger: every declared permission that none removes. */
  async function mergePermissions(directories) {
    const manifests = await Promise.all(
      directories
        .map((directory) => path.join(directory, MANIFEST_PATH))
        .filter((manifestPath) => fs.existsSync(manifestPath))
        .map((manifestPath) => XML.parseXMLAsync(readText(manifestPath))),
    );
    const elements = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
    const names = new Set(elements.map(({ $: attributes }) => attributes['android:name']));
    for (const { $: attributes } of elements) {
      if (attributes['tools:node'] === 'remove') names.delete(attributes['android:name']);
    }
    return [...names].sort();
  }

  test('the app and its linked libraries declare exactly the expected permissions', async () => {
    expect(await mergePermissions([androidDirectory, ...(await listLibraryDirectories())])).toEqual(
      [
        'android.permission.ACCESS_NETWORK_STATE',
        'android.permission.ACCESS_WIFI_STATE',
        'android.permission.CHANGE_NETWORK_STATE',
        'android.permission.INTERNET',
        'android.permission.VIBRATE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'com.android.vending.BILLING',
      ],
    );
  });

  test('targets an API level at which sockets to the camera need no runtime permission', () => {
    const catalog = readText(ROOT_DIRECTORY, 'node_modules/react-native/gradle/libs.versions.toml');
    const [, targetApiLevel] = catalog.match(/targetSdk = "(\d+)"/);

    expect(Number(targetApiLevel)).toBeLessThan(LOCAL_NETWORK_PERMISSION_API_LEVEL);
  });

  test('supports right-to-left layout', () => {
    expect(readText(androidDirectory, MANIFEST_PATH)).toContain('android:supportsRtl="true"');
  });

  test('opts out of Auto Backup', () => {
    expect(readText(androidDirectory, MANIFEST_PATH)).toContain('android:allowBackup="false"');
  });

  test.each(['splashscreen_background', 'activityBackground'])(
    "%s is the theme's background colour",
    (colorName) => {
      expect(readText(androidDirectory, 'src/main/res/values/colors.xml')).toContain(
        `<color name="${colorName}">${backgroundColor}</color>`,
      );
    },
  );
});
