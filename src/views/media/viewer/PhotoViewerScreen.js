import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';

import {SPACING} from '../../../assets/dimensions';
import {BRAND_COLORS} from '../../../assets/palette';
import {listPhotos} from '../../../domain/moments';
import {selectMoment} from '../../../redux/moments/selectors';
import Header from '../../components/Header';
import IconButton from '../../components/IconButton';
import DeleteMediaDialog from '../DeleteMediaDialog';
import PhotoPager from './PhotoPager';
import SaveToGalleryButton from './SaveToGalleryButton';
import {clamp} from './zoom';

/** Params: `{momentId, mediaId}`. It pages through the moment's photos, from `mediaId`. */
const PhotoViewerScreen = ({navigation, route: {params}}) => {
  const insets = useSafeAreaInsets();
  const moment = useSelector(state => selectMoment(state, params.momentId));
  const photos = moment ? listPhotos(moment) : [];
  const [chosenIndex, setIndex] = useState(() => photos.findIndex(({id}) => id === params.mediaId));
  const [isDeleting, setIsDeleting] = useState(false);
  const index = clamp(chosenIndex, 0, photos.length - 1);
  const isEmpty = photos.length === 0;

  useEffect(() => {
    if (isEmpty) {
      navigation.goBack();
    }
  }, [isEmpty, navigation]);

  if (isEmpty) {
    return <View style={styles.screen} />;
  }

  return (
    <View style={styles.screen}>
      <Header
        title={`${index + 1} of ${photos.length}`}
        actions={
          <IconButton
            icon="trash-can-outline"
            label="Delete photo"
            onPress={() => setIsDeleting(true)}
          />
        }
      />
      <PhotoPager photos={photos} index={index} onIndexChange={setIndex} />
      <View style={[styles.toolbar, {paddingBottom: insets.bottom + SPACING.md}]}>
        <IconButton
          icon="chevron-left"
          label="Previous photo"
          isDisabled={index === 0}
          onPress={() => setIndex(index - 1)}
        />
        <SaveToGalleryButton photo={photos[index]} style={styles.saveButton} />
        <IconButton
          icon="chevron-right"
          label="Next photo"
          isDisabled={index === photos.length - 1}
          onPress={() => setIndex(index + 1)}
        />
      </View>
      {isDeleting && (
        <DeleteMediaDialog
          momentId={moment.id}
          media={photos[index]}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: BRAND_COLORS.black},
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingHorizontal: 10,
    paddingTop: SPACING.md,
  },
  saveButton: {flexShrink: 1},
});

export default PhotoViewerScreen;
