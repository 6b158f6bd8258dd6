import {useState} from 'react';
import {useSelector} from 'react-redux';

import {FIRST_POSTER_BADGE_ID} from '../../domain/badges';
import {getConnectionName} from '../../domain/connections';
import {selectBadge} from '../../redux/badges/selectors';
import {selectTimelineConnections} from '../../redux/timeline/selectors';
import Button from '../components/Button';
import Chip from '../components/Chip';
import ChipRow from '../components/ChipRow';
import EmptyState from '../components/EmptyState';
import ListCard from '../components/ListCard';
import Screen from '../components/Screen';
import SectionLabel from '../components/SectionLabel';
import {openTab} from '../navigation/tabs';
import BadgeRow from './BadgeRow';
import ConnectionBadges from './ConnectionBadges';

/** Shows the badges of `params.connectionId` or, without it, offers a choice of person. */
const BadgesScreen = ({navigation, route: {params}}) => {
  const connections = useSelector(selectTimelineConnections);
  const posterBadge = useSelector(state => selectBadge(state, FIRST_POSTER_BADGE_ID, null));
  const [connectionId, setConnectionId] = useState(params?.connectionId);
  const connection = connections.find(({id}) => id === connectionId) ?? connections[0];

  return (
    <Screen title="Badges" subtitle="Only you can see them">
      {!params?.connectionId && connections.length > 1 && (
        <ChipRow isScrollable role="radiogroup" label="Person">
          {connections.map(item => (
            <Chip
              key={item.id}
              role="radio"
              title={getConnectionName(item)}
              isSelected={item === connection}
              onPress={() => setConnectionId(item.id)}
            />
          ))}
        </ChipRow>
      )}
      {connection ? (
        <ConnectionBadges connection={connection} />
      ) : (
        <EmptyState
          icon="medal-outline"
          title="Badges come with time"
          message="Connect with someone, and your first moment together earns the first one."
        >
          <Button title="Go to People" onPress={() => openTab(navigation, 'People')} />
        </EmptyState>
      )}
      <SectionLabel>Your own</SectionLabel>
      <ListCard>
        <BadgeRow badgeId={FIRST_POSTER_BADGE_ID} earnedAt={posterBadge?.earnedAt} />
      </ListCard>
    </Screen>
  );
};

export default BadgesScreen;
