import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {SPACING} from '../../assets/dimensions';
import {getMomentPlaceName} from '../../domain/books';
import {formatDate, formatDuration} from '../../domain/format';
import {getDurationMs, getMomentMonthKey, listPhotos} from '../../domain/moments';
import {selectHighlight, selectHighlightMoment} from '../../redux/highlight/selectors';
import {repairHighlight} from '../../redux/highlight/thunks';
import {selectPlaces} from '../../redux/places/selectors';
import PhotoCard from '../books/PhotoCard';
import Text from '../components/Text';
import {useConnectionName} from '../hooks/useConnectionName';
import {formatHighlightLabel, formatMemoryTitle} from './memoryText';

/** The weekly highlight. It renders nothing in a week without one. */
const HighlightCard = () => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const highlight = useSelector(selectHighlight);
  const moment = useSelector(selectHighlightMoment);
  const placesById = useSelector(selectPlaces);
  const name = useConnectionName(moment?.connectionId);

  // In a week that began without a candidate, a moment may have qualified since.
  useFocusEffect(useCallback(() => void dispatch(repairHighlight()), [dispatch]));

  if (!moment) {
    return null;
  }
  const [photo] = listPhotos(moment);
  const details = [
    formatDate(moment.startAt, moment.startOffsetMinutes, 'medium'),
    formatDuration(getDurationMs(moment)),
    getMomentPlaceName(moment, placesById),
  ];

  return (
    <PhotoCard
      media={photo}
      monthKey={getMomentMonthKey(moment)}
      onPress={() => navigation.navigate('Moment', {momentId: moment.id})}
      style={styles.card}
    >
      <Text variant="overline" color="white" maxScale={1.4}>
        {formatHighlightLabel(moment, highlight.weekKey)}
      </Text>
      <Text variant="figure" color="white" maxScale={1.2}>
        {formatMemoryTitle(moment, name)}
      </Text>
      {!photo && moment.note && (
        <Text color="white" numberOfLines={2} maxScale={1.4}>
          “{moment.note}”
        </Text>
      )}
      <Text variant="caption" color="white" maxScale={1.4}>
        {details.filter(Boolean).join(' · ')}
      </Text>
    </PhotoCard>
  );
};

const styles = StyleSheet.create({
  card: {marginTop: SPACING.lg},
});

export default HighlightCard;
