import {StyleSheet, View} from 'react-native';

import {formatMonth} from '../../../domain/format';
import {hasFooterText} from '../../../domain/posters';
import Landscape from '../../books/Landscape';
import TextScrim from '../../books/TextScrim';
import {formatFittedList} from '../../books/formatFittedList';
import PosterFooter from '../PosterFooter';
import {POSTER_MARGIN} from '../posterLayout';
import PosterPage from '../PosterPage';
import PosterPhoto from '../PosterPhoto';
import PosterText from '../PosterText';

const COLORS = {paper: '#140C1C', ink: '#FFFFFF'};

const CoverPoster = ({content}) => {
  const {monthKey, names, photos} = content;
  const [coverPhoto, ...otherPhotos] = photos;
  const hasPhoto = photos.length > 0;
  const background = hasPhoto ? (
    <PosterPhoto media={coverPhoto.media} />
  ) : (
    <Landscape monthKey={monthKey} isNight />
  );

  return (
    <PosterPage color={COLORS.paper} background={background} margin={0}>
      <TextScrim edge="top" isEnabled={hasPhoto} style={styles.heading}>
        <PosterText variant="display" color={COLORS.ink}>
          {formatMonth(monthKey, 'name')}
        </PosterText>
        <PosterText variant="overline" color={COLORS.ink} numberOfLines={3}>
          {formatMonth(monthKey, 'year')}
          {names.length > 0 && ` · With ${formatFittedList(names)}`}
        </PosterText>
      </TextScrim>
      <View style={styles.thumbnails}>
        {otherPhotos.map(({media}) => (
          <View key={media.id} style={styles.border}>
            <View style={styles.picture}>
              <PosterPhoto media={media} />
            </View>
          </View>
        ))}
      </View>
      <TextScrim isEnabled={hasPhoto && hasFooterText(content)} style={styles.footer}>
        <PosterFooter content={content} color={COLORS.ink} />
      </TextScrim>
    </PosterPage>
  );
};

const styles = StyleSheet.create({
  heading: {paddingHorizontal: POSTER_MARGIN, paddingTop: POSTER_MARGIN - 8},
  thumbnails: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 8,
    paddingHorizontal: POSTER_MARGIN,
    // Stays above the footer's scrim, which extends behind it.
    zIndex: 1,
  },
  border: {width: 88, height: 88, padding: 2.5, borderRadius: 14, backgroundColor: COLORS.ink},
  picture: {flex: 1, overflow: 'hidden', borderRadius: 11.5},
  footer: {padding: POSTER_MARGIN, paddingTop: 0},
});

export default CoverPoster;
