import {StyleSheet, Text as NativeText, View} from 'react-native';

import {RADII} from '../../assets/dimensions';
import {AVATAR_COLORS, BRAND_COLORS} from '../../assets/palette';
import {FONTS} from '../../assets/typography';
import {getFirstGrapheme} from '../../domain/text';
import {useIsConcealed} from '../hooks/useIsConcealed';
import {useTheme} from '../theme/useTheme';
import Photo from './Photo';

const RING_WIDTH = 2;

/**
 * A person's initial or `picture` (a photo row); decorative, since the name is always beside it.
 * `ring` is 'live' (together now), 'header' or 'surface' (for overlapping avatars), inside `size`.
 */
const Avatar = ({name, colorIndex, picture, size = 40, ring, style}) => {
  const {colors} = useTheme();
  const isConcealed = useIsConcealed();
  const ringStyles = {
    live: {borderWidth: RING_WIDTH, borderColor: colors.success, padding: RING_WIDTH},
    header: {padding: RING_WIDTH, backgroundColor: colors.onHeader},
    surface: {padding: RING_WIDTH, backgroundColor: colors.surface},
  };
  const backgroundColor = AVATAR_COLORS[colorIndex % AVATAR_COLORS.length];

  return (
    <View aria-hidden style={[styles.frame, {width: size, height: size}, ringStyles[ring], style]}>
      <View style={[styles.face, {backgroundColor}]}>
        {picture ? (
          <Photo media={picture} style={StyleSheet.absoluteFill} />
        ) : (
          <NativeText allowFontScaling={false} style={[styles.initial, {fontSize: size * 0.38}]}>
            {!isConcealed && getFirstGrapheme(name).toUpperCase()}
          </NativeText>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {borderRadius: RADII.round},
  face: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.round,
  },
  initial: {fontFamily: FONTS.bold, color: BRAND_COLORS.white},
});

export default Avatar;
