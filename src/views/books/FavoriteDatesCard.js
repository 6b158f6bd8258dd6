import {View} from 'react-native';

import {RADII, SPACING} from '../../assets/dimensions';
import {formatCount, formatDayKey} from '../../domain/format';
import Card from '../components/Card';
import MonthCalendar from '../components/MonthCalendar';
import Text from '../components/Text';
import {createStylesHook} from '../theme/createStylesHook';

const LEGEND = {favorite: 'Favorite', together: 'Together'};

/** `days` is the result of groupByDay. */
const FavoriteDatesCard = ({monthKey, days, onOpenMoments}) => {
  const styles = useStyles();

  const getDayProps = dayKey => {
    const day = days[dayKey];
    return (
      day && {
        mark: day.hasFavorite ? 'strong' : 'soft',
        description: `${formatCount(day.moments.length, 'moment')}${day.hasFavorite ? ', favorite' : ''}`,
        onPress: () => onOpenMoments(day.moments, formatDayKey(dayKey)),
      }
    );
  };

  return (
    <Card style={styles.card}>
      <MonthCalendar monthKey={monthKey} getDayProps={getDayProps} />
      <View aria-hidden style={styles.legend}>
        {Object.entries(LEGEND).map(([key, title]) => (
          <View key={key} style={styles.legendItem}>
            <View style={[styles.dot, styles[key]]} />
            <Text variant="small" color="secondaryText" maxScale={1.4}>
              {title}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
};

const useStyles = createStylesHook(({colors}) => ({
  card: {paddingHorizontal: SPACING.xs, paddingTop: SPACING.sm},
  legend: {flexDirection: 'row', justifyContent: 'center', gap: SPACING.lg, marginTop: SPACING.xs},
  legendItem: {flexDirection: 'row', alignItems: 'center', gap: 6},
  dot: {width: 12, height: 12, borderRadius: RADII.round},
  favorite: {backgroundColor: colors.primary},
  together: {backgroundColor: colors.primaryContainer},
}));

export default FavoriteDatesCard;
