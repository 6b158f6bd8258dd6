import {useSelector} from 'react-redux';

import {selectIsConnectionLimitReached} from '../../redux/connections/selectors';
import {selectPeopleSections} from '../../redux/people/selectors';
import Banner from '../components/Banner';
import Button from '../components/Button';
import ButtonRow from '../components/ButtonRow';
import EmptyState from '../components/EmptyState';
import Screen from '../components/Screen';
import SectionLabel from '../components/SectionLabel';
import InviteButton from './list/InviteButton';
import PersonList from './list/PersonList';
import {SCAN_ERRORS} from './pairing/scanErrors';

const PeopleScreen = ({navigation}) => {
  const {currentIds, removedIds} = useSelector(selectPeopleSections);
  const isLimitReached = useSelector(selectIsConnectionLimitReached);

  const addButton = (
    <Button
      title="Add connection"
      icon="qrcode-scan"
      isDisabled={isLimitReached}
      onPress={() => navigation.navigate('AddConnection')}
    />
  );

  return (
    <Screen isTab title="People" subtitle="The people you chose">
      {currentIds.length + removedIds.length === 0 ? (
        <EmptyState
          icon="account-heart-outline"
          title="Nobody here yet"
          message="Next time you’re with someone you love, scan each other’s codes. You both need the app."
        >
          {addButton}
          <InviteButton />
        </EmptyState>
      ) : (
        <ButtonRow>
          {addButton}
          <InviteButton />
        </ButtonRow>
      )}
      {isLimitReached && <Banner icon="account-group-outline" {...SCAN_ERRORS.CONNECTION_LIMIT} />}
      {currentIds.length > 0 && <PersonList connectionIds={currentIds} />}
      {removedIds.length > 0 && (
        <>
          <SectionLabel>Past connections</SectionLabel>
          <PersonList connectionIds={removedIds} />
        </>
      )}
    </Screen>
  );
};

export default PeopleScreen;
