import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { PNG } from 'pngjs';
import { listPaths, readXmlElements } from './project-files';

const APP_ICON_SIZE_PX = 1024;

interface CatalogImage {
  filename?: string;
  /** Set on a dark or tinted variant. */
  appearances?: unknown[];
}

function readImages(setDirectory: string): CatalogImage[] {
  return JSON.parse(readFileSync(path.join(setDirectory, 'Contents.json'), 'utf8')).images;
}

function listCatalogImagePaths(catalogDirectory: string): string[] {
  return listPaths(catalogDirectory, /\.(appiconset|imageset)$/).flatMap((setDirectory) =>
    readImages(setDirectory).flatMap(({ filename }) => (filename ? path.join(setDirectory, filename) : [])),
  );
}

function listStoryboardAssetSets(storyboardPath: string): string[] {
  return readXmlElements(storyboardPath).flatMap((element) => {
    if (element.tagName === 'image') return `${element.getAttribute('name')}.imageset`;
    if (element.tagName === 'namedColor') return `${element.getAttribute('name')}.colorset`;
    return [];
  });
}

function checkAppIcon(setDirectory: string): string[] {
  const fileName = readImages(setDirectory).find((image) => !image.appearances)?.filename;
  if (!fileName || !existsSync(path.join(setDirectory, fileName))) return ['AppIcon has no default image'];

  const { width, height, alpha } = PNG.sync.read(readFileSync(path.join(setDirectory, fileName)));
  const isValid = width === APP_ICON_SIZE_PX && height === APP_ICON_SIZE_PX && !alpha;
  return isValid ? [] : [`AppIcon's ${fileName} must be ${APP_ICON_SIZE_PX} pixels square with no alpha channel`];
}

export function checkIosAssets(rootDirectory: string): string[] {
  const catalogDirectory = path.join(rootDirectory, 'ios/Weeknest/Images.xcassets');
  const storyboardSets = listStoryboardAssetSets(path.join(rootDirectory, 'ios/Weeknest/LaunchScreen.storyboard'));
  const referencedPaths = [
    ...listCatalogImagePaths(catalogDirectory),
    ...storyboardSets.map((setName) => path.join(catalogDirectory, setName)),
  ];
  return [
    ...referencedPaths
      .filter((assetPath) => !existsSync(assetPath))
      .map((assetPath) => `${path.relative(catalogDirectory, assetPath)} is referenced but does not exist`),
    ...checkAppIcon(path.join(catalogDirectory, 'AppIcon.appiconset')),
  ];
}
