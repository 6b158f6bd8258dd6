import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSelector} from 'react-redux';

import {SPACING} from '../../../assets/dimensions';
import {isRunning} from '../../../domain/finds';
import {SECOND_MS} from '../../../domain/time';
import {selectCloseness} from '../../../redux/finds/selectors';
import Text from '../../components/Text';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useConnectionName} from '../../hooks/useConnectionName';
import {useIsShortWindow} from '../../hooks/useIsShortWindow';
import {useIsTextCramped} from '../../hooks/useIsTextCramped';
import {useNow} from '../../hooks/useNow';
import ClosenessMeter from './ClosenessMeter';
import {describeFind} from './describeFind';
import FindRings from './FindRings';

const MAX_RINGS_SIZE = 320;
const CRAMPED_RINGS_SIZE = 96;

const FindStatus = ({find}) => {
  const {connectionId} = find;
  const {height} = useWindowDimensions();
  const isShortWindow = useIsShortWindow();
  const isTextCramped = useIsTextCramped();
  const nowMs = useNow(find.state === 'active' ? SECOND_MS : undefined);
  const closeness = useSelector(state => selectCloseness(state, connectionId, nowMs));
  const {title, message} = describeFind(find, closeness, useConnectionName(connectionId));
  const ringsSize = isTextCramped
    ? CRAMPED_RINGS_SIZE
    : Math.min(MAX_RINGS_SIZE, height * (isShortWindow ? 0.27 : 0.36));

  useAnnouncement(title);

  return (
    <View style={[styles.status, !isShortWindow && styles.tallStatus]}>
      <FindRings
        connectionId={connectionId}
        closeness={closeness}
        isRunning={isRunning(find)}
        size={ringsSize}
      />
      {/* Keyboard users need a focusable element to scroll large text. */}
      <View tabIndex={0} style={styles.text}>
        <Text
          role="heading"
          aria-level={2}
          variant={find.isAwaitingUser ? 'heading' : 'title'}
          align="center"
        >
          {title}
        </Text>
        <Text color="secondaryText" align="center">
          {message}
        </Text>
      </View>
      {closeness && <ClosenessMeter closeness={closeness} />}
    </View>
  );
};

const styles = StyleSheet.create({
  status: {alignItems: 'center', gap: SPACING.md},
  tallStatus: {gap: SPACING.xl, paddingTop: SPACING.lg},
  text: {gap: SPACING.xs},
});

export default FindStatus;
