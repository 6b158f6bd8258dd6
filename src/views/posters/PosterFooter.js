import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import {StyleSheet, View} from 'react-native';

import {hasFooterText} from '../../domain/posters';
import {countGraphemes} from '../../domain/text';
import {listTotalStats} from '../books/listTotalStats';
import {formatFittedList} from '../books/formatFittedList';
import PosterText from './PosterText';

// A longer note takes smaller type, so that 500 Latin characters fit whole.
const NOTE_SIZES = [
  {maxLength: 100, variant: 'quote', numberOfLines: 5},
  {maxLength: 220, variant: 'body', numberOfLines: 7},
  {maxLength: Infinity, variant: 'small', numberOfLines: 9},
];

/** The note, places and stats that `content` has. With `ruleColor`, a line is above the stats. */
const PosterFooter = ({content, color, ruleColor, align = 'left'}) => {
  const {note, placeNames, stats} = content;
  if (!hasFooterText(content)) {
    return null;
  }
  const noteLength = countGraphemes(note ?? '');
  const {variant, numberOfLines} = NOTE_SIZES.find(size => noteLength <= size.maxLength);
  const textProps = {color, align};

  return (
    <View style={styles.footer}>
      {note !== null && (
        <PosterText variant={variant} numberOfLines={numberOfLines} {...textProps}>
          “{note}”
        </PosterText>
      )}
      {stats && ruleColor && <View style={[styles.rule, {backgroundColor: ruleColor}]} />}
      {stats && (
        <View style={[styles.stats, align === 'center' && styles.centered]}>
          {listTotalStats(stats, {
            placeCount: placeNames.length,
            dayCount: stats.dayKeys.length,
          }).map(({value, label}) => (
            <View key={label}>
              <PosterText variant="figure" {...textProps}>
                {value}
              </PosterText>
              <PosterText {...textProps}>{label}</PosterText>
            </View>
          ))}
        </View>
      )}
      {placeNames.length > 0 && (
        <View style={[styles.places, align === 'center' && styles.centered]}>
          <MaterialDesignIcons
            aria-hidden
            allowFontScaling={false}
            name="map-marker"
            size={18}
            color={color}
            style={styles.pin}
          />
          <PosterText variant="label" numberOfLines={2} style={styles.placeNames} {...textProps}>
            {formatFittedList(placeNames)}
          </PosterText>
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  footer: {gap: 8, marginTop: 18},
  rule: {height: 1, marginTop: 4},
  stats: {flexDirection: 'row', gap: 40},
  places: {flexDirection: 'row', gap: 4, marginTop: 2},
  pin: {marginTop: 1, marginLeft: -3},
  placeNames: {flexShrink: 1},
  centered: {justifyContent: 'center'},
});

export default PosterFooter;
