import {StyleSheet, View} from 'react-native';

import {RADII} from '../../../assets/dimensions';
import {BRAND_COLORS} from '../../../assets/palette';
import Photo from '../../components/Photo';
import Text from '../../components/Text';

const COLUMN_COUNT = 3;
const GAP = 6;

/** One row of `photos` whose last tile counts the rest or, with `isExpanded`, all of them. */
const Thumbnails = ({photos, isExpanded}) => {
  const shownPhotos = isExpanded ? photos : photos.slice(0, COLUMN_COUNT);
  const hiddenCount = photos.length - shownPhotos.length;

  return (
    <View style={styles.grid}>
      {shownPhotos.map((photo, index) => (
        <View key={index} style={styles.cell}>
          <Photo media={photo} style={styles.photo}>
            {hiddenCount > 0 && index === COLUMN_COUNT - 1 && (
              <View style={[StyleSheet.absoluteFill, styles.overlay]}>
                <Text variant="button" color="white" maxScale={1.4}>{`+${hiddenCount}`}</Text>
              </View>
            )}
          </Photo>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -GAP / 2},
  // Three exact thirds can exceed the row after rounding, which would wrap the last cell.
  cell: {width: '33.3%', padding: GAP / 2},
  photo: {aspectRatio: 1.08, borderRadius: RADII.photo},
  overlay: {alignItems: 'center', justifyContent: 'center', backgroundColor: BRAND_COLORS.scrim},
});

export default Thumbnails;
