import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {RADII} from '../../../assets/dimensions';
import Photo from '../../components/Photo';
import Touchable from '../../components/Touchable';
import {COLUMN_COUNT, listColumnSpans} from './listColumnSpans';

const GAP = 6;
const ROW_HEIGHT = 116;

// Rounded down, because widths that add up to over 100% would wrap.
const getCellWidth = span => `${Math.floor((10_000 * span) / COLUMN_COUNT) / 100}%`;

/** `lastTile` follows the photos, unless it is null. */
const PhotoGrid = ({momentId, photos, lastTile}) => {
  const navigation = useNavigation();
  const spans = listColumnSpans(photos.length + (lastTile ? 1 : 0));
  const getCellStyle = index => [styles.cell, {width: getCellWidth(spans[index])}];

  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => (
        <Touchable
          key={photo.id}
          label={`Open photo ${index + 1} of ${photos.length}`}
          onPress={() => navigation.navigate('PhotoViewer', {momentId, mediaId: photo.id})}
          style={getCellStyle(index)}
        >
          <Photo media={photo} style={styles.photo} />
        </Touchable>
      ))}
      {lastTile && <View style={getCellStyle(photos.length)}>{lastTile}</View>}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -GAP / 2},
  cell: {height: ROW_HEIGHT + GAP, padding: GAP / 2},
  photo: {flex: 1, borderRadius: RADII.photo},
});

export default PhotoGrid;
