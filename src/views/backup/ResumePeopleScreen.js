import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {getConnectionName, isConnected} from '../../domain/connections';
import {formatCount} from '../../domain/format';
import {resumeRestoredConnections} from '../../redux/backup/restoreThunks';
import {selectResumeChoice} from '../../redux/backup/selectors';
import {selectConnections} from '../../redux/connections/selectors';
import {selectTotals} from '../../redux/moments/selectors';
import Banner from '../components/Banner';
import Button from '../components/Button';
import ChoiceRow from '../components/ChoiceRow';
import ConnectionAvatar from '../components/ConnectionAvatar';
import ListCard from '../components/ListCard';
import Screen from '../components/Screen';
import SectionLabel from '../components/SectionLabel';
import Text from '../components/Text';

/** The last step of a restore. Everyone stays paused until the user leaves it. */
const ResumePeopleScreen = () => {
  const dispatch = useDispatch();
  const connections = useSelector(selectConnections).filter(isConnected);
  const {momentCount} = useSelector(state => selectTotals(state));
  const [selectedIds, setSelectedIds] = useState(useSelector(selectResumeChoice)?.suggestedIds);

  const toggleSelection = id =>
    setSelectedIds(
      selectedIds.includes(id) ? selectedIds.filter(other => other !== id) : [...selectedIds, id],
    );

  const buttonTitle =
    selectedIds.length > 0
      ? `Resume with ${formatCount(selectedIds.length, 'person', 'people')}`
      : 'Done';

  return (
    <Screen
      title="Welcome back"
      hasBackButton={false}
      footer={
        <Button
          title={buttonTitle}
          onPress={() => dispatch(resumeRestoredConnections(selectedIds))}
        />
      }
    >
      <Banner
        tone="success"
        icon="check-circle-outline"
        title="Your backup is restored"
        message={`${formatCount(momentCount, 'moment')} on this phone.`}
      />
      {connections.length > 0 && (
        <>
          <SectionLabel>Resume automatic moments with</SectionLabel>
          <ListCard>
            {connections.map(connection => (
              <ChoiceRow
                key={connection.id}
                role="checkbox"
                leading={<ConnectionAvatar connectionId={connection.id} size={36} />}
                title={getConnectionName(connection)}
                isSelected={selectedIds.includes(connection.id)}
                onPress={() => toggleSelection(connection.id)}
              />
            ))}
          </ListCard>
          <Text variant="caption" color="secondaryText">
            There’s no need to scan again. Anyone you leave out stays paused, and you can resume
            later in People.
          </Text>
        </>
      )}
    </Screen>
  );
};

export default ResumePeopleScreen;
