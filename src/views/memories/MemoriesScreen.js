import {FlashList} from '@shopify/flash-list';
import {StyleSheet} from 'react-native';
import {shallowEqual, useSelector} from 'react-redux';

import {SPACING} from '../../assets/dimensions';
import {formatMonth} from '../../domain/format';
import {selectMemoryItems} from '../../redux/memories/selectors';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import IconButton from '../components/IconButton';
import Screen from '../components/Screen';
import Text from '../components/Text';
import HighlightCard from './HighlightCard';
import MemoryCard from './MemoryCard';

const getItemType = item => (typeof item === 'string' ? 'month' : 'memory');

const getItemKey = item => item.id ?? item;

const renderItem = ({item}) =>
  getItemType(item) === 'month' ? (
    <Text role="heading" aria-level={2} variant="heading" style={styles.month}>
      {formatMonth(item)}
    </Text>
  ) : (
    <MemoryCard moment={item} />
  );

const MemoriesScreen = ({navigation}) => {
  const items = useSelector(selectMemoryItems, shallowEqual);
  const isEmpty = items.length === 0;

  return (
    <Screen
      isTab
      title="Memories"
      subtitle="The moments you added to"
      actions={
        !isEmpty && (
          <IconButton icon="magnify" label="Search" onPress={() => navigation.navigate('Search')} />
        )
      }
      isScrollable={isEmpty}
    >
      {isEmpty ? (
        <EmptyState
          icon="heart-outline"
          title="No memories yet"
          message="Add a photo or a note to a moment, and it shows up here."
        >
          <Button title="Go to Timeline" onPress={() => navigation.navigate('Timeline')} />
        </EmptyState>
      ) : (
        <FlashList
          data={items}
          renderItem={renderItem}
          keyExtractor={getItemKey}
          getItemType={getItemType}
          ListHeaderComponent={HighlightCard}
          maintainVisibleContentPosition={{disabled: true}}
          contentContainerStyle={styles.list}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  list: {paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg},
  month: {marginTop: 20, marginHorizontal: SPACING.xs},
});

export default MemoriesScreen;
