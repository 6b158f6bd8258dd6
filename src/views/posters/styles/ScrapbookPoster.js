import {StyleSheet, View} from 'react-native';

import {formatMonth} from '../../../domain/format';
import Landscape from '../../books/Landscape';
import {formatFittedList} from '../../books/formatFittedList';
import PosterFooter from '../PosterFooter';
import PosterPage from '../PosterPage';
import PosterPhoto from '../PosterPhoto';
import PosterText from '../PosterText';
import DotGrid from './DotGrid';
import InstantPrint from './InstantPrint';

const COLORS = {paper: '#EBB3A9', dot: '#E0A196', ink: '#4A2117'};

// By photo count; see InstantPrint. A later print overlaps no earlier print's caption.
// prettier-ignore
const FRAMES = {
  1: [[10, 3, 80, 94, -3]],
  2: [[0, 2, 51, 70, -5], [49, 27, 51, 70, 4]],
  3: [[0, 12, 54, 74, -4], [55, 0, 43, 49, 4], [53, 52, 43, 49, -3]],
  4: [[2, 0, 47, 49, -4], [51, 2, 47, 48, 3], [3, 52, 46, 48, 3], [51, 53, 47, 48, -3]],
  5: [
    [3, 0, 46, 54, -4], [51, 1, 46, 54, 3],
    [-1, 58, 33, 42, 4], [33.5, 59, 33, 42, -3], [68, 58, 33, 42, 5],
  ],
  6: [
    [-1, 2, 33, 46, -5], [33.5, 0, 33, 46, 2], [68, 3, 33, 46, 5],
    [-1, 53, 33, 46, 3], [33.5, 52, 33, 46, -4], [68, 54, 33, 46, -2],
  ],
};

const ScrapbookPoster = ({content}) => {
  const {monthKey, names, photos} = content;

  return (
    <PosterPage color={COLORS.paper} background={<DotGrid color={COLORS.dot} />}>
      <PosterText variant="title" color={COLORS.ink} style={styles.title}>
        Our {formatMonth(monthKey, 'name')}
      </PosterText>
      <PosterText variant="lead" color={COLORS.ink} numberOfLines={2}>
        {formatMonth(monthKey, 'year')}
        {names.length > 0 && `, with ${formatFittedList(names)}`}
      </PosterText>
      <View style={styles.collage}>
        {FRAMES[photos.length || 2].map((frame, index) => (
          <InstantPrint
            key={index}
            frame={frame}
            caption={photos[index]?.placeName}
            captionColor={COLORS.ink}
          >
            {photos[index] ? (
              <PosterPhoto media={photos[index].media} />
            ) : (
              <Landscape monthKey={monthKey} variant={index} />
            )}
          </InstantPrint>
        ))}
      </View>
      <PosterFooter content={content} color={COLORS.ink} />
    </PosterPage>
  );
};

const styles = StyleSheet.create({
  title: {marginTop: -6},
  collage: {flex: 1, marginTop: 22, marginBottom: 4},
});

export default ScrapbookPoster;
