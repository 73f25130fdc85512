// Renders the app icons, the notification icon and the launch screen logo from assets/logo.svg.
import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

const IOS_ASSET_DIRECTORY = 'ios/Weeknest/Images.xcassets';
const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
const ANDROID_DENSITY_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

/** Equal to `launcher_background` in Android's colors.xml. */
const ICON_BACKGROUND_COLOR = '#06302E';
const IOS_ICON_SIZE_PX = 1024;
const SPLASH_LOGO_SIZE_DP = 160;
const ANDROID_SPLASH_CANVAS_SIZE_DP = 288;

/** Recolors the logo as a luminance mask: white bodies and nest, with the faces and the twigs cut out. */
const SILHOUETTE_STYLE = `
  g rect { fill: white }
  g circle, g path { fill: black; stroke: black }
  svg > path[fill] { fill: white; stroke: black; stroke-width: 12; paint-order: stroke }
  svg > path[stroke] { stroke: black; stroke-opacity: 1; stroke-width: 5 }`;

const logoSvg = readFileSync('assets/logo.svg', 'utf8');

/** Centers the logo in the 100 x 100 canvas. */
function drawLogo(widthPercent: number): string {
  const offset = (100 - widthPercent) / 2;
  return `<svg x="${offset}" y="${offset}" width="${widthPercent}" height="${widthPercent}">${logoSvg}</svg>`;
}

function drawSilhouette(widthPercent: number): string {
  return `<style>${SILHOUETTE_STYLE}</style><mask id="logo">${drawLogo(widthPercent)}</mask>
    <rect width="100" height="100" fill="white" mask="url(#logo)"/>`;
}

async function writePng(outputPath: string, sizePx: number, markup: string, backgroundColor?: string): Promise<void> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="0 0 100 100">
    ${markup}</svg>`;
  mkdirSync(path.dirname(outputPath), { recursive: true });
  // flatten removes the alpha channel, which App Store Connect rejects in the default icon.
  await sharp(Buffer.from(svg))
    .flatten(backgroundColor ? { background: backgroundColor } : false)
    .png({ compressionLevel: 9 })
    .toFile(outputPath);
}

async function writeIosImages(): Promise<void> {
  const iconDirectory = `${IOS_ASSET_DIRECTORY}/AppIcon.appiconset`;
  await writePng(`${iconDirectory}/icon.png`, IOS_ICON_SIZE_PX, drawLogo(92), ICON_BACKGROUND_COLOR);
  await writePng(`${iconDirectory}/icon-dark.png`, IOS_ICON_SIZE_PX, drawLogo(92));
  await writePng(`${iconDirectory}/icon-tinted.png`, IOS_ICON_SIZE_PX, drawSilhouette(92), 'black');

  for (const scale of [2, 3]) {
    await writePng(
      `${IOS_ASSET_DIRECTORY}/SplashLogo.imageset/logo@${scale}x.png`,
      SPLASH_LOGO_SIZE_DP * scale,
      drawLogo(100),
    );
  }
}

async function writeAndroidImages(): Promise<void> {
  const legacyBackground = `<circle cx="50" cy="50" r="46" fill="${ICON_BACKGROUND_COLOR}"/>`;
  const splashLogo = drawLogo((100 * SPLASH_LOGO_SIZE_DP) / ANDROID_SPLASH_CANVAS_SIZE_DP);
  const images = [
    { type: 'mipmap', name: 'ic_launcher', sizeDp: 48, markup: legacyBackground + drawLogo(82) },
    // A launcher's mask keeps only the central 66 dp of an adaptive layer for certain.
    { type: 'mipmap', name: 'ic_launcher_foreground', sizeDp: 108, markup: drawLogo(59) },
    { type: 'mipmap', name: 'ic_launcher_monochrome', sizeDp: 108, markup: drawSilhouette(54) },
    { type: 'drawable', name: 'ic_notification', sizeDp: 24, markup: drawSilhouette(116) },
    { type: 'drawable', name: 'splash_logo', sizeDp: ANDROID_SPLASH_CANVAS_SIZE_DP, markup: splashLogo },
  ];

  for (const [density, scale] of Object.entries(ANDROID_DENSITY_SCALES)) {
    for (const { type, name, sizeDp, markup } of images) {
      await writePng(`${ANDROID_RESOURCE_DIRECTORY}/${type}-${density}/${name}.png`, sizeDp * scale, markup);
    }
  }
}

void Promise.all([writeIosImages(), writeAndroidImages()]);
