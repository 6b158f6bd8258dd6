import {StyleSheet, View} from 'react-native';

import {formatMonth} from '../../../domain/format';
import {hasFooterText} from '../../../domain/posters';
import Landscape from '../../books/Landscape';
import {formatFittedList} from '../../books/formatFittedList';
import PosterFooter from '../PosterFooter';
import PosterPage from '../PosterPage';
import PosterPhoto from '../PosterPhoto';
import PosterText from '../PosterText';
import Shade from './Shade';

const COLORS = {shade: '#140C1C', ink: '#FFFFFF'};

const CoverPoster = ({content}) => {
  const {monthKey, names, photos} = content;
  const [coverPhoto, ...otherPhotos] = photos;
  const background = coverPhoto ? (
    <PosterPhoto media={coverPhoto.media} />
  ) : (
    <Landscape monthKey={monthKey} isNight />
  );

  return (
    <PosterPage color={COLORS.shade} background={background}>
      <View>
        {coverPhoto && <Shade edge="top" color={COLORS.shade} opacity={0.62} />}
        <PosterText variant="display" color={COLORS.ink} style={styles.month}>
          {formatMonth(monthKey, 'name')}
        </PosterText>
        <PosterText variant="overline" color={COLORS.ink} numberOfLines={3}>
          {formatMonth(monthKey, 'year')}
          {names.length > 0 && ` · With ${formatFittedList(names)}`}
        </PosterText>
      </View>
      <View style={styles.thumbnails}>
        {otherPhotos.map(({media}) => (
          <View key={media.id} style={styles.border}>
            <View style={styles.picture}>
              <PosterPhoto media={media} />
            </View>
          </View>
        ))}
      </View>
      <View>
        {coverPhoto && hasFooterText(content) && (
          <Shade edge="bottom" color={COLORS.shade} opacity={0.92} />
        )}
        <PosterFooter content={content} color={COLORS.ink} />
      </View>
    </PosterPage>
  );
};

const styles = StyleSheet.create({
  month: {marginTop: -8},
  // Stays above the footer's shade, which reaches up behind it.
  thumbnails: {flex: 1, flexDirection: 'row', alignItems: 'flex-end', gap: 8, zIndex: 1},
  border: {width: 88, height: 88, padding: 2.5, borderRadius: 14, backgroundColor: COLORS.ink},
  picture: {flex: 1, overflow: 'hidden', borderRadius: 11.5},
});

export default CoverPoster;
