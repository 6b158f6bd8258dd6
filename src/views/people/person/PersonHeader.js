import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {SPACING} from '../../../assets/dimensions';
import {getConnectionName} from '../../../domain/connections';
import {selectIsNearby} from '../../../redux/presence/selectors';
import ConnectionAvatar from '../../components/ConnectionAvatar';
import Text from '../../components/Text';
import {useIsShortWindow} from '../../hooks/useIsShortWindow';
import {useNow} from '../../hooks/useNow';
import {useTimeFormat} from '../../hooks/useTimeFormat';
import {useLastSeenText} from '../useLastSeenText';

const MAX_TITLE_NAME_LENGTH = 12;

const PersonHeader = ({connection}) => {
  const nowMs = useNow();
  const isShortWindow = useIsShortWindow();
  const {formatDate} = useTimeFormat();
  const isNearby = useSelector(state => selectIsNearby(state, connection.id, nowMs));
  const lastSeenText = useLastSeenText(connection.id);
  const name = getConnectionName(connection);
  const sincePrefix = connection.state === 'removed' ? 'First connected in' : 'Connected since';

  return (
    <View style={styles.row}>
      <ConnectionAvatar connectionId={connection.id} size={isShortWindow ? 56 : 76} ring="header" />
      <View style={styles.text}>
        <Text
          role="heading"
          aria-level={1}
          variant={name.length > MAX_TITLE_NAME_LENGTH ? 'heading' : 'title'}
          color="onHeader"
          numberOfLines={2}
        >
          {name}
        </Text>
        <Text variant="caption" color="onHeader" maxScale={1.3}>
          {isNearby ? 'Nearby now' : lastSeenText}
        </Text>
        <Text variant="caption" color="onHeader" maxScale={1.3}>
          {`${sincePrefix} ${formatDate(connection.createdAt, 'monthAndYear')}`}
        </Text>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.lg},
  text: {flex: 1},
});

export default PersonHeader;
