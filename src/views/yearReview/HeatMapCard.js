import {StyleSheet, View} from 'react-native';

import {SPACING} from '../../assets/dimensions';
import {addMonths} from '../../domain/time';
import GridRow from '../books/GridRow';
import {splitIntoRows} from '../books/splitIntoRows';
import Card from '../components/Card';
import Text from '../components/Text';
import HeatMapMonth from './HeatMapMonth';
import {useHeatColors} from './useHeatColors';

const COLUMN_COUNT = 3;

const HeatMapCard = ({year, days}) => {
  const heatColors = useHeatColors();
  const monthKeys = Array.from({length: 12}, (_, index) => addMonths(`${year}-01`, index));

  return (
    <Card style={styles.card}>
      {splitIntoRows(monthKeys, COLUMN_COUNT).map(items => (
        <GridRow
          key={items[0]}
          items={items}
          columnCount={COLUMN_COUNT}
          renderItem={monthKey => <HeatMapMonth monthKey={monthKey} days={days} />}
          style={styles.row}
        />
      ))}
      <View aria-hidden style={styles.legend}>
        <Text variant="small" color="secondaryText" maxScale={1.2}>
          A little
        </Text>
        {heatColors.slice(1).map(backgroundColor => (
          <View key={backgroundColor} style={[styles.swatch, {backgroundColor}]} />
        ))}
        <Text variant="small" color="secondaryText" maxScale={1.2}>
          Most of the day
        </Text>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: SPACING.md},
  row: {gap: 14},
  legend: {flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.xs},
  swatch: {width: 12, height: 12, borderRadius: 3},
});

export default HeatMapCard;
