import { clampTransform, getZoomBounds, zoomAroundPoint } from '@/features/export/zoom-geometry';

/** The sheet is 297 x 210 at scale 1. */
const BOUNDS = getZoomBounds({ width: 329, height: 600 });
const CENTER = { x: 164.5, y: 300 };
const IDENTITY = { x: 0, y: 0, scale: 1 };

it.each([
  { width: 329, height: 600 },
  { width: 800, height: 278 },
])('fits the whole sheet in a viewport of $width x $height', (viewportSize) => {
  expect(getZoomBounds(viewportSize).sheetSize).toEqual({ width: 297, height: 210 });
});

it('keeps the focal point stationary', () => {
  expect(zoomAroundPoint(IDENTITY, 4, { x: CENTER.x + 50, y: CENTER.y - 20 }, BOUNDS)).toEqual({
    x: -150,
    y: 60,
    scale: 4,
  });
});

it.each([
  [0.2, 1],
  [50, 6],
])('clamps targetScale %d to %d', (targetScale, expectedScale) => {
  expect(zoomAroundPoint(IDENTITY, targetScale, CENTER, BOUNDS).scale).toBe(expectedScale);
});

it('clamps the offset to the edges of the sheet', () => {
  expect(clampTransform({ x: 9000, y: -9000, scale: 4 }, BOUNDS)).toEqual({ x: 429.5, y: -120, scale: 4 });
});

it('centers the sheet on an axis where it is smaller than the viewport', () => {
  expect(clampTransform({ x: 40, y: 40, scale: 2 }, BOUNDS)).toEqual({ x: 40, y: 0, scale: 2 });
});
