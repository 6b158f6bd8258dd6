import {StyleSheet, View} from 'react-native';

import {SPACING} from '../../assets/dimensions';
import {formatDate, formatDuration} from '../../domain/format';
import {getDurationMs} from '../../domain/moments';
import ConnectionAvatar from '../components/ConnectionAvatar';
import Icon from '../components/Icon';
import Text from '../components/Text';
import {useConnectionName} from '../hooks/useConnectionName';

const MomentByline = ({moment}) => {
  const name = useConnectionName(moment.connectionId);
  const date = formatDate(moment.startAt, moment.startOffsetMinutes, 'short');

  return (
    <View style={styles.row}>
      <ConnectionAvatar connectionId={moment.connectionId} size={24} />
      <Text variant="caption" color="secondaryText" style={styles.text}>
        {`${name} · ${date} · ${formatDuration(getDurationMs(moment))}`}
      </Text>
      {moment.favorite && <Icon name="heart" size={16} color="primary" label="Favorite" />}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  text: {flex: 1},
});

export default MomentByline;
