import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { CONTENT_LANGUAGES } from '@meandros/protocol';
import sharp from 'sharp';
import englishLocale from '../../frontend/locales/en.json';
import { FRONTEND_DIRECTORY, PRODUCTION_ENV, ROOT_DIRECTORY, runExpo } from '../support/runExpo';

const PREBUILD_INPUTS = ['app.config.js', 'package.json', 'assets', 'config', 'locales'];
const PREBUILD_TIMEOUT_MS = 180_000;

let projectDirectory;
const getPath = (relativePath) => path.join(projectDirectory, relativePath);
const readText = (relativePath) => readFileSync(getPath(relativePath), 'utf8');

// Prebuild fills in the template inside the expo package and compiles nothing, so it needs no platform SDK.
beforeAll(() => {
  projectDirectory = mkdtempSync(path.join(os.tmpdir(), 'meandros-prebuild-'));
  for (const name of PREBUILD_INPUTS) cpSync(path.join(FRONTEND_DIRECTORY, name), getPath(name), { recursive: true });
  symlinkSync(path.join(ROOT_DIRECTORY, 'node_modules'), getPath('node_modules'), 'junction');
  runExpo(['prebuild', '--no-install'], { cwd: projectDirectory, env: PRODUCTION_ENV });
}, PREBUILD_TIMEOUT_MS);

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('AppDelegate', () => {
  const readAppDelegate = () => readText('ios/Meandros/AppDelegate.swift');
  const readLaunchMethod = () => /didFinishLaunchingWithOptions[^]*?return super\./.exec(readAppDelegate())[0];

  test('leaves the window to the scene delegate', () => {
    expect(readAppDelegate()).toContain('class AppDelegate: ExpoAppDelegate, ExpoReactNativeFactoryProvider');
    expect(readLaunchMethod()).not.toContain('UIWindow(');
    expect(readText('ios/Meandros/Info.plist')).toContain('EXExpoAppSceneDelegate');
  });

  test('initializes Google Maps at launch', () => {
    expect(readLaunchMethod()).toContain('GMSServices.provideAPIKey("ios-maps-key")');
  });

  test('excludes Documents/meandros from backup at launch', () => {
    expect(readLaunchMethod()).toMatch(/documentsDirectory\.appending\(path: "meandros"\)[^]*isExcludedFromBackupKey/);
  });
});

test('links the Google Maps pod', () => {
  expect(readText('ios/Podfile')).toContain("pod 'react-native-maps/Google'");
});

test.each(CONTENT_LANGUAGES)('writes every permission text in language %s', (language) => {
  const locale = language === 'zh' ? 'zh-Hans' : language;
  const lines = readText(`ios/Meandros/Supporting/${locale}.lproj/InfoPlist.strings`).split('\n');

  // Prebuild does not escape the texts, so a quotation mark would break the file.
  expect(lines.map((line) => /^(\w+) = "[^"]+";$/.exec(line)?.[1])).toEqual(Object.keys(englishLocale.ios));
});

test('declares no tracking in the privacy manifest', () => {
  expect(readText('ios/Meandros/PrivacyInfo.xcprivacy')).toMatch(/<key>NSPrivacyTracking<\/key>\s*<false\/>/);
});

test('writes an opaque App Store icon of 1024 pixels', async () => {
  const iconPath = getPath('ios/Meandros/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png');

  expect(await sharp(iconPath).metadata()).toMatchObject({ width: 1024, height: 1024, hasAlpha: false });
});

test('writes an adaptive icon with a monochrome layer', () => {
  expect(readText('android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml')).toContain('<monochrome');
});

test.each([
  'android/app/src/main/res/drawable-xxhdpi/splashscreen_logo.png',
  'ios/Meandros/Images.xcassets/SplashScreenLogo.imageset/image@3x.png',
])('writes the gold symbol to %s', async (imagePath) => {
  const { channels } = await sharp(getPath(imagePath)).stats();

  expect(channels[0].max).toBeGreaterThanOrEqual(0xe0);
});
