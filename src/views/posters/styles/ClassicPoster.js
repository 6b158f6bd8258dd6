import {StyleSheet, View} from 'react-native';

import {formatMonth} from '../../../domain/format';
import Landscape from '../../books/Landscape';
import {formatFittedList} from '../../books/formatFittedList';
import PosterFooter from '../PosterFooter';
import {getFrameStyle} from '../posterLayout';
import PosterPage from '../PosterPage';
import PosterPhoto from '../PosterPhoto';
import PosterText from '../PosterText';

const COLORS = {paper: '#FFFAF4', ink: '#2B211E', accent: '#A83A21', rule: '#E6DBD1'};

const THIRD = 100 / 3;

// By photo count; see getFrameStyle.
// prettier-ignore
const FRAMES = {
  1: [[0, 0, 100, 100]],
  2: [[0, 0, 58, 100], [58, 0, 42, 100]],
  3: [[0, 0, 62, 100], [62, 0, 38, 50], [62, 50, 38, 50]],
  4: [[0, 0, 60, 50], [60, 0, 40, 50], [0, 50, 40, 50], [40, 50, 60, 50]],
  5: [
    [0, 0, 50, 60], [50, 0, 50, 60],
    [0, 60, THIRD, 40], [THIRD, 60, THIRD, 40], [2 * THIRD, 60, THIRD, 40],
  ],
  6: [
    [0, 0, 2 * THIRD, 66], [2 * THIRD, 0, THIRD, 33], [2 * THIRD, 33, THIRD, 33],
    [0, 66, THIRD, 34], [THIRD, 66, THIRD, 34], [2 * THIRD, 66, THIRD, 34],
  ],
};

const ClassicPoster = ({content}) => {
  const {monthKey, names, photos} = content;

  return (
    <PosterPage color={COLORS.paper}>
      {names.length > 0 && (
        <PosterText variant="overline" color={COLORS.accent} numberOfLines={2}>
          With {formatFittedList(names)}
        </PosterText>
      )}
      <PosterText variant="title" color={COLORS.ink}>
        {formatMonth(monthKey)}
      </PosterText>
      <View style={styles.grid}>
        {FRAMES[photos.length || 1].map((frame, index) => (
          <View key={index} style={[getFrameStyle(frame), styles.cell]}>
            <View style={styles.picture}>
              {photos[index] ? (
                <PosterPhoto media={photos[index].media} />
              ) : (
                <Landscape monthKey={monthKey} />
              )}
            </View>
          </View>
        ))}
      </View>
      <PosterFooter content={content} color={COLORS.ink} ruleColor={COLORS.rule} />
    </PosterPage>
  );
};

const styles = StyleSheet.create({
  grid: {flex: 1, margin: -3, marginTop: 12},
  cell: {padding: 3},
  picture: {flex: 1, overflow: 'hidden', borderRadius: 4},
});

export default ClassicPoster;
