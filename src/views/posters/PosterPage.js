import {StyleSheet, View} from 'react-native';

import {POSTER_MARGIN} from './posterLayout';

/** The opaque sheet of a style. `background` fills it behind the margins. */
const PosterPage = ({color, background, margin = POSTER_MARGIN, children}) => (
  <View style={[styles.page, {backgroundColor: color}]}>
    {background}
    <View style={[styles.content, {padding: margin}]}>{children}</View>
  </View>
);

const styles = StyleSheet.create({
  page: {flex: 1, overflow: 'hidden'},
  content: {flex: 1},
});

export default PosterPage;
