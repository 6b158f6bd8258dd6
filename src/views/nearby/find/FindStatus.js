import {useEffect} from 'react';
import {AccessibilityInfo, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSelector} from 'react-redux';

import {SPACING} from '../../../assets/dimensions';
import {isRunning} from '../../../domain/finds';
import {SECOND_MS} from '../../../domain/time';
import {selectCloseness} from '../../../redux/finds/selectors';
import Text from '../../components/Text';
import {useIsLocked} from '../../hooks/useIsLocked';
import {useNow} from '../../hooks/useNow';
import {useConnectionName} from '../useConnectionName';
import ClosenessMeter from './ClosenessMeter';
import {describeFind} from './describeFind';
import FindRings from './FindRings';

const MIN_RINGS_SIZE = 128;
const MAX_RINGS_SIZE = 320;
// The header, the text, the meter and the footer.
const RESERVED_HEIGHT = 520;

const FindStatus = ({find}) => {
  const {connectionId} = find;
  const {height} = useWindowDimensions();
  const isLocked = useIsLocked();
  const nowMs = useNow(SECOND_MS);
  const closeness = useSelector(state => selectCloseness(state, connectionId, nowMs));
  const {title, message} = describeFind(find, closeness, useConnectionName(connectionId));
  const ringsSize = Math.min(MAX_RINGS_SIZE, Math.max(MIN_RINGS_SIZE, height - RESERVED_HEIGHT));

  useEffect(() => {
    if (!isLocked) {
      AccessibilityInfo.announceForAccessibility(title);
    }
  }, [title, isLocked]);

  return (
    <View style={[styles.status, {gap: ringsSize / 14}]}>
      <FindRings
        connectionId={connectionId}
        closeness={closeness}
        isRunning={isRunning(find)}
        size={ringsSize}
      />
      <View style={styles.text}>
        <Text role="heading" aria-level={2} variant="title" align="center">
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
  status: {alignItems: 'center'},
  text: {gap: SPACING.xs},
});

export default FindStatus;
