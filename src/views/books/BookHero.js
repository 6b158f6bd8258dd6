import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';

import {MIN_TOUCH_SIZE, RADII, SPACING} from '../../assets/dimensions';
import {BRAND_COLORS} from '../../assets/palette';
import {getConnectionName} from '../../domain/connections';
import {formatMonth} from '../../domain/format';
import {selectBookCover} from '../../redux/books/selectors';
import {selectConnectionsById} from '../../redux/connections/selectors';
import Logo from '../components/Logo';
import Photo from '../components/Photo';
import Text from '../components/Text';
import VerticalGradient from '../components/VerticalGradient';
import {createStylesHook} from '../theme/createStylesHook';
import {formatFittedList} from './formatFittedList';
import {getPlaceholderColors} from './placeholderColors';
import TextScrim from './TextScrim';

// Darkens the photo behind the status bar and the back button.
const TOP_GRADIENT_STOPS = [
  [0, 0.56],
  [0.24, 0.42],
  [0.36, 0.12],
  [0.46, 0],
];

/** The cover and title of a book, above the rounded top of its content. */
const BookHero = ({monthKey, people, height}) => {
  const styles = useStyles();
  // Leaves room for the back button, which floats above the hero.
  const paddingTop = useSafeAreaInsets().top + MIN_TOUCH_SIZE + SPACING.sm;
  const cover = useSelector(state => selectBookCover(state, monthKey));
  const connectionsById = useSelector(selectConnectionsById);
  const names = people.map(({connectionId}) => getConnectionName(connectionsById[connectionId]));
  const placeholder = getPlaceholderColors(monthKey);

  return (
    <View style={[styles.hero, {minHeight: height, paddingTop, backgroundColor: placeholder.dark}]}>
      {cover ? (
        <Photo media={cover} label="Cover photo" style={StyleSheet.absoluteFill}>
          <View aria-hidden style={StyleSheet.absoluteFill}>
            <VerticalGradient color={BRAND_COLORS.black} stops={TOP_GRADIENT_STOPS} />
          </View>
        </Photo>
      ) : (
        <View style={styles.logo}>
          <Logo
            size={height * 0.3}
            rightColor={placeholder.light}
            centerColor={placeholder.medium}
          />
        </View>
      )}
      <TextScrim isEnabled={cover !== null}>
        <View style={styles.titles}>
          <Text role="heading" aria-level={1} variant="title" color="white">
            {formatMonth(monthKey)}
          </Text>
          <Text color="white" maxScale={1.4}>
            With {formatFittedList(names)}
          </Text>
        </View>
        <View style={styles.sheetTop} />
      </TextScrim>
    </View>
  );
};

const useStyles = createStylesHook(({colors}) => ({
  hero: {justifyContent: 'flex-end', marginHorizontal: -SPACING.lg, marginBottom: -SPACING.sm},
  logo: {alignSelf: 'center', marginTop: -SPACING.xl, marginBottom: SPACING.lg},
  titles: {paddingHorizontal: 20, paddingBottom: 14},
  // The overlap keeps the cover from showing as a hairline on fractional pixels.
  sheetTop: {
    height: RADII.sheet + 1,
    marginBottom: -1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.background,
  },
}));

export default BookHero;
