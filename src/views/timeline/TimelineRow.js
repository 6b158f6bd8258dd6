import {StyleSheet, View} from 'react-native';

import {SPACING} from '../../assets/dimensions';
import {formatDate} from '../../domain/format';
import Text from '../components/Text';
import MomentCard from './cards/MomentCard';

/** A card item of selectTimelineItems. The card's hint has the date for screen readers. */
const TimelineRow = ({item: {moments, isFirstOfDay}}) => {
  const {startAt, startOffsetMinutes} = moments[0];

  return (
    <View style={styles.row}>
      <View aria-hidden style={styles.day}>
        {isFirstOfDay && (
          <>
            <Text variant="heading" maxScale={1.3}>
              {formatDate(startAt, startOffsetMinutes, 'day')}
            </Text>
            <Text variant="overline" color="secondaryText" maxScale={1.15}>
              {formatDate(startAt, startOffsetMinutes, 'shortWeekday')}
            </Text>
          </>
        )}
      </View>
      <MomentCard moments={moments} style={styles.card} />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', paddingRight: SPACING.lg, paddingVertical: 6},
  day: {alignItems: 'center', width: 62, paddingLeft: SPACING.sm, paddingTop: SPACING.sm},
  card: {flex: 1},
});

export default TimelineRow;
