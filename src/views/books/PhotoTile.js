import {View} from 'react-native';

import {RADII} from '../../assets/dimensions';
import {formatDate} from '../../domain/format';
import {listPhotos} from '../../domain/moments';
import Icon from '../components/Icon';
import Photo from '../components/Photo';
import Text from '../components/Text';
import Touchable from '../components/Touchable';
import {createStylesHook} from '../theme/createStylesHook';

/** A square `photo`, `{media, moment}`. A selected one shows its `position`, or else a check. */
const PhotoTile = ({photo: {media, moment}, isSelected, position, ...touchableProps}) => {
  const styles = useStyles();
  const date = formatDate(moment.startAt, moment.startOffsetMinutes, 'short');
  const label = `Photo ${listPhotos(moment).indexOf(media) + 1} from ${date}`;

  return (
    <Touchable
      label={position ? `${label}, number ${position} on the poster` : label}
      aria-checked={isSelected}
      {...touchableProps}
    >
      <Photo media={media} style={styles.photo}>
        {isSelected && (
          <View style={styles.selection}>
            <View style={styles.mark}>
              {position ? (
                <Text variant="small" color="onPrimary" maxScale={1}>
                  {position}
                </Text>
              ) : (
                <Icon name="check" size={16} color="onPrimary" />
              )}
            </View>
          </View>
        )}
      </Photo>
    </Touchable>
  );
};

const useStyles = createStylesHook(({colors}) => ({
  photo: {aspectRatio: 1, borderRadius: RADII.photo},
  selection: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'flex-end',
    padding: 2,
    borderWidth: 3,
    borderRadius: RADII.photo,
    borderColor: colors.primary,
  },
  mark: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 22,
    height: 22,
    borderRadius: RADII.round,
    backgroundColor: colors.primary,
  },
}));

export default PhotoTile;
