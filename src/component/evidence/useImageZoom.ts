import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Animated } from 'react-native';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
  type ComposedGesture,
} from 'react-native-gesture-handler';
import { animateValue } from '../common/animation';
import {
  clampTranslation,
  FITTED_TRANSFORM,
  MIN_SCALE,
  zoomAroundPoint,
  type Point,
  type Size,
  type ZoomTransform,
} from './imageZoom';

const DOUBLE_TAP_FACTOR = 3;
const TRANSFORM_KEYS = ['scale', 'x', 'y'] as const;

interface ImageZoom {
  gesture: ComposedGesture;
  animatedValues: Record<keyof ZoomTransform, Animated.Value>;
  /** Does not change during a pinch, so that the gesture causes no render. */
  settledScale: number;
  zoomBy(factor: number): void;
  panBy(offset: Point): void;
}

export function useImageZoom(viewport: Size, imageSize: Size): ImageZoom {
  const transform = useRef(FITTED_TRANSFORM);
  const [settledScale, setSettledScale] = useState(MIN_SCALE);
  const [animatedValues] = useState(() => ({
    scale: new Animated.Value(MIN_SCALE),
    x: new Animated.Value(0),
    y: new Animated.Value(0),
  }));

  function setTransform(next: ZoomTransform): void {
    transform.current = clampTranslation(next, viewport, imageSize);
    for (const key of TRANSFORM_KEYS) animatedValues[key].setValue(transform.current[key]);
  }

  function animateTransform(next: ZoomTransform): void {
    transform.current = clampTranslation(next, viewport, imageSize);
    setSettledScale(next.scale);
    for (const key of TRANSFORM_KEYS)
      void animateValue(animatedValues[key], transform.current[key]);
  }

  function getPannedTransform(offset: Point): ZoomTransform {
    const { scale, x, y } = transform.current;
    return { scale, x: x + offset.x, y: y + offset.y };
  }

  function getZoomedTransform(factor: number, touchX: number, touchY: number): ZoomTransform {
    const focalPoint = { x: touchX - viewport.width / 2, y: touchY - viewport.height / 2 };
    return zoomAroundPoint(transform.current, factor, focalPoint);
  }

  // A rotation changes the limits.
  const handleResize = useEffectEvent(() => setTransform(transform.current));
  useEffect(() => handleResize(), [viewport, imageSize]);

  const pinch = usePinchGesture({
    testID: 'image-pinch',
    onUpdate: ({ scaleChange, focalX, focalY }) =>
      setTransform(getZoomedTransform(scaleChange, focalX, focalY)),
    onDeactivate: () => setSettledScale(transform.current.scale),
  });
  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) =>
      setTransform(getPannedTransform({ x: changeX, y: changeY })),
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 24,
    onActivate: ({ x, y }) =>
      animateTransform(
        transform.current.scale > MIN_SCALE
          ? FITTED_TRANSFORM
          : getZoomedTransform(DOUBLE_TAP_FACTOR, x, y),
      ),
  });

  return {
    gesture: useSimultaneousGestures(pinch, pan, doubleTap),
    animatedValues,
    settledScale,
    zoomBy: (factor) =>
      animateTransform(zoomAroundPoint(transform.current, factor, { x: 0, y: 0 })),
    panBy: (offset) => animateTransform(getPannedTransform(offset)),
  };
}
