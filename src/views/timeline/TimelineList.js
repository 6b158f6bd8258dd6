import {useScrollToTop} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import {useCallback, useEffect, useImperativeHandle, useRef, useState} from 'react';
import {StyleSheet} from 'react-native';
import {shallowEqual, useSelector} from 'react-redux';

import {SPACING} from '../../assets/dimensions';
import {findItemIndex} from '../../redux/timeline/findItemIndex';
import {
  PAGE_MONTH_COUNT,
  selectTimelineItems,
  selectTimelineMonthKeys,
} from '../../redux/timeline/selectors';
import MonthHeading from './MonthHeading';
import TimelineListHeader from './TimelineListHeader';
import TimelineRow from './TimelineRow';

// Without this, a list at its top stays on the previous first row when a new month begins.
const VISIBLE_CONTENT_POSITION = {autoscrollToTopThreshold: 40};

const getItemKey = item => item.key;

// Rows are recycled within a type, and a card with media has a different structure and height.
const getItemType = item =>
  item.moments?.some(moment => moment.media.length > 0) ? 'mediaCard' : item.type;

/** Loads months as the user scrolls. `ref.jumpToDate` takes a yyyy-mm or yyyy-mm-dd key. */
const TimelineList = ({connectionId, ref}) => {
  const listRef = useRef(null);
  const pendingDateKeyRef = useRef(null);
  // Each page change is a new object, so that a jump within the loaded months also renders.
  const [page, setPage] = useState({monthCount: PAGE_MONTH_COUNT});
  const monthKeys = useSelector(
    state => selectTimelineMonthKeys(state, connectionId),
    shallowEqual,
  );
  const items = useSelector(
    state => selectTimelineItems(state, connectionId, page.monthCount),
    shallowEqual,
  );
  useScrollToTop(listRef);

  useImperativeHandle(ref, () => ({
    jumpToDate: dateKey => {
      const newerMonthCount = monthKeys.filter(monthKey => monthKey > dateKey).length;
      pendingDateKeyRef.current = dateKey;
      setPage({monthCount: Math.max(page.monthCount, newerMonthCount + PAGE_MONTH_COUNT)});
    },
  }));

  useEffect(() => {
    if (pendingDateKeyRef.current !== null) {
      listRef.current.scrollToIndex({index: findItemIndex(items, pendingDateKeyRef.current)});
      pendingDateKeyRef.current = null;
    }
  }, [page, items]);

  const loadNextPage = () => {
    if (page.monthCount < monthKeys.length) {
      setPage({monthCount: page.monthCount + PAGE_MONTH_COUNT});
    }
  };

  const renderItem = useCallback(
    ({item}) =>
      item.type === 'heading' ? (
        <MonthHeading monthKey={item.monthKey} connectionId={connectionId} />
      ) : (
        <TimelineRow item={item} />
      ),
    [connectionId],
  );

  return (
    <FlashList
      ref={listRef}
      testID="timeline-list"
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      ListHeaderComponent={<TimelineListHeader connectionId={connectionId} />}
      maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
      onEndReached={loadNextPage}
      onEndReachedThreshold={2}
      contentContainerStyle={styles.content}
    />
  );
};

const styles = StyleSheet.create({
  content: {paddingTop: SPACING.sm, paddingBottom: SPACING.lg},
});

export default TimelineList;
