import {StyleSheet, View} from 'react-native';
import {shallowEqual, useSelector} from 'react-redux';

import {SPACING} from '../../assets/dimensions';
import {selectOngoingItems} from '../../redux/timeline/selectors';
import OngoingCard from './cards/OngoingCard';
import TimelineNotices from './TimelineNotices';

const TimelineListHeader = ({connectionId}) => {
  const items = useSelector(state => selectOngoingItems(state, connectionId), shallowEqual);

  return (
    <View style={styles.header}>
      <TimelineNotices />
      {items.map(item => (
        <OngoingCard key={item.key} moments={item.moments} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {gap: SPACING.md, paddingHorizontal: SPACING.lg},
});

export default TimelineListHeader;
