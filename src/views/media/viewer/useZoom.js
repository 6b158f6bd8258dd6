import {useEffect, useRef, useState} from 'react';
import {Animated, Image} from 'react-native';

import {useServices} from '../../hooks/useServices';
import {constrainZoom, NO_ZOOM, zoomAround} from './zoom';

const DOUBLE_TAP_SCALE = 2.5;

/** The zoom of `photo`, which resets with each photo. Gestures change it without a render. */
export const useZoom = (photo, frameSize) => {
  const {fileStore, storage} = useServices();
  const uri = fileStore.getUri(storage.getMediaPath(photo.fileName));
  const zoomRef = useRef(NO_ZOOM);
  const [scale] = useState(() => new Animated.Value(1));
  const [translation] = useState(() => new Animated.ValueXY());
  const sizesByUri = useRef({}).current;

  useEffect(() => {
    zoomRef.current = NO_ZOOM;
    scale.setValue(1);
    translation.setValue({x: 0, y: 0});
    Image.getSize(
      uri,
      (width, height) => (sizesByUri[uri] = {width, height}),
      // Photo shows a placeholder for a file that fails to load.
      () => {},
    );
  }, [uri, scale, translation, sizesByUri]);

  const setZoom = zoom => {
    zoomRef.current = constrainZoom(zoom, sizesByUri[uri] ?? frameSize, frameSize);
    scale.setValue(zoomRef.current.scale);
    translation.setValue(zoomRef.current);
  };

  const isZoomed = () => zoomRef.current.scale > 1;

  const zoomTo = (nextScale, focus) =>
    setZoom(zoomAround(zoomRef.current, nextScale, focus, frameSize));

  return {
    transform: [...translation.getTranslateTransform(), {scale}],
    isZoomed,
    scaleBy: (factor, focus) => zoomTo(zoomRef.current.scale * factor, focus),
    toggleZoom: focus => zoomTo(isZoomed() ? 1 : DOUBLE_TAP_SCALE, focus),
    moveBy: (changeX, changeY) => {
      const zoom = zoomRef.current;
      setZoom({...zoom, x: zoom.x + changeX, y: zoom.y + changeY});
    },
  };
};
