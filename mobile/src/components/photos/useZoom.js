import { meanBy } from 'es-toolkit/math';
import { useRef, useState } from 'react';
import { Animated } from 'react-native';
import { clampTransform, IDENTITY_TRANSFORM, scaleTransform, toImagePoint } from './zoomGeometry';

/** Zoom state for `sizes`, `{ stageSize, imageSize }`. Changes animate without a React render. */
export function useZoom(sizes) {
  const transformRef = useRef(IDENTITY_TRANSFORM);
  const pinchFocusRef = useRef(undefined);
  const [scale] = useState(() => new Animated.Value(1));
  const [translation] = useState(() => new Animated.ValueXY());
  const stageCenter = { x: sizes.stageSize.width / 2, y: sizes.stageSize.height / 2 };

  function applyTransform(transform) {
    transformRef.current = clampTransform(transform, sizes);
    scale.setValue(transformRef.current.scale);
    translation.setValue(transformRef.current);
  }

  function zoomBy(factor, focus = stageCenter) {
    applyTransform(scaleTransform(transformRef.current, factor, focus, sizes));
  }

  // A pinch event's own focal point is relative to the view on phones but to the page on the web.
  function trackTouches({ allTouches }) {
    pinchFocusRef.current = {
      x: meanBy(allTouches, (touch) => touch.x),
      y: meanBy(allTouches, (touch) => touch.y),
    };
  }

  function panBy({ changeX, changeY }) {
    const { x, y } = transformRef.current;
    applyTransform({ ...transformRef.current, x: x + changeX, y: y + changeY });
  }

  function toggleZoom(focus) {
    if (transformRef.current.scale > 1) applyTransform(IDENTITY_TRANSFORM);
    else zoomBy(2.5, focus);
  }

  return {
    style: { transform: [...translation.getTranslateTransform(), { scale }] },
    zoomBy,
    trackTouches,
    pinchBy: ({ scaleChange }) => zoomBy(scaleChange, pinchFocusRef.current),
    panBy,
    toggleZoom,
    toImagePoint: (point) => toImagePoint(point, transformRef.current, sizes),
  };
}
