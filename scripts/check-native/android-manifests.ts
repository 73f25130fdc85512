import { existsSync } from 'node:fs';
import path from 'node:path';
import type { Element } from '@xmldom/xmldom';
import { readXmlElements } from './project-files';

const REQUIRED_PERMISSIONS = ['POST_NOTIFICATIONS', 'SCHEDULE_EXACT_ALARM', 'RECEIVE_BOOT_COMPLETED'];

function findPermission(manifest: Element[], name: string): Element | undefined {
  return manifest.find((element) => element.getAttribute('android:name') === `android.permission.${name}`);
}

function checkPermissions(mainManifest: Element[], releaseManifest: Element[]): string[] {
  const problems = REQUIRED_PERMISSIONS.filter((name) => !findPermission(mainManifest, name)).map(
    (name) => `The main manifest does not declare ${name}`,
  );
  if (findPermission(mainManifest, 'WRITE_EXTERNAL_STORAGE')?.getAttribute('android:maxSdkVersion') !== '28') {
    problems.push('WRITE_EXTERNAL_STORAGE must have maxSdkVersion 28');
  }
  if (findPermission(releaseManifest, 'INTERNET')?.getAttribute('tools:node') !== 'remove') {
    problems.push('The release manifest does not remove INTERNET');
  }
  return problems;
}

function checkComponentClasses(manifest: Element[], packageDirectory: string): string[] {
  return manifest
    .flatMap((element) => element.getAttribute('android:name')?.match(/^\.(\w+)$/)?.[1] ?? [])
    .filter((className) => !existsSync(path.join(packageDirectory, `${className}.kt`)))
    .map((className) => `${className}.kt is referenced but does not exist`);
}

export function checkAndroidManifests(rootDirectory: string): string[] {
  const sourceDirectory = path.join(rootDirectory, 'android/app/src');
  const mainManifest = readXmlElements(path.join(sourceDirectory, 'main/AndroidManifest.xml'));
  const releaseManifest = readXmlElements(path.join(sourceDirectory, 'release/AndroidManifest.xml'));
  const isBackupDisabled = mainManifest.some((element) => element.getAttribute('android:allowBackup') === 'false');
  return [
    ...checkPermissions(mainManifest, releaseManifest),
    ...checkComponentClasses(mainManifest, path.join(sourceDirectory, 'main/java/app/weeknest')),
    ...(isBackupDisabled ? [] : ['android:allowBackup must be false']),
  ];
}
