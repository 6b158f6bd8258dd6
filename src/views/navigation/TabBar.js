import {View} from 'react-native';

import {RADII, SPACING} from '../../assets/dimensions';
import Icon from '../components/Icon';
import Text from '../components/Text';
import Touchable from '../components/Touchable';
import {createStylesHook} from '../theme/createStylesHook';
import {TAB_ICONS} from './tabs';

const TabBar = ({state, navigation, insets}) => {
  const styles = useStyles();

  const selectTab = (route, isSelected) => {
    // useScrollToTop listens for this event.
    navigation.emit({type: 'tabPress', target: route.key, canPreventDefault: true});
    if (!isSelected) {
      navigation.navigate(route.name, route.params);
    }
  };

  return (
    <View role="tablist" style={[styles.bar, {paddingBottom: Math.max(insets.bottom, SPACING.sm)}]}>
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'onPrimaryContainer' : 'secondaryText';
        return (
          <Touchable
            key={route.key}
            role="tab"
            label={route.name}
            aria-selected={isSelected}
            onPress={() => selectTab(route, isSelected)}
            style={styles.tab}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              <Icon
                name={TAB_ICONS[route.name][isSelected ? 'selected' : 'unselected']}
                color={color}
              />
            </View>
            <Text variant="small" color={color} maxScale={1} numberOfLines={1}>
              {route.name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = createStylesHook(({colors}) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  tab: {flex: 1, alignItems: 'center', gap: 2, paddingTop: SPACING.sm},
  indicator: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 56,
    height: 30,
    overflow: 'hidden',
    borderRadius: RADII.round,
  },
  selectedIndicator: {backgroundColor: colors.primaryContainer},
}));

export default TabBar;
