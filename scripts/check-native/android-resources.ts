import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { listPaths, listRequiredFonts, readXmlElements } from './project-files';

const DENSITIES = ['mdpi', 'hdpi', 'xhdpi', 'xxhdpi', 'xxxhdpi'];

/** The notifier adapter passes this name to Notifee, so no XML file references it. */
const NOTIFICATION_ICON_ID = '@drawable/ic_notification';

// Resources with the prefix abc_ belong to AppCompat.
const APP_RESOURCE_ID = /^@\w+\/(?!abc_)[\w.]+$/;

/** Returns `mipmap` for `res/mipmap-hdpi/ic_launcher.png`. */
function getResourceType(filePath: string): string {
  return path.basename(path.dirname(filePath)).replace(/-.*/, '');
}

function listDefinedIds(filePath: string): string[] {
  const type = getResourceType(filePath);
  if (type !== 'values') return [`@${type}/${path.parse(filePath).name}`];
  return readXmlElements(filePath).map((element) => `@${element.tagName}/${element.getAttribute('name')}`);
}

function listReferencedIds(xmlPath: string): string[] {
  return readXmlElements(xmlPath)
    .flatMap((element) => [element.textContent ?? '', ...Array.from(element.attributes, ({ value }) => value)])
    .filter((value) => APP_RESOURCE_ID.test(value));
}

function checkReferences(mainDirectory: string): string[] {
  const definedIds = listPaths(path.join(mainDirectory, 'res'), /\.(png|xml)$/).flatMap(listDefinedIds);
  const referencedIds = new Set([
    NOTIFICATION_ICON_ID,
    ...listPaths(mainDirectory, /\.xml$/).flatMap(listReferencedIds),
  ]);
  return [...referencedIds]
    .filter((id) => !definedIds.includes(id))
    .map((id) => `${id} is referenced but does not exist`);
}

function checkDensities(resourceDirectory: string): string[] {
  const expectedPaths = listPaths(resourceDirectory, /\.png$/).flatMap((filePath) =>
    DENSITIES.map((density) => `${getResourceType(filePath)}-${density}/${path.basename(filePath)}`),
  );
  return [...new Set(expectedPaths)]
    .filter((relativePath) => !existsSync(path.join(resourceDirectory, relativePath)))
    .map((relativePath) => `${relativePath} does not exist`);
}

function checkFonts(appDirectory: string, fontFileNames: string[]): string[] {
  const buildScript = readFileSync(path.join(appDirectory, 'build.gradle'), 'utf8');
  const assetDirectory = buildScript.match(/^\s*main\.assets\.srcDir "(.+)"/m)?.[1] ?? 'src/main/assets';
  return fontFileNames
    .filter((fileName) => !existsSync(path.join(appDirectory, assetDirectory, 'fonts', fileName)))
    .map((fileName) => `fonts/${fileName} is not in the app's assets`);
}

export function checkAndroidResources(rootDirectory: string): string[] {
  const appDirectory = path.join(rootDirectory, 'android/app');
  return [
    ...checkReferences(path.join(appDirectory, 'src/main')),
    ...checkDensities(path.join(appDirectory, 'src/main/res')),
    ...checkFonts(appDirectory, listRequiredFonts(rootDirectory)),
  ];
}
