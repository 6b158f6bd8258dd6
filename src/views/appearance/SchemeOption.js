import {View} from 'react-native';

import {RADII, SPACING} from '../../assets/dimensions';
import {DARK_COLORS, LIGHT_COLORS} from '../../assets/palette';
import Icon from '../components/Icon';
import Text from '../components/Text';
import Touchable from '../components/Touchable';
import {createStylesHook} from '../theme/createStylesHook';
import SchemeThumbnail from './SchemeThumbnail';

const PALETTES = {system: [LIGHT_COLORS, DARK_COLORS], light: [LIGHT_COLORS], dark: [DARK_COLORS]};

const SchemeOption = ({scheme, title, isSelected, onPress}) => {
  const styles = useStyles();

  return (
    <Touchable
      role="radio"
      label={title}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.option}
    >
      <View aria-hidden style={[styles.frame, isSelected && styles.selectedFrame]}>
        {PALETTES[scheme].map((colors, index) => (
          <View key={index} style={styles.pane}>
            <SchemeThumbnail colors={colors} />
          </View>
        ))}
      </View>
      <Text variant="label" maxScale={1.3}>
        {title}
      </Text>
      <Icon
        name={isSelected ? 'check-circle' : 'circle-outline'}
        color={isSelected ? 'primary' : 'outline'}
      />
    </Touchable>
  );
};

const useStyles = createStylesHook(({colors}) => ({
  option: {flex: 1, alignItems: 'center', gap: SPACING.xs},
  frame: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: 120,
    aspectRatio: 1,
    marginBottom: SPACING.xs,
    overflow: 'hidden',
    borderWidth: 2,
    borderRadius: RADII.button,
    borderColor: colors.divider,
  },
  selectedFrame: {borderColor: colors.primary},
  pane: {flex: 1, overflow: 'hidden'},
}));

export default SchemeOption;
