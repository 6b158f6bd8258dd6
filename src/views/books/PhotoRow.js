import {StyleSheet} from 'react-native';

import GridRow from './GridRow';
import PhotoTile from './PhotoTile';

export const PHOTO_COLUMN_COUNT = 3;

/** `getTileProps(photo)` returns the other props of that photo's PhotoTile. */
const PhotoRow = ({photos, getTileProps}) => (
  <GridRow
    items={photos}
    columnCount={PHOTO_COLUMN_COUNT}
    renderItem={photo => <PhotoTile photo={photo} {...getTileProps(photo)} />}
    style={styles.row}
  />
);

const styles = StyleSheet.create({
  row: {gap: 6, marginBottom: 6},
});

export default PhotoRow;
