import {View} from 'react-native';

import {RADII, SPACING} from '../../../assets/dimensions';
import Icon from '../../components/Icon';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import {createStylesHook} from '../../theme/createStylesHook';

const SOURCES = [
  {
    source: 'gallery',
    title: 'Gallery',
    label: 'Add photos from gallery',
    icon: 'image-plus-outline',
  },
  {
    source: 'camera',
    title: 'Camera',
    label: 'Add a photo from camera',
    icon: 'camera-plus-outline',
  },
];

// Both sources are on the tile, with no menu between: iOS cannot present the picker while a modal
// is being dismissed, and the picker's promise would never settle.
const AddPhotosTile = ({isWide, onAdd}) => {
  const styles = useStyles();

  return (
    <View style={[styles.tile, isWide && styles.row]}>
      {SOURCES.map(({source, title, label, icon}) => (
        <Touchable
          key={source}
          label={label}
          onPress={() => void onAdd(source)}
          style={[styles.option, !isWide && styles.row]}
        >
          <Icon name={icon} size={isWide ? 26 : 18} color="onPrimaryContainer" />
          <Text variant={isWide ? 'label' : 'small'} color="onPrimaryContainer" maxScale={1.25}>
            {title}
          </Text>
        </Touchable>
      ))}
    </View>
  );
};

const useStyles = createStylesHook(({colors}) => ({
  tile: {flex: 1, gap: 6},
  row: {flexDirection: 'row'},
  option: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: RADII.photo,
    borderColor: colors.primary,
  },
}));

export default AddPhotosTile;
