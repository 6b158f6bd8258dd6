import {FlashList} from '@shopify/flash-list';
import {useMemo, useState} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';

import {SPACING} from '../../assets/dimensions';
import {formatMonth} from '../../domain/format';
import {selectBook} from '../../redux/books/selectors';
import Header from '../components/Header';
import {createStylesHook} from '../theme/createStylesHook';
import BookHero from './BookHero';
import BookOverview from './BookOverview';
import BookRow from './BookRow';
import {listBookRows} from './listBookRows';
import MissingBookScreen from './MissingBookScreen';
import MomentChoiceSheet from './MomentChoiceSheet';
import {useOpenMoments} from './useOpenMoments';

const HERO_HEIGHT_FRACTION = 0.36;
const MIN_HERO_HEIGHT = 230;

// The hero's title reaches the back button when this much of the hero is left below the inset.
const COLLAPSED_HERO_HEIGHT = 150;

const BookScreen = ({route}) => {
  const {monthKey} = route.params;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const heroHeight = Math.max(MIN_HERO_HEIGHT, useWindowDimensions().height * HERO_HEIGHT_FRACTION);
  const book = useSelector(state => selectBook(state, monthKey));
  const {openMoments, sheetProps} = useOpenMoments();
  const [arePhotosExpanded, setArePhotosExpanded] = useState(false);
  const [isHeroCollapsed, setIsHeroCollapsed] = useState(false);
  const rows = useMemo(
    () => book && listBookRows(book, arePhotosExpanded),
    [book, arePhotosExpanded],
  );
  if (!book) {
    return <MissingBookScreen title={formatMonth(monthKey)} />;
  }
  const collapseOffset = Math.max(SPACING.lg, heroHeight - insets.top - COLLAPSED_HERO_HEIGHT);

  return (
    <View style={styles.screen}>
      <View style={[styles.bar, isHeroCollapsed && styles.solidBar]}>
        <Header title={isHeroCollapsed && formatMonth(monthKey)} />
      </View>
      <FlashList
        data={rows}
        keyExtractor={row => row.key}
        getItemType={row => row.type}
        renderItem={({item}) => (
          <BookRow
            row={item}
            onOpenMoments={openMoments}
            onExpandPhotos={() => setArePhotosExpanded(true)}
          />
        )}
        ListHeaderComponent={
          <>
            <BookHero monthKey={monthKey} people={book.people} height={heroHeight} />
            <BookOverview monthKey={monthKey} book={book} onOpenMoments={openMoments} />
          </>
        }
        onScroll={event => setIsHeroCollapsed(event.nativeEvent.contentOffset.y > collapseOffset)}
        // Pulling the hero down would put the white back button on the light background.
        bounces={false}
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={[styles.list, {paddingBottom: SPACING.lg + insets.bottom}]}
      />
      <MomentChoiceSheet {...sheetProps} />
    </View>
  );
};

const useStyles = createStylesHook(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.background},
  bar: {position: 'absolute', top: 0, right: 0, left: 0, zIndex: 1},
  list: {paddingHorizontal: SPACING.lg},
  solidBar: {backgroundColor: colors.header},
}));

export default BookScreen;
