import {useContext, useLayoutEffect, useRef, useState} from 'react';
import {Image, StyleSheet, View} from 'react-native';

import {useServices} from '../hooks/useServices';
import {LoadTrackerContext} from './LoadTrackerContext';

const MAX_AREA_GROWTH = 1.5;

/** Fills its parent. Unlike Photo, it uses no theme color and does not fade in. */
const PosterPhoto = ({media}) => {
  const {fileStore, storage} = useServices();
  const loadTracker = useContext(LoadTrackerContext);
  const endLoadRef = useRef(null);
  const decodedAreaRef = useRef(Infinity);
  const [reloadCount, setReloadCount] = useState(0);
  const uri = fileStore.getUri(storage.getMediaPath(media.fileName));

  useLayoutEffect(() => {
    endLoadRef.current = loadTracker?.trackLoad();
    return endLoadRef.current;
  }, [loadTracker, uri, reloadCount]);

  // Android decodes an image once, at its size then, so a frame that grew would export blurred.
  const reloadIfGrown = ({nativeEvent: {layout}}) => {
    const area = layout.width * layout.height;
    if (area > decodedAreaRef.current * MAX_AREA_GROWTH) {
      decodedAreaRef.current = area;
      setReloadCount(count => count + 1);
    } else {
      decodedAreaRef.current = Math.min(decodedAreaRef.current, area);
    }
  };

  return (
    <View onLayout={reloadIfGrown} style={[StyleSheet.absoluteFill, styles.frame]}>
      <Image
        key={`${uri} ${reloadCount}`}
        source={{uri}}
        resizeMethod="resize"
        fadeDuration={0}
        accessibilityIgnoresInvertColors
        onLoadEnd={() => endLoadRef.current?.()}
        style={loadTracker ? StyleSheet.absoluteFill : styles.thumbnail}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: 'rgba(128, 112, 106, 0.5)',
  },
  // An image is decoded at its layout size, so this takes a sixteenth of the memory.
  thumbnail: {width: '25%', height: '25%', transform: [{scale: 4}]},
});

export default PosterPhoto;
