import {StyleSheet, View} from 'react-native';

import {LoadTrackerContext} from './LoadTrackerContext';
import ScaledPoster from './ScaledPoster';

const PosterPreview = ({loadTracker, ...posterProps}) => (
  <View role="group" aria-label="Poster preview" style={styles.preview}>
    <LoadTrackerContext value={loadTracker}>
      <ScaledPoster {...posterProps} />
    </LoadTrackerContext>
  </View>
);

const styles = StyleSheet.create({
  preview: {alignSelf: 'center', boxShadow: '0 3px 12px rgba(20, 10, 8, 0.22)'},
});

export default PosterPreview;
