import {FlashList} from '@shopify/flash-list';
import {memo, useCallback, useEffect, useMemo, useRef} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {shallowEqual, useSelector} from 'react-redux';

import {SPACING} from '../../../assets/dimensions';
import {formatCount} from '../../../domain/format';
import {parseSearchTerms} from '../../../domain/search';
import {selectSearchResults} from '../../../redux/search/selectors';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Text from '../../components/Text';
import SearchResultRow from './SearchResultRow';

const KEYBOARD_PROPS = {keyboardDismissMode: 'on-drag', keyboardShouldPersistTaps: 'handled'};
const VISIBLE_CONTENT_POSITION = {disabled: true};

const PROMPT = {
  icon: 'magnify',
  title: 'Find a moment',
  message: 'Type a word from a note, someone’s name or a place.',
};
const NO_MATCH = {
  icon: 'text-search',
  title: 'No moments found',
  message: 'Check the spelling, or try fewer words.',
};
const NO_FILTER_MATCH = {...NO_MATCH, message: 'No moment has everything that you chose.'};

const getMomentKey = moment => moment.id;

const SearchResults = ({query, filterNames, onFiltersChange}) => {
  const listRef = useRef(null);
  const terms = useMemo(() => parseSearchTerms(query), [query]);
  const moments = useSelector(
    state => selectSearchResults(state, query, filterNames),
    shallowEqual,
  );
  const renderItem = useCallback(
    ({item}) => <SearchResultRow moment={item} terms={terms} />,
    [terms],
  );

  useEffect(() => {
    listRef.current?.scrollToTop({animated: false});
  }, [query, filterNames]);

  if (moments.length === 0) {
    const hasFilters = filterNames.length > 0;
    const stateWithoutTerms = hasFilters ? NO_FILTER_MATCH : PROMPT;
    return (
      <ScrollView {...KEYBOARD_PROPS} contentContainerStyle={styles.emptyContent}>
        <EmptyState {...(terms.length > 0 ? NO_MATCH : stateWithoutTerms)}>
          {hasFilters && (
            <Button title="Clear filters" variant="tonal" onPress={() => onFiltersChange([])} />
          )}
        </EmptyState>
      </ScrollView>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={moments}
      renderItem={renderItem}
      keyExtractor={getMomentKey}
      maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
      ListHeaderComponent={
        <Text aria-live="polite" variant="overline" color="secondaryText" style={styles.count}>
          {formatCount(moments.length, 'moment')}
        </Text>
      }
      contentContainerStyle={styles.content}
      {...KEYBOARD_PROPS}
    />
  );
};

const styles = StyleSheet.create({
  emptyContent: {flexGrow: 1, padding: SPACING.lg},
  content: {paddingBottom: SPACING.lg},
  count: {marginHorizontal: 20, marginTop: SPACING.sm, marginBottom: SPACING.xs},
});

export default memo(SearchResults);
