import {StyleSheet, View} from 'react-native';

import {SPACING} from '../../assets/dimensions';
import IconTile from '../components/IconTile';
import Text from '../components/Text';
import {useIsShortWindow} from '../hooks/useIsShortWindow';

const StepIntroduction = ({icon, title, message}) => {
  const isShort = useIsShortWindow();

  return (
    <View style={[styles.container, !isShort && styles.spacious]}>
      {!isShort && <IconTile name={icon} size={72} style={styles.icon} />}
      <Text role="heading" aria-level={2} variant="heading" align="center">
        {title}
      </Text>
      <Text color="secondaryText" align="center">
        {message}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  container: {alignItems: 'center', gap: SPACING.xs},
  spacious: {padding: SPACING.lg},
  icon: {marginBottom: SPACING.md},
});

export default StepIntroduction;
