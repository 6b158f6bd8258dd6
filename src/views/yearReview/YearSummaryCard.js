import {StyleSheet, View} from 'react-native';

import {SPACING} from '../../assets/dimensions';
import {formatCount, formatMonth, formatTotalDuration} from '../../domain/format';
import Landscape from '../books/Landscape';
import Card from '../components/Card';
import Photo from '../components/Photo';
import Scrim from '../components/Scrim';
import Text from '../components/Text';

const YearSummaryCard = ({review: {dayCount, people, monthKeys, fullestMonth, favoritePhotos}}) => {
  const photo = favoritePhotos.at(-1);

  return (
    <Card isPadded={false}>
      {photo ? (
        <Photo media={photo.media} style={StyleSheet.absoluteFill} />
      ) : (
        <Landscape monthKey={fullestMonth.monthKey} />
      )}
      <Scrim topOpacity={0.1} bottomOpacity={0.9} />
      <View style={styles.text}>
        <Text variant="title" color="white">
          {formatCount(dayCount, 'day')} together
        </Text>
        <Text color="white" maxScale={1.4}>
          With {formatCount(people.length, 'person', 'people')}.
          {monthKeys.length > 1 &&
            ` ${formatMonth(fullestMonth.monthKey, 'name')} was the fullest month, with ${formatTotalDuration(fullestMonth.durationMs)}.`}
        </Text>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  text: {padding: SPACING.lg, paddingTop: 140},
});

export default YearSummaryCard;
