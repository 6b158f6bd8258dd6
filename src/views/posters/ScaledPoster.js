import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import {useIsConcealed} from '../hooks/useIsConcealed';
import {POSTER_HEIGHT, POSTER_WIDTH} from './posterLayout';

/**
 * Shows a poster `width` wide. `posterRef` is the full-size view inside the scale transform, so a
 * capture of it is the very view that the user sees, at full resolution.
 */
const ScaledPoster = ({posterStyle: {Component}, content, width, posterRef}) => {
  const isConcealed = useIsConcealed();
  const scale = width / POSTER_WIDTH;

  return (
    <View style={[styles.frame, {width, height: POSTER_HEIGHT * scale}]}>
      <View style={[styles.poster, styles.scaled, {transform: [{scale}]}]}>
        {!isConcealed && (
          <View ref={posterRef} collapsable={false} style={styles.poster}>
            <Component content={content} />
          </View>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {overflow: 'hidden', pointerEvents: 'none'},
  poster: {width: POSTER_WIDTH, height: POSTER_HEIGHT},
  scaled: {position: 'absolute', top: 0, left: 0, transformOrigin: 'top left'},
});

export default memo(ScaledPoster);
