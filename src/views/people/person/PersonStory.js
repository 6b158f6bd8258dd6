import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';

import {getConnectionName} from '../../../domain/connections';
import {selectFirstMoment, selectLongestMoment} from '../../../redux/people/selectors';
import Banner from '../../components/Banner';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import {openTab} from '../../navigation/tabs';
import MilestoneRow from './MilestoneRow';
import MonthlyChart from './MonthlyChart';
import PersonTotals from './PersonTotals';

const PersonStory = ({connection}) => {
  const navigation = useNavigation();
  const connectionId = connection.id;
  const hasMoments = useSelector(state => selectFirstMoment(state, connectionId) !== null);

  if (!hasMoments) {
    return (
      connection.state === 'active' && (
        <Banner
          tone="primary"
          icon="heart-outline"
          title="No moments yet"
          message={`Spend a few minutes near ${getConnectionName(connection)}, and the first one saves itself.`}
        />
      )
    );
  }

  return (
    <>
      <PersonTotals connectionId={connectionId} />
      <MonthlyChart connectionId={connectionId} />
      <ListCard>
        <MilestoneRow
          title="First moment"
          icon="star-four-points-outline"
          connectionId={connectionId}
          selectMoment={selectFirstMoment}
        />
        <MilestoneRow
          title="Longest moment"
          icon="timer-outline"
          connectionId={connectionId}
          selectMoment={selectLongestMoment}
        />
        <ListRow
          title="See your timeline together"
          icon="timeline-text-outline"
          onPress={() => openTab(navigation, 'Timeline', {connectionId})}
        />
      </ListCard>
    </>
  );
};

export default PersonStory;
