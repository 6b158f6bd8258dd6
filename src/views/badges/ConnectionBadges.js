import {useSelector} from 'react-redux';

import {CONNECTION_BADGES, getBadgeProgress} from '../../domain/badges';
import {getConnectionName} from '../../domain/connections';
import {selectBadgeMonths, selectConnectionBadges} from '../../redux/badges/selectors';
import ListCard from '../components/ListCard';
import SectionLabel from '../components/SectionLabel';
import {useServices} from '../hooks/useServices';
import BadgeRow from './BadgeRow';

const ConnectionBadges = ({connection}) => {
  const {clock} = useServices();
  const badges = useSelector(state => selectConnectionBadges(state, connection.id));
  const months = useSelector(state => selectBadgeMonths(state, connection.id));
  const nowMs = clock.now();
  const history = {connection, months, nowMs, offsetMinutes: clock.getUtcOffsetMinutes(nowMs)};
  const earnedBadges = [...badges].sort((first, second) => first.earnedAt - second.earnedAt);
  const lockedBadges = CONNECTION_BADGES.filter(({id}) => !badges.some(badge => badge.id === id));
  const name = getConnectionName(connection);

  return (
    <>
      {earnedBadges.length > 0 && (
        <>
          <SectionLabel>Earned with {name}</SectionLabel>
          <ListCard>
            {earnedBadges.map(({id, earnedAt}) => (
              <BadgeRow key={id} badgeId={id} earnedAt={earnedAt} />
            ))}
          </ListCard>
        </>
      )}
      {lockedBadges.length > 0 && (
        <>
          <SectionLabel>Still to come with {name}</SectionLabel>
          <ListCard>
            {lockedBadges.map(badge => (
              <BadgeRow
                key={badge.id}
                badgeId={badge.id}
                progress={getBadgeProgress(badge, history)}
                target={badge.target}
              />
            ))}
          </ListCard>
        </>
      )}
    </>
  );
};

export default ConnectionBadges;
