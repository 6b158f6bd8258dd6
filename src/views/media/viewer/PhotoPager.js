import {useCallback, useEffect, useState} from 'react';
import {Animated, StyleSheet, useWindowDimensions, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';

import Photo from '../../components/Photo';
import {useReducedMotion} from '../../hooks/useReducedMotion';
import {usePagerGestures} from './usePagerGestures';
import {useZoom} from './useZoom';
import {clamp} from './zoom';

const SLIDE_DURATION_MS = 220;

/** Shows `photos[index]`. Only its two neighbors are also mounted, to bound memory. */
const PhotoPager = ({photos, index, onIndexChange}) => {
  const windowSize = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const [frameSize, setFrameSize] = useState(windowSize);
  const pageWidth = frameSize.width;
  const [offsetX] = useState(() => new Animated.Value(-index * pageWidth));
  const zoom = useZoom(photos[index], frameSize);

  const slideTo = useCallback(
    pageIndex =>
      Animated.timing(offsetX, {
        toValue: -pageIndex * pageWidth,
        duration: isMotionReduced ? 0 : SLIDE_DURATION_MS,
        useNativeDriver: true,
      }).start(),
    [offsetX, pageWidth, isMotionReduced],
  );

  useEffect(() => slideTo(index), [index, slideTo]);

  const gesture = usePagerGestures({
    zoom,
    pageWidth,
    onSwipe: translationX => offsetX.setValue(translationX - index * pageWidth),
    onSwipeEnd: step => {
      const nextIndex = clamp(index + step, 0, photos.length - 1);
      slideTo(nextIndex);
      onIndexChange(nextIndex);
    },
  });

  const renderPage = (photo, pageIndex) => (
    <View
      key={photo.id}
      aria-hidden={pageIndex !== index}
      style={[styles.page, {left: pageIndex * pageWidth, width: pageWidth}]}
    >
      <Photo
        media={photo}
        label={`Photo ${pageIndex + 1} of ${photos.length}`}
        resizeMode="contain"
        style={styles.photo}
      />
    </View>
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        onLayout={event => setFrameSize(event.nativeEvent.layout)}
        style={styles.frame}
      >
        <Animated.View style={[styles.layer, {transform: zoom.transform}]}>
          <Animated.View style={[styles.layer, {transform: [{translateX: offsetX}]}]}>
            {photos.map(
              (photo, pageIndex) =>
                Math.abs(pageIndex - index) <= 1 && renderPage(photo, pageIndex),
            )}
          </Animated.View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  frame: {flex: 1, overflow: 'hidden'},
  layer: {flex: 1, pointerEvents: 'none'},
  page: {position: 'absolute', top: 0, bottom: 0},
  // Images are decoded at their layout size. Twice the size at half the scale stays sharp in a zoom.
  photo: {
    position: 'absolute',
    top: '-50%',
    left: '-50%',
    width: '200%',
    height: '200%',
    transform: [{scale: 0.5}],
  },
});

export default PhotoPager;
