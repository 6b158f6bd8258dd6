import {StyleSheet, View} from 'react-native';

import {formatMonth, formatNameList} from '../../../domain/format';
import Landscape from '../../books/Landscape';
import Scrim from '../../components/Scrim';
import PosterFooter from '../PosterFooter';
import PosterPage from '../PosterPage';
import PosterPhoto from '../PosterPhoto';
import PosterText from '../PosterText';

const COLORS = {shade: '#140C1C', ink: '#FFFFFF'};

const CoverPoster = ({content}) => {
  const {monthKey, names, photos, note, placeNames, stats} = content;
  const [coverPhoto, ...otherPhotos] = photos;
  const hasFooter = note !== null || placeNames.length > 0 || stats !== null;
  const background = (
    <>
      {coverPhoto ? (
        <PosterPhoto media={coverPhoto.media} />
      ) : (
        <Landscape monthKey={monthKey} isNight />
      )}
      <Scrim color={COLORS.shade} topOpacity={0.6} bottomOpacity={hasFooter ? 0.9 : 0.2} />
    </>
  );

  return (
    <PosterPage color={COLORS.shade} background={background}>
      <View style={styles.heading}>
        <PosterText variant="display" color={COLORS.ink} style={styles.shadow}>
          {formatMonth(monthKey, 'name')}
        </PosterText>
        <PosterText variant="overline" color={COLORS.ink} numberOfLines={3} style={styles.shadow}>
          {formatMonth(monthKey, 'year')}
          {names.length > 0 && ` · With ${formatNameList(names)}`}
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
      <PosterFooter content={content} color={COLORS.ink} />
    </PosterPage>
  );
};

const styles = StyleSheet.create({
  heading: {flex: 1, marginTop: -8},
  shadow: {textShadowColor: 'rgba(20, 12, 28, 0.45)', textShadowRadius: 10},
  thumbnails: {flexDirection: 'row', gap: 8},
  border: {width: 88, height: 88, padding: 2.5, borderRadius: 14, backgroundColor: COLORS.ink},
  picture: {flex: 1, overflow: 'hidden', borderRadius: 11.5},
});

export default CoverPoster;
