import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {MIN_TOUCH_SIZE, SPACING} from '../../assets/dimensions';
import {useGoBack} from '../hooks/useGoBack';
import IconButton from './IconButton';
import Text from './Text';

/** The header of a Screen, which documents these props. */
const Header = ({
  isTab,
  hasBackButton = !isTab,
  title,
  subtitle,
  titleContent,
  actions,
  onBack,
  children,
}) => {
  const goBack = useGoBack();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.header, {paddingTop: insets.top + SPACING.sm}]}>
      <View style={styles.bar}>
        {hasBackButton && <IconButton icon="arrow-left" label="Back" onPress={onBack ?? goBack} />}
        <View style={[styles.titles, hasBackButton && styles.titlesAfterButton]}>
          {titleContent}
          {Boolean(title) && (
            <Text
              role="heading"
              aria-level={1}
              variant={isTab ? 'title' : 'heading'}
              color="onHeader"
              numberOfLines={2}
            >
              {title}
            </Text>
          )}
          {Boolean(subtitle) && (
            <Text variant="caption" color="onHeader" maxScale={1.4}>
              {subtitle}
            </Text>
          )}
        </View>
        {actions}
      </View>
      {children && <View style={styles.content}>{children}</View>}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {paddingBottom: 14},
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 10,
  },
  titles: {flex: 1, paddingHorizontal: 10},
  titlesAfterButton: {paddingLeft: SPACING.sm},
  content: {paddingHorizontal: 20},
});

export default Header;
