import {StyleSheet} from 'react-native';

import {SPACING} from '../../assets/dimensions';
import Text from './Text';

const SectionLabel = ({style, children}) => (
  <Text
    role="heading"
    aria-level={2}
    variant="overline"
    color="secondaryText"
    style={[styles.label, style]}
  >
    {children}
  </Text>
);

const styles = StyleSheet.create({
  label: {marginTop: SPACING.sm, marginHorizontal: SPACING.xs},
});

export default SectionLabel;
