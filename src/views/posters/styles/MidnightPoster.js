import {StyleSheet, View} from 'react-native';

import {formatMonth} from '../../../domain/format';
import Landscape from '../../books/Landscape';
import {formatFittedList} from '../../books/formatFittedList';
import PosterFooter from '../PosterFooter';
import {getFrameStyle, POSTER_MARGIN, POSTER_WIDTH} from '../posterLayout';
import PosterPage from '../PosterPage';
import PosterPhoto from '../PosterPhoto';
import PosterText from '../PosterText';
import StarField from './StarField';

const COLORS = {sky: '#191B38', gold: '#FBE7B9'};

const ARCH_INSET = 5;

// By photo count; see getFrameStyle. The first photo has the largest arch.
// prettier-ignore
const FRAMES = {
  1: [[12, 0, 76, 100]],
  2: [[0, 0, 48.5, 100], [51.5, 0, 48.5, 100]],
  3: [[30, 0, 40, 100], [0, 22, 28, 78], [72, 22, 28, 78]],
  4: [[0, 0, 48.5, 57], [51.5, 0, 48.5, 41], [0, 59, 48.5, 41], [51.5, 43, 48.5, 57]],
  5: [[30, 0, 40, 100], [0, 12, 28, 43], [72, 12, 28, 43], [0, 57, 28, 43], [72, 57, 28, 43]],
  6: [
    [32, 0, 36, 56], [0, 10, 30, 46], [70, 10, 30, 46],
    [0, 58, 30, 42], [32, 58, 36, 42], [70, 58, 30, 42],
  ],
};

const getArchStyle = ([, , widthPercent], inset = 0) => {
  const radius = ((POSTER_WIDTH - 2 * POSTER_MARGIN) * widthPercent) / 200 - inset;
  return {borderTopLeftRadius: radius, borderTopRightRadius: radius};
};

const MidnightPoster = ({content}) => {
  const {monthKey, names, photos} = content;
  const textProps = {color: COLORS.gold, align: 'center'};

  return (
    <PosterPage color={COLORS.sky} background={<StarField color={COLORS.gold} />}>
      {names.length > 0 && (
        <PosterText variant="overline" numberOfLines={2} {...textProps}>
          With {formatFittedList(names)}
        </PosterText>
      )}
      <PosterText variant="title" {...textProps}>
        {formatMonth(monthKey)}
      </PosterText>
      <View style={styles.arches}>
        {FRAMES[photos.length || 1].map((frame, index) => (
          <View key={index} style={[getFrameStyle(frame), getArchStyle(frame), styles.arch]}>
            <View style={[getArchStyle(frame, ARCH_INSET), styles.picture]}>
              {photos[index] ? (
                <PosterPhoto media={photos[index].media} />
              ) : (
                <Landscape monthKey={monthKey} isNight />
              )}
            </View>
          </View>
        ))}
      </View>
      <PosterFooter content={content} {...textProps} />
    </PosterPage>
  );
};

const styles = StyleSheet.create({
  arches: {flex: 1, marginTop: 16},
  arch: {
    padding: ARCH_INSET - 1,
    borderWidth: 1,
    borderColor: COLORS.gold,
    backgroundColor: COLORS.sky,
  },
  picture: {flex: 1, overflow: 'hidden'},
});

export default MidnightPoster;
