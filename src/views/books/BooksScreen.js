import {FlashList} from '@shopify/flash-list';
import {useMemo} from 'react';
import {StyleSheet} from 'react-native';
import {shallowEqual, useSelector} from 'react-redux';

import {SPACING} from '../../assets/dimensions';
import {selectMonthKeys} from '../../redux/moments/selectors';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import Screen from '../components/Screen';
import BookTile from './BookTile';
import GridRow from './GridRow';
import {splitIntoRows} from './splitIntoRows';
import YearHeading from './YearHeading';

const COLUMN_COUNT = 2;

const listRows = monthKeys =>
  [...new Set(monthKeys.map(monthKey => monthKey.slice(0, 4)))].flatMap(year => [
    {type: 'year', key: year},
    ...splitIntoRows(
      monthKeys.filter(monthKey => monthKey.startsWith(year)),
      COLUMN_COUNT,
    ).map(items => ({type: 'books', key: items[0], items})),
  ]);

const renderTile = monthKey => <BookTile monthKey={monthKey} />;

const renderRow = ({item: row}) =>
  row.type === 'year' ? (
    <YearHeading year={row.key} />
  ) : (
    <GridRow
      items={row.items}
      columnCount={COLUMN_COUNT}
      renderItem={renderTile}
      style={styles.row}
    />
  );

const BooksScreen = ({navigation}) => {
  const monthKeys = useSelector(selectMonthKeys, shallowEqual);
  const rows = useMemo(() => listRows(monthKeys), [monthKeys]);
  const isEmpty = rows.length === 0;

  return (
    <Screen isTab title="Books" subtitle="One for every month together" isScrollable={isEmpty}>
      {isEmpty ? (
        <EmptyState
          icon="book-open-page-variant-outline"
          title="No books yet"
          message="Your first moment with someone starts that month’s book."
        >
          <Button title="Go to People" onPress={() => navigation.navigate('People')} />
        </EmptyState>
      ) : (
        <FlashList
          data={rows}
          renderItem={renderRow}
          keyExtractor={row => row.key}
          getItemType={row => row.type}
          maintainVisibleContentPosition={{disabled: true}}
          contentContainerStyle={styles.list}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  list: {padding: SPACING.lg, paddingBottom: 0},
  row: {gap: SPACING.lg, marginBottom: 20},
});

export default BooksScreen;
