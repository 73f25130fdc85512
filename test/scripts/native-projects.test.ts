import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { checkAndroidManifests } from '../../scripts/check-native/android-manifests';
import { checkAndroidResources } from '../../scripts/check-native/android-resources';
import { checkIosAssets } from '../../scripts/check-native/ios-assets';
import { checkIosPlists } from '../../scripts/check-native/ios-plists';
import { checkXcodeProject } from '../../scripts/check-native/xcode-project';

const COPIED_PATHS = [
  'android/app/build.gradle',
  'android/app/src',
  'assets',
  'ios/Weeknest',
  'ios/Weeknest.xcodeproj',
  'src/shared/theme',
];
const INFO_PLIST = 'ios/Weeknest/Info.plist';
const PRIVACY_MANIFEST = 'ios/Weeknest/PrivacyInfo.xcprivacy';
const ASSET_CATALOG = 'ios/Weeknest/Images.xcassets';
const MAIN_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const RESOURCES = 'android/app/src/main/res';

let rootDirectory;

beforeEach(() => {
  rootDirectory = mkdtempSync(path.join(tmpdir(), 'native-projects-'));
  for (const copiedPath of COPIED_PATHS) cpSync(copiedPath, path.join(rootDirectory, copiedPath), { recursive: true });
});

afterEach(() => deletePath('.'));

function deletePath(relativePath) {
  rmSync(path.join(rootDirectory, relativePath), { recursive: true });
}

function replaceInFile(relativePath, pattern, replacement) {
  const filePath = path.join(rootDirectory, relativePath);
  writeFileSync(filePath, readFileSync(filePath, 'utf8').replace(pattern, replacement));
}

describe('checkXcodeProject', () => {
  it.each([
    'assets/fonts/Pretendard-Bold.otf',
    'ios/Weeknest/SceneDelegate.swift',
    'ios/Weeknest/ko.lproj/InfoPlist.strings',
  ])('reports a reference to the deleted file %s', (filePath) => {
    deletePath(filePath);

    expect(checkXcodeProject(rootDirectory)).toEqual([`${filePath} is referenced but does not exist`]);
  });

  it('reports a font that is not in the Resources phase', () => {
    replaceInFile('ios/Weeknest.xcodeproj/project.pbxproj', /\w+ \/\* Pretendard-Bold.otf in Resources \*\/,/, '');

    expect(checkXcodeProject(rootDirectory)).toEqual(['assets/fonts/Pretendard-Bold.otf is in no build phase']);
  });
});

describe('checkIosPlists', () => {
  it.each([
    ['Pretendard-Bold.otf is not in UIAppFonts', INFO_PLIST, '<string>Pretendard-Bold.otf</string>', ''],
    ['Info.plist has no text for NSPhotoLibraryAddUsageDescription', INFO_PLIST, /Weeknest saves[^<]+/, ''],
    [
      'ko.lproj/InfoPlist.strings has no text for NSPhotoLibraryUsageDescription',
      'ios/Weeknest/ko.lproj/InfoPlist.strings',
      /"NSPhotoLibraryUsageDescription".+/,
      '',
    ],
    ['UISceneDelegateClassName has no Swift file: WindowDelegate', INFO_PLIST, ').SceneDelegate', ').WindowDelegate'],
    ['UILaunchStoryboardName has no storyboard: Splash', INFO_PLIST, 'LaunchScreen', 'Splash'],
    ['PrivacyInfo.xcprivacy has no reason for DiskSpace', PRIVACY_MANIFEST, 'DiskSpace', 'ActiveKeyboards'],
    ['PrivacyInfo.xcprivacy declares tracking or collected data', PRIVACY_MANIFEST, '<false/>', '<true/>'],
  ])('reports "%s"', (expectedProblem, filePath, pattern, replacement) => {
    replaceInFile(filePath, pattern, replacement);

    expect(checkIosPlists(rootDirectory)).toEqual([expectedProblem]);
  });

  it('throws when a property list has an unclosed element', () => {
    replaceInFile(INFO_PLIST, '</array>', '');

    expect(() => checkIosPlists(rootDirectory)).toThrow(/Malformed XML in .+Info\.plist/);
  });
});

describe('checkIosAssets', () => {
  it.each(['AppIcon.appiconset/icon-dark.png', 'SplashLogo.imageset', 'WindowBackground.colorset'])(
    'reports a reference to the deleted asset %s',
    (assetPath) => {
      deletePath(`${ASSET_CATALOG}/${assetPath}`);

      expect(checkIosAssets(rootDirectory)).toEqual([`${assetPath} is referenced but does not exist`]);
    },
  );

  it('reports an icon set with no default image', () => {
    replaceInFile(`${ASSET_CATALOG}/AppIcon.appiconset/Contents.json`, '"filename" : "icon.png",', '');

    expect(checkIosAssets(rootDirectory)).toEqual(['AppIcon has no default image']);
  });

  it('reports a default icon with an alpha channel', () => {
    replaceInFile(`${ASSET_CATALOG}/AppIcon.appiconset/Contents.json`, 'icon.png', 'icon-dark.png');

    expect(checkIosAssets(rootDirectory)).toEqual([
      "AppIcon's icon-dark.png must be 1024 pixels square with no alpha channel",
    ]);
  });
});

describe('checkAndroidManifests', () => {
  it.each([
    ['The main manifest does not declare SCHEDULE_EXACT_ALARM', MAIN_MANIFEST, /<.+SCHEDULE_EXACT_ALARM.+>/, ''],
    ['WRITE_EXTERNAL_STORAGE must have maxSdkVersion 28', MAIN_MANIFEST, 'android:maxSdkVersion="28"', ''],
    ['android:allowBackup must be false', MAIN_MANIFEST, 'allowBackup="false"', 'allowBackup="true"'],
    ['HomeActivity.kt is referenced but does not exist', MAIN_MANIFEST, '.MainActivity', '.HomeActivity'],
    [
      'The release manifest does not remove INTERNET',
      'android/app/src/release/AndroidManifest.xml',
      'tools:node="remove"',
      '',
    ],
  ])('reports "%s"', (expectedProblem, filePath, pattern, replacement) => {
    replaceInFile(filePath, pattern, replacement);

    expect(checkAndroidManifests(rootDirectory)).toEqual([expectedProblem]);
  });
});

describe('checkAndroidResources', () => {
  it.each([
    ['xml/data_extraction_rules.xml', '@xml/data_extraction_rules is referenced but does not exist'],
    ['drawable/rn_edit_text_material.xml', '@drawable/rn_edit_text_material is referenced but does not exist'],
    ['values/strings.xml', '@string/app_name is referenced but does not exist'],
    ['drawable-xxhdpi/ic_notification.png', 'drawable-xxhdpi/ic_notification.png does not exist'],
  ])('reports the deleted resource %s', (resourcePath, expectedProblem) => {
    deletePath(`${RESOURCES}/${resourcePath}`);

    expect(checkAndroidResources(rootDirectory)).toEqual([expectedProblem]);
  });

  it('reports the fonts when the assets directory is not registered', () => {
    replaceInFile('android/app/build.gradle', /main\.assets.+/, '');

    expect(checkAndroidResources(rootDirectory)).toContain("fonts/Pretendard-Bold.otf is not in the app's assets");
  });
});
