import {StyleSheet, View} from 'react-native';

import {SPACING} from '../../assets/dimensions';
import SectionLabel from '../components/SectionLabel';
import Text from '../components/Text';

/** With `count` and `maxCount`, the title shows both, and a full section says what to do. */
const MediaSection = ({title, count = 0, maxCount, children}) => (
  <View style={styles.section}>
    <SectionLabel>{count > 0 ? `${title} · ${count} of ${maxCount}` : title}</SectionLabel>
    {children}
    {count >= maxCount && (
      <Text variant="caption" color="secondaryText" style={styles.hint}>
        {`A moment holds up to ${maxCount} ${title.toLowerCase()}. Delete one to add another.`}
      </Text>
    )}
  </View>
);

const styles = StyleSheet.create({
  section: {gap: 10},
  hint: {marginHorizontal: SPACING.xs},
});

export default MediaSection;
