import {useScrollToTop} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import {useCallback, useImperativeHandle, useRef, useState} from 'react';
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

// The default is unlimited, and a fast scroll can then leave many unused rows mounted.
const MAX_RECYCLED_ROW_COUNT = 20;

const getItemKey = item => item.key;

// Rows are recycled within a type, and a card with media has a different structure and height.
const getItemType = item =>
  item.moments?.some(moment => moment.media.length > 0) ? 'mediaCard' : item.type;

/** Loads months as the user scrolls. `ref.jumpToDate` takes a yyyy-mm or yyyy-mm-dd key. */
const TimelineList = ({connectionId, ref}) => {
  const listRef = useRef(null);
  const [monthCount, setMonthCount] = useState(PAGE_MONTH_COUNT);
  const [jump, setJump] = useState({id: 0, dateKey: null});
  const monthKeys = useSelector(
    state => selectTimelineMonthKeys(state, connectionId),
    shallowEqual,
  );
  const items = useSelector(
    state => selectTimelineItems(state, connectionId, monthCount),
    shallowEqual,
  );
  useScrollToTop(listRef);

  useImperativeHandle(ref, () => ({
    jumpToDate: dateKey => {
      const newerMonthCount = monthKeys.filter(monthKey => monthKey > dateKey).length;
      setMonthCount(newerMonthCount + PAGE_MONTH_COUNT);
      setJump({id: jump.id + 1, dateKey});
    },
  }));

  const loadNextPage = () => {
    if (monthCount < monthKeys.length) {
      setMonthCount(monthCount + PAGE_MONTH_COUNT);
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

  // A jump to the first item also shows the ongoing moments above it.
  const jumpIndex = jump.dateKey === null ? 0 : findItemIndex(items, jump.dateKey);

  // A jump mounts a new list, because scrollToIndex misses a target beyond many unmeasured rows.
  return (
    <FlashList
      key={jump.id}
      ref={listRef}
      testID="timeline-list"
      data={items}
      initialScrollIndex={jumpIndex > 0 ? jumpIndex : null}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      ListHeaderComponent={<TimelineListHeader connectionId={connectionId} />}
      maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
      maxItemsInRecyclePool={MAX_RECYCLED_ROW_COUNT}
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
