import {View} from 'react-native';

import {RADII, SPACING} from '../../assets/dimensions';
import {formatCount} from '../../domain/format';
import Photo from '../components/Photo';
import Text from '../components/Text';
import {createStylesHook} from '../theme/createStylesHook';

const MAX_PHOTO_COUNT = 3;

/** The first photo large, up to two beside it, and the number of the rest. */
const PhotoMosaic = ({photos}) => {
  const styles = useStyles();
  const [firstPhoto, ...sidePhotos] = photos.slice(0, MAX_PHOTO_COUNT);

  return (
    <View role="img" aria-label={formatCount(photos.length, 'photo')} style={styles.mosaic}>
      <Photo media={firstPhoto} style={styles.large} />
      {sidePhotos.length > 0 && (
        <View style={styles.side}>
          {sidePhotos.map((media, index) => (
            <Photo key={index} media={media} style={styles.small} />
          ))}
        </View>
      )}
      {photos.length > MAX_PHOTO_COUNT && (
        <Text variant="small" color="white" maxScale={1.4} style={styles.count}>
          +{photos.length - MAX_PHOTO_COUNT}
        </Text>
      )}
    </View>
  );
};

const useStyles = createStylesHook(({colors}) => ({
  mosaic: {flexDirection: 'row', gap: 2, aspectRatio: 1.8},
  large: {flex: 2},
  side: {flex: 1, gap: 2},
  small: {flex: 1},
  count: {
    position: 'absolute',
    right: SPACING.sm,
    bottom: SPACING.sm,
    overflow: 'hidden',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADII.photo,
    backgroundColor: colors.scrim,
  },
}));

export default PhotoMosaic;
