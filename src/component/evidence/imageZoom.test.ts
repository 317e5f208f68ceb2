import { clampTranslation, FITTED_TRANSFORM, MAX_SCALE, zoomAroundPoint } from './imageZoom';

const VIEWPORT = { width: 400, height: 800 };
const LANDSCAPE_IMAGE = { width: 2000, height: 1000 };

describe('zoomAroundPoint', () => {
  it('keeps the focal point in place', () => {
    const transform = zoomAroundPoint(FITTED_TRANSFORM, 3, { x: 100, y: -50 });

    expect(transform).toEqual({ scale: 3, x: -200, y: 100 });
  });

  it('does not move the image once the scale is at its maximum', () => {
    const transform = { scale: MAX_SCALE, x: 10, y: 20 };

    expect(zoomAroundPoint(transform, 2, { x: 100, y: 100 })).toEqual(transform);
  });
});

describe('clampTranslation', () => {
  it('stops at the edge of the image, and centres the axis that fits', () => {
    const transform = clampTranslation({ scale: 2, x: -900, y: 900 }, VIEWPORT, LANDSCAPE_IMAGE);

    expect(transform).toEqual({ scale: 2, x: -200, y: 0 });
  });
});
