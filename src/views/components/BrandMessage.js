import {StyleSheet, View} from 'react-native';

import {SPACING} from '../../assets/dimensions';
import {BRAND_COLORS} from '../../assets/palette';
import BrandScreen from './BrandScreen';
import Logo from './Logo';
import Text from './Text';

/** A full-color screen with the logo, a title, a message, and inverse buttons as children. */
const BrandMessage = ({title, message, children}) => (
  <BrandScreen>
    <View style={styles.summary}>
      <Logo size={96} centerColor={BRAND_COLORS.accentLight} />
      <Text role="heading" aria-level={1} variant="title" color="onHeader" align="center">
        {title}
      </Text>
      <Text color="onHeader" align="center">
        {message}
      </Text>
    </View>
    <View style={styles.actions}>{children}</View>
  </BrandScreen>
);

const styles = StyleSheet.create({
  summary: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingVertical: SPACING.xl,
  },
  actions: {gap: SPACING.xs, paddingBottom: SPACING.md},
});

export default BrandMessage;
