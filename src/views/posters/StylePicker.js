import {useWindowDimensions, View} from 'react-native';
import {useSelector} from 'react-redux';

import {SPACING} from '../../assets/dimensions';
import {STYLE_UNLOCK_BADGE} from '../../domain/badges';
import {selectAreStylesUnlocked, selectStyleUnlockProgress} from '../../redux/badges/selectors';
import Icon from '../components/Icon';
import Text from '../components/Text';
import Touchable from '../components/Touchable';
import {useToast} from '../hooks/useToast';
import {createStylesHook} from '../theme/createStylesHook';
import {POSTER_STYLES} from './posterStyles';
import ScaledPoster from './ScaledPoster';

const MAX_THUMBNAIL_WIDTH = 72;
const UNLOCK_CONDITION = `at ${STYLE_UNLOCK_BADGE.target} moments with one person`;

const StylePicker = ({content, selectedStyle, onSelect}) => {
  const styles = useStyles();
  const showToast = useToast();
  const cellWidth = (useWindowDimensions().width - 2 * SPACING.lg) / POSTER_STYLES.length;
  const areStylesUnlocked = useSelector(selectAreStylesUnlocked);
  const progress = useSelector(state => !areStylesUnlocked && selectStyleUnlockProgress(state));

  const renderOption = posterStyle => {
    const {title, requiresUnlock} = posterStyle;
    const isLocked = requiresUnlock && !areStylesUnlocked;
    const isSelected = posterStyle === selectedStyle;
    return (
      <Touchable
        key={title}
        role="radio"
        aria-checked={isSelected}
        onPress={() =>
          isLocked ? showToast(`${title} unlocks ${UNLOCK_CONDITION}`) : onSelect(posterStyle)
        }
        style={styles.option}
      >
        <View style={[styles.ring, isSelected && styles.selectedRing]}>
          <View aria-hidden style={styles.thumbnail}>
            <ScaledPoster
              posterStyle={posterStyle}
              content={content}
              width={Math.min(MAX_THUMBNAIL_WIDTH, cellWidth - 12)}
            />
          </View>
          {isLocked && (
            <View style={styles.lock}>
              <Icon name="lock" size={18} color="white" label="Locked" />
            </View>
          )}
        </View>
        <Text
          variant="small"
          color={isSelected ? 'onPrimaryContainer' : 'secondaryText'}
          maxScale={1}
          style={cellWidth < 64 && styles.narrowTitle}
        >
          {title}
        </Text>
      </Touchable>
    );
  };

  return (
    <View style={styles.picker}>
      <View role="radiogroup" aria-label="Style" style={styles.options}>
        {POSTER_STYLES.map(renderOption)}
      </View>
      {!areStylesUnlocked && (
        <Text variant="caption" color="secondaryText" align="center">
          Midnight and Calendar unlock {UNLOCK_CONDITION}. You’re at {progress}.
        </Text>
      )}
    </View>
  );
};

const useStyles = createStylesHook(({colors}) => ({
  picker: {gap: SPACING.sm},
  options: {flexDirection: 'row'},
  option: {flex: 1, alignItems: 'center', gap: 2},
  ring: {padding: 2, borderWidth: 2, borderRadius: 10, borderColor: 'transparent'},
  selectedRing: {borderColor: colors.primary},
  thumbnail: {overflow: 'hidden', borderRadius: 6, boxShadow: '0 1px 3px rgba(20, 10, 8, 0.25)'},
  lock: {
    position: 'absolute',
    inset: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    backgroundColor: colors.scrim,
  },
  narrowTitle: {fontSize: 10.5},
}));

export default StylePicker;
