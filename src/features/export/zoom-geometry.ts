import { SHEET_HEIGHT, SHEET_WIDTH, type Point, type Size } from '@/domain/export/export-geometry';
import { clampValue } from '@/domain/time';

const HORIZONTAL_MARGIN = 16;
/** Leaves room for the caption below the sheet. */
const VERTICAL_MARGIN = 34;

/** `x` and `y` are the offset of the sheet's center from the viewport's center. */
export interface ZoomTransform extends Point {
  scale: number;
}

export interface ZoomBounds {
  viewportSize: Size;
  /** The sheet's size at scale 1. */
  sheetSize: Size;
  doubleTapScale: number;
  maxScale: number;
}

export function getZoomBounds(viewportSize: Size): ZoomBounds {
  const fitRatio = Math.min(
    (viewportSize.width - 2 * HORIZONTAL_MARGIN) / SHEET_WIDTH,
    (viewportSize.height - 2 * VERTICAL_MARGIN) / SHEET_HEIGHT,
  );
  // At one point per sheet unit, the sheet's text is as large as the app's own.
  const doubleTapScale = Math.max(2, 1 / fitRatio);
  return {
    viewportSize,
    sheetSize: { width: SHEET_WIDTH * fitRatio, height: SHEET_HEIGHT * fitRatio },
    doubleTapScale,
    maxScale: 1.5 * doubleTapScale,
  };
}

function clampOffset(offset: number, sheetLength: number, viewportLength: number): number {
  'worklet';
  const maxOffset = (sheetLength - viewportLength) / 2;
  return maxOffset > 0 ? clampValue(offset, -maxOffset, maxOffset) : 0;
}

/** On each axis, the sheet covers the viewport or else is centered in it. */
export function clampTransform({ x, y, scale }: ZoomTransform, { sheetSize, viewportSize }: ZoomBounds): ZoomTransform {
  'worklet';
  return {
    scale,
    x: clampOffset(x, sheetSize.width * scale, viewportSize.width),
    y: clampOffset(y, sheetSize.height * scale, viewportSize.height),
  };
}

/** Scales around `focalPoint`, which is measured from the viewport's top left corner. */
export function zoomAroundPoint(
  transform: ZoomTransform,
  targetScale: number,
  focalPoint: Point,
  bounds: ZoomBounds,
): ZoomTransform {
  'worklet';
  const scale = clampValue(targetScale, 1, bounds.maxScale);
  const ratio = scale / transform.scale;
  const focalX = focalPoint.x - bounds.viewportSize.width / 2;
  const focalY = focalPoint.y - bounds.viewportSize.height / 2;
  return clampTransform(
    { scale, x: focalX + (transform.x - focalX) * ratio, y: focalY + (transform.y - focalY) * ratio },
    bounds,
  );
}
