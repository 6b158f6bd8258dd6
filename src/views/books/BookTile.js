import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {SPACING} from '../../assets/dimensions';
import {BRAND_COLORS} from '../../assets/palette';
import {formatCount, formatMonth, formatTotalDuration} from '../../domain/format';
import {selectBookCover, selectBookSummary} from '../../redux/books/selectors';
import Logo from '../components/Logo';
import Photo from '../components/Photo';
import Text from '../components/Text';
import Touchable from '../components/Touchable';
import {getPlaceholderColors} from './placeholderColors';
import TextScrim from './TextScrim';

const BookTile = ({monthKey}) => {
  const navigation = useNavigation();
  const summary = useSelector(state => selectBookSummary(state, monthKey));
  const cover = useSelector(state => selectBookCover(state, monthKey));
  if (!summary) {
    return null;
  }
  const placeholder = getPlaceholderColors(monthKey);
  const titleStyle = {color: cover ? BRAND_COLORS.white : placeholder.text};
  // With large text the caption wraps, and the unit stays with its number.
  const duration = formatTotalDuration(summary.durationMs).replaceAll(' ', '\u00a0');
  const caption = `${formatCount(summary.momentCount, 'moment')} · ${duration}`;

  return (
    <Touchable onPress={() => navigation.navigate('Book', {monthKey})} style={styles.tile}>
      <View style={[styles.cover, {backgroundColor: placeholder.light}]}>
        {cover ? (
          <Photo media={cover} style={StyleSheet.absoluteFill} />
        ) : (
          <View style={styles.logo}>
            <Logo size={64} rightColor={placeholder.dark} centerColor={placeholder.medium} />
          </View>
        )}
        <View style={styles.spine} />
        <TextScrim isEnabled={cover !== null} style={styles.title}>
          <Text variant="heading" maxScale={1} numberOfLines={1} style={titleStyle}>
            {formatMonth(monthKey, 'name')}
          </Text>
          <Text variant="caption" maxScale={1.3} style={titleStyle}>
            {formatMonth(monthKey, 'year')}
          </Text>
        </TextScrim>
      </View>
      <Text variant="caption" color="secondaryText" maxScale={1.6}>
        {caption}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  tile: {gap: 6},
  cover: {
    justifyContent: 'flex-end',
    aspectRatio: 0.8,
    overflow: 'hidden',
    borderRadius: 14,
    borderTopLeftRadius: 5,
    borderBottomLeftRadius: 5,
    boxShadow: '0 2px 6px rgba(43, 33, 30, 0.2)',
  },
  logo: {flex: 1, alignItems: 'center', justifyContent: 'center', paddingTop: SPACING.lg},
  spine: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: 7,
    backgroundColor: 'rgba(0, 0, 0, 0.16)',
  },
  title: {paddingLeft: 17, paddingBottom: SPACING.md},
});

export default memo(BookTile);
