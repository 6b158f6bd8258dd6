import {StyleSheet, View} from 'react-native';

import {SPACING} from '../../assets/dimensions';
import IconTile from '../components/IconTile';
import Text from '../components/Text';
import {useIsTextCramped} from '../hooks/useIsTextCramped';

const PrivacyFact = ({icon, title, text}) => {
  const isTextCramped = useIsTextCramped();

  return (
    <View accessible style={styles.row}>
      {!isTextCramped && <IconTile name={icon} />}
      <View style={styles.lines}>
        <Text variant="strong">{title}</Text>
        <Text color="secondaryText">{text}</Text>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md, padding: 14},
  lines: {flex: 1, gap: 2},
});

export default PrivacyFact;
