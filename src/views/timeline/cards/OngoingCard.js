import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import {SPACING} from '../../../assets/dimensions';
import {formatDate, formatDuration, formatNameList} from '../../../domain/format';
import {getDayIndex} from '../../../domain/time';
import Card from '../../components/Card';
import Text from '../../components/Text';
import {useTimeFormat} from '../../hooks/useTimeFormat';
import AvatarCluster from './AvatarCluster';
import MarkIcons from './MarkIcons';
import TogetherNowPill from './TogetherNowPill';
import {useMomentGroup} from './useMomentGroup';

const formatStartDay = ({startAt, startOffsetMinutes, lastSeenAt, endOffsetMinutes}) =>
  getDayIndex(startAt, startOffsetMinutes) === getDayIndex(lastSeenAt, endOffsetMinutes)
    ? ''
    : `${formatDate(startAt, startOffsetMinutes, 'shortWeekday')} `;

/** One open moment, or a group of them. */
const OngoingCard = ({moments}) => {
  const {formatTime} = useTimeFormat();
  const {names, span, openDetail} = useMomentGroup(moments);
  const start = `${formatStartDay(span)}${formatTime(span.startAt, span.startOffsetMinutes)}`;
  const times = `Since ${start} · ${formatDuration(span.durationMs)}`;

  return (
    <Card onPress={openDetail} style={styles.card}>
      <AvatarCluster moments={moments} size={52} ring="live" />
      <View style={styles.content}>
        <View style={styles.text}>
          <Text variant="strong">{formatNameList(names)}</Text>
          <Text variant="caption" color="secondaryText">
            {times}
          </Text>
          <MarkIcons moments={moments} />
        </View>
        <TogetherNowPill />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  text: {flexGrow: 1, flexShrink: 1, flexBasis: 130},
});

export default memo(OngoingCard);
