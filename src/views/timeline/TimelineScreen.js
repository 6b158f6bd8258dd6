import {useRef, useState} from 'react';
import {useSelector} from 'react-redux';

import {selectTimelineConnections, selectTimelineMonthKeys} from '../../redux/timeline/selectors';
import IconButton from '../components/IconButton';
import Screen from '../components/Screen';
import AddMomentButton from './AddMomentButton';
import CalendarSheet from './calendar/CalendarSheet';
import PersonFilter from './PersonFilter';
import TimelineEmptyState from './TimelineEmptyState';
import TimelineList from './TimelineList';
import TimelineTitle from './TimelineTitle';

/** The optional route parameter `connectionId` is the person filter. */
const TimelineScreen = ({navigation, route}) => {
  const listRef = useRef(null);
  const [isCalendarVisible, setIsCalendarVisible] = useState(false);
  const connections = useSelector(selectTimelineConnections);
  const connectionId = connections.find(({id}) => id === route.params?.connectionId)?.id ?? null;
  const hasMoments = useSelector(state => selectTimelineMonthKeys(state, connectionId).length > 0);

  const jumpToDate = dateKey => {
    setIsCalendarVisible(false);
    listRef.current.jumpToDate(dateKey);
  };

  const actions = hasMoments && (
    <>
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
      titleContent={<TimelineTitle connectionId={connectionId} />}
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
          <AddMomentButton connectionId={connectionId} />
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
