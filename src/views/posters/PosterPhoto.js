import {useContext, useLayoutEffect, useRef} from 'react';
import {Image, StyleSheet, View} from 'react-native';

import {useServices} from '../hooks/useServices';
import {LoadTrackerContext} from './LoadTrackerContext';

/** Fills its parent. Unlike Photo, it uses no theme color and does not fade in. */
const PosterPhoto = ({media}) => {
  const {fileStore, storage} = useServices();
  const loadTracker = useContext(LoadTrackerContext);
  const endLoadRef = useRef(null);
  const uri = fileStore.getUri(storage.getMediaPath(media.fileName));

  useLayoutEffect(() => {
    endLoadRef.current = loadTracker?.trackLoad();
    return endLoadRef.current;
  }, [loadTracker, uri]);

  return (
    <View style={[StyleSheet.absoluteFill, styles.frame]}>
      <Image
        key={uri}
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
