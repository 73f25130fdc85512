import { toBase64 } from '@exodus/bytes/base64.js';
import type { HostInstance } from 'react-native';
import type { PixelSize } from '@/services/device-services';
import { FONTS } from '@/shared/theme/typography';

/** An SVG that is drawn as an image cannot load the page's fonts, so they are inlined. */
async function createFontFaceRule(fontFamily: string): Promise<string> {
  const response = await fetch(new URL(`../../assets/fonts/${fontFamily}.otf`, import.meta.url));
  return `@font-face { font-family: '${fontFamily}'; src: url(data:font/otf;base64,${toBase64(await response.bytes())}); }`;
}

/** Draws the SVG inside `view` on a canvas of `size`, and resolves to the base64 PNG. */
export async function renderSvgToPng(view: HostInstance, { width, height }: PixelSize): Promise<string> {
  const svg = (view as unknown as HTMLElement).querySelector('svg')?.cloneNode(true);
  if (!(svg instanceof SVGElement)) throw new Error('view contains no svg element');
  const style = document.createElementNS(svg.namespaceURI, 'style');
  style.textContent = (await Promise.all(Object.values(FONTS).map(createFontFaceRule))).join('\n');
  svg.prepend(style);
  // The sheet is sized in percent, which gives an image no intrinsic size.
  svg.setAttribute('width', String(width));
  svg.setAttribute('height', String(height));

  const image = new Image();
  image.src = URL.createObjectURL(new Blob([new XMLSerializer().serializeToString(svg)], { type: 'image/svg+xml' }));
  await image.decode();
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  canvas.getContext('2d')?.drawImage(image, 0, 0, width, height);
  URL.revokeObjectURL(image.src);
  return canvas.toDataURL('image/png').replace(/^.*,/, '');
}
