import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parse as parseOpenStepPlist } from '@bacons/xcode/json';
import { listRequiredFonts, readPlist } from './project-files';

const REQUIRED_USAGE_KEYS = ['NSPhotoLibraryAddUsageDescription', 'NSPhotoLibraryUsageDescription'];
const REQUIRED_REASON_CATEGORIES = ['DiskSpace', 'FileTimestamp', 'SystemBootTime', 'UserDefaults'];

interface InfoPlist extends Record<string, unknown> {
  CFBundleLocalizations: string[];
  UIAppFonts?: string[];
  UILaunchStoryboardName?: string;
  UIApplicationSceneManifest?: {
    UISceneConfigurations?: { UIWindowSceneSessionRoleApplication?: { UISceneDelegateClassName?: string }[] };
  };
}

interface PrivacyManifest {
  NSPrivacyAccessedAPITypes: { NSPrivacyAccessedAPIType: string }[];
  NSPrivacyCollectedDataTypes: unknown[];
  NSPrivacyTracking: boolean;
}

/** A strings file is the body of an OpenStep property list's dictionary. */
function readStringsFile(filePath: string): Record<string, unknown> {
  return existsSync(filePath) ? parseOpenStepPlist(`{${readFileSync(filePath, 'utf8')}}`) : {};
}

function checkUsageStrings(info: InfoPlist, appDirectory: string): string[] {
  const declaredKeys = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));
  const usageKeys = [...new Set([...REQUIRED_USAGE_KEYS, ...declaredKeys])];
  const localizedTables = info.CFBundleLocalizations.map((language) => {
    const fileName = `${language}.lproj/InfoPlist.strings`;
    return { fileName, strings: readStringsFile(path.join(appDirectory, fileName)) };
  });
  return [{ fileName: 'Info.plist', strings: info }, ...localizedTables].flatMap(({ fileName, strings }) =>
    usageKeys.filter((key) => !strings[key]).map((key) => `${fileName} has no text for ${key}`),
  );
}

function checkLaunchConfiguration(info: InfoPlist, appDirectory: string): string[] {
  const problems: string[] = [];
  const scene = info.UIApplicationSceneManifest?.UISceneConfigurations?.UIWindowSceneSessionRoleApplication?.[0];
  const delegateName = scene?.UISceneDelegateClassName?.replace('$(PRODUCT_MODULE_NAME).', '');
  if (!existsSync(path.join(appDirectory, `${delegateName}.swift`))) {
    problems.push(`UISceneDelegateClassName has no Swift file: ${delegateName}`);
  }
  if (!existsSync(path.join(appDirectory, `${info.UILaunchStoryboardName}.storyboard`))) {
    problems.push(`UILaunchStoryboardName has no storyboard: ${info.UILaunchStoryboardName}`);
  }
  return problems;
}

function checkPrivacyManifest(manifest: PrivacyManifest): string[] {
  const problems = REQUIRED_REASON_CATEGORIES.filter(
    (category) =>
      !manifest.NSPrivacyAccessedAPITypes.some((entry) => entry.NSPrivacyAccessedAPIType.endsWith(category)),
  ).map((category) => `PrivacyInfo.xcprivacy has no reason for ${category}`);
  if (manifest.NSPrivacyTracking || manifest.NSPrivacyCollectedDataTypes.length > 0) {
    problems.push('PrivacyInfo.xcprivacy declares tracking or collected data');
  }
  return problems;
}

export function checkIosPlists(rootDirectory: string): string[] {
  const appDirectory = path.join(rootDirectory, 'ios/Weeknest');
  const info = readPlist<InfoPlist>(path.join(appDirectory, 'Info.plist'));
  return [
    ...listRequiredFonts(rootDirectory)
      .filter((fileName) => !info.UIAppFonts?.includes(fileName))
      .map((fileName) => `${fileName} is not in UIAppFonts`),
    ...checkUsageStrings(info, appDirectory),
    ...checkLaunchConfiguration(info, appDirectory),
    ...checkPrivacyManifest(readPlist(path.join(appDirectory, 'PrivacyInfo.xcprivacy'))),
  ];
}
