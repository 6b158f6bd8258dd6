import {useRef, useState} from 'react';
import {useSelector} from 'react-redux';

import {
  selectConnectedPeople,
  selectTimelineConnections,
  selectTimelineMonthKeys,
} from '../../redux/timeline/selectors';
import IconButton from '../components/IconButton';
import Screen from '../components/Screen';
import Text from '../components/Text';
import CalendarSheet from './calendar/CalendarSheet';
import PersonFilter from './PersonFilter';
import TimelineEmptyState from './TimelineEmptyState';
import TimelineList from './TimelineList';
import TimelineTotals from './TimelineTotals';

/** The optional route parameter `connectionId` is the person filter. */
const TimelineScreen = ({navigation, route}) => {
  const listRef = useRef(null);
  const [isCalendarVisible, setIsCalendarVisible] = useState(false);
  const connections = useSelector(selectTimelineConnections);
  const connectionId = connections.find(({id}) => id === route.params?.connectionId)?.id ?? null;
  const canAddMoment = useSelector(selectConnectedPeople).length > 0;
  const hasMoments = useSelector(state => selectTimelineMonthKeys(state, connectionId).length > 0);

  const jumpToDate = dateKey => {
    setIsCalendarVisible(false);
    listRef.current.jumpToDate(dateKey);
  };

  // A larger title would not fit beside three buttons on a 320 point screen.
  const title = (
    <Text role="heading" aria-level={1} variant="title" color="onHeader" maxScale={1.1}>
      Timeline
    </Text>
  );

  const actions = hasMoments && (
    <>
      {canAddMoment && (
        <IconButton
          icon="plus"
          label="Add a missed moment"
          onPress={() => navigation.navigate('AddMoment', {connectionId})}
        />
      )}
      <IconButton icon="magnify" label="Search" onPress={() => navigation.navigate('Search')} />
      <IconButton
        icon="calendar-month-outline"
        label="Calendar"
        onPress={() => setIsCalendarVisible(true)}
      />
    </>
  );

  return (
    <Screen
      isTab
      isScrollable={false}
      titleContent={title}
      header={hasMoments && <TimelineTotals connectionId={connectionId} />}
      actions={actions}
    >
      {(connections.length > 1 || connectionId !== null) && (
        <PersonFilter
          connections={connections}
          connectionId={connectionId}
          onChange={id => navigation.setParams({connectionId: id})}
        />
      )}
      {hasMoments ? (
        <>
          <TimelineList key={connectionId} ref={listRef} connectionId={connectionId} />
          {isCalendarVisible && (
            <CalendarSheet
              connectionId={connectionId}
              onSelect={jumpToDate}
              onClose={() => setIsCalendarVisible(false)}
            />
          )}
        </>
      ) : (
        <TimelineEmptyState connectionId={connectionId} />
      )}
    </Screen>
  );
};

export default TimelineScreen;
