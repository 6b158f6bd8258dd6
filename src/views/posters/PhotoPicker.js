import {FlashList} from '@shopify/flash-list';
import {StyleSheet, View} from 'react-native';

import {SPACING} from '../../assets/dimensions';
import {MAX_POSTER_PHOTO_COUNT} from '../../domain/posters';
import PhotoTile from '../books/PhotoTile';
import Button from '../components/Button';
import SectionLabel from '../components/SectionLabel';
import {useToast} from '../hooks/useToast';

const TILE_SIZE = 76;

/** `selectedIds` is in poster order, to which a newly chosen photo is appended. */
const PhotoPicker = ({photos, selectedIds, onChange}) => {
  const showToast = useToast();

  const togglePhoto = mediaId => {
    if (selectedIds.includes(mediaId)) {
      onChange(selectedIds.filter(id => id !== mediaId));
    } else if (selectedIds.length < MAX_POSTER_PHOTO_COUNT) {
      onChange([...selectedIds, mediaId]);
    } else {
      showToast(
        `A poster holds ${MAX_POSTER_PHOTO_COUNT} photos. Tap a numbered one to remove it.`,
      );
    }
  };

  const renderPhoto = ({item: photo}) => {
    const position = selectedIds.indexOf(photo.media.id) + 1;
    return (
      <PhotoTile
        role="checkbox"
        photo={photo}
        isSelected={position > 0}
        position={position}
        onPress={() => togglePhoto(photo.media.id)}
        style={styles.tile}
      />
    );
  };

  return (
    <>
      <View style={styles.header}>
        <SectionLabel
          style={styles.label}
        >{`Photos · ${selectedIds.length} of ${MAX_POSTER_PHOTO_COUNT}`}</SectionLabel>
        <Button
          isCompact
          variant="text"
          title="Clear"
          label="Clear photos"
          isDisabled={selectedIds.length === 0}
          onPress={() => onChange([])}
        />
      </View>
      <View style={styles.strip}>
        <FlashList
          horizontal
          data={photos}
          renderItem={renderPhoto}
          keyExtractor={photo => photo.media.id}
          showsHorizontalScrollIndicator={false}
          maintainVisibleContentPosition={{disabled: true}}
          contentContainerStyle={styles.content}
        />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', marginVertical: -SPACING.xs},
  label: {flex: 1, marginTop: 0},
  strip: {height: TILE_SIZE, marginHorizontal: -SPACING.lg},
  content: {paddingLeft: SPACING.lg, paddingRight: SPACING.lg - 6},
  tile: {width: TILE_SIZE, marginRight: 6},
});

export default PhotoPicker;
