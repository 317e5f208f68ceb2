export const MIN_SCALE = 1;
export const MAX_SCALE = 6;

export interface Size {
  width: number;
  height: number;
}

/** In points, from the centre of the viewport. */
export interface Point {
  x: number;
  y: number;
}

/** `x` and `y` are the centre of the image. At scale 1 the whole image fits the viewport. */
export interface ZoomTransform extends Point {
  scale: number;
}

export const FITTED_TRANSFORM: ZoomTransform = { scale: MIN_SCALE, x: 0, y: 0 };

function clampNumber(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

/** Multiplies the scale by `factor`, keeping the part of the image at `focalPoint` in place. */
export function zoomAroundPoint(
  transform: ZoomTransform,
  factor: number,
  focalPoint: Point,
): ZoomTransform {
  const scale = clampNumber(transform.scale * factor, MIN_SCALE, MAX_SCALE);
  const appliedFactor = scale / transform.scale;
  return {
    scale,
    x: focalPoint.x + (transform.x - focalPoint.x) * appliedFactor,
    y: focalPoint.y + (transform.y - focalPoint.y) * appliedFactor,
  };
}

/** Stops each edge of the image at the viewport's edge, and centres an axis that fits. */
export function clampTranslation(
  { scale, x, y }: ZoomTransform,
  viewport: Size,
  image: Size,
): ZoomTransform {
  const fitScale = Math.min(viewport.width / image.width, viewport.height / image.height);
  const maxX = Math.max(0, (image.width * fitScale * scale - viewport.width) / 2);
  const maxY = Math.max(0, (image.height * fitScale * scale - viewport.height) / 2);
  return { scale, x: clampNumber(x, -maxX, maxX), y: clampNumber(y, -maxY, maxY) };
}
