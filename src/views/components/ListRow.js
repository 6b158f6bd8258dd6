import {StyleSheet, View} from 'react-native';

import {SPACING} from '../../assets/dimensions';
import {useAsyncAction} from '../hooks/useAsyncAction';
import {useIsTextCramped} from '../hooks/useIsTextCramped';
import Icon from './Icon';
import IconTile from './IconTile';
import Text from './Text';
import Touchable from './Touchable';

/**
 * `leading` replaces the icon tile and `titleAccessory` follows the title. A row with `onPress` is
 * one button; a row whose `trailing` is a control has no `onPress`.
 */
const ListRow = ({
  title,
  subtitle,
  icon,
  leading,
  titleAccessory,
  trailing,
  isDestructive = false,
  onPress,
  hasChevron = Boolean(onPress) && !isDestructive,
  style,
  ...touchableProps
}) => {
  const [runAction] = useAsyncAction(onPress);
  const isTextCramped = useIsTextCramped();
  const Container = onPress ? Touchable : View;
  const containerProps = onPress && {onPress: () => void runAction(), ...touchableProps};
  const tileProps = isDestructive && {color: 'error', backgroundColor: 'surface'};

  return (
    <Container style={[styles.row, style]} {...containerProps}>
      {icon && !isTextCramped ? <IconTile name={icon} {...tileProps} /> : leading}
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <Text variant="strong" color={isDestructive ? 'error' : 'text'} style={styles.title}>
            {title}
          </Text>
          {titleAccessory}
        </View>
        {Boolean(subtitle) && (
          <Text variant="caption" color="secondaryText">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-right" color="secondaryText" style={styles.chevron} />}
    </Container>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 60,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
  },
  text: {flex: 1},
  titleLine: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm},
  title: {flexShrink: 1},
  chevron: {marginHorizontal: -SPACING.xs},
});

export default ListRow;
