import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {SPACING} from '../../assets/dimensions';
import {selectRecentGreetings} from '../../redux/greetings/selectors';
import Card from '../components/Card';
import Icon from '../components/Icon';
import Text from '../components/Text';
import {useConnectionName} from '../hooks/useConnectionName';
import {useNow} from '../hooks/useNow';
import {useTimeFormat} from '../hooks/useTimeFormat';

/** A card of the latest greetings in both directions. It renders nothing before the first. */
const RecentGreetings = ({connectionId}) => {
  const nowMs = useNow();
  const {formatRelativeTime} = useTimeFormat();
  const name = useConnectionName(connectionId);
  const greetings = useSelector(state => selectRecentGreetings(state, connectionId));
  if (greetings.length === 0) {
    return null;
  }

  return (
    <Card style={styles.card}>
      <Text role="heading" aria-level={2} variant="strong">
        Recent greetings
      </Text>
      {greetings.map(({id, direction, at}) => (
        <View key={id} accessible style={styles.row}>
          <Icon
            name={direction === 'sent' ? 'hand-wave-outline' : 'hand-wave'}
            size={20}
            color={direction === 'sent' ? 'secondaryText' : 'primary'}
          />
          <Text style={styles.text}>{direction === 'sent' ? 'You' : name} said hi</Text>
          <Text variant="caption" color="secondaryText" maxScale={1.4}>
            {formatRelativeTime(at, nowMs)}
          </Text>
        </View>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: SPACING.md},
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  text: {flex: 1},
});

export default RecentGreetings;
