import {useRef} from 'react';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';

// A release counts as the position that its velocity would reach after this time.
const PROJECTION_SECONDS = 0.2;
const PAGE_THRESHOLD_FRACTION = 0.35;

/**
 * A pinch or double tap changes `zoom`, from useZoom. A drag moves a zoomed photo. Otherwise it
 * calls `onSwipe(translationX)`, then `onSwipeEnd(step)` with -1, 0 or 1.
 */
export const usePagerGestures = ({zoom, pageWidth, onSwipe, onSwipeEnd}) => {
  const isSwipingRef = useRef(false);

  const endSwipe = step => {
    if (isSwipingRef.current) {
      isSwipingRef.current = false;
      onSwipeEnd(step);
    }
  };

  const pan = usePanGesture({
    runOnJS: true,
    averageTouches: true,
    onActivate: ({numberOfPointers}) => {
      isSwipingRef.current = numberOfPointers === 1 && !zoom.isZoomed();
    },
    onUpdate: ({translationX, changeX, changeY}) =>
      isSwipingRef.current ? onSwipe(translationX) : zoom.moveBy(changeX, changeY),
    onDeactivate: ({translationX, velocityX}) => {
      const projectedX = translationX + velocityX * PROJECTION_SECONDS;
      const changesPage = Math.abs(projectedX) > pageWidth * PAGE_THRESHOLD_FRACTION;
      endSwipe(changesPage ? -Math.sign(projectedX) : 0);
    },
  });

  const pinch = usePinchGesture({
    runOnJS: true,
    onActivate: () => endSwipe(0),
    onUpdate: ({scaleChange, focalX, focalY}) => zoom.scaleBy(scaleChange, {x: focalX, y: focalY}),
  });

  const doubleTap = useTapGesture({
    runOnJS: true,
    numberOfTaps: 2,
    maxDistance: 20,
    onActivate: ({x, y}) => zoom.toggleZoom({x, y}),
  });

  return useSimultaneousGestures(pan, pinch, doubleTap);
};
