import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {getConnectionName} from '../../../domain/connections';
import {getDefaultRange} from '../../../domain/corrections';
import {addMissedMoment} from '../../../redux/moments/correctionThunks';
import {selectConnectedPeople} from '../../../redux/timeline/selectors';
import Chip from '../../components/Chip';
import ChipRow from '../../components/ChipRow';
import SectionLabel from '../../components/SectionLabel';
import {useServices} from '../../hooks/useServices';
import {useToast} from '../../hooks/useToast';
import CorrectionForm from './CorrectionForm';

/** The optional route parameter `connectionId` is the initial person. */
const AddMomentScreen = ({navigation, route}) => {
  const dispatch = useDispatch();
  const showToast = useToast();
  const {clock} = useServices();
  const people = useSelector(selectConnectedPeople);
  const [connectionId, setConnectionId] = useState(
    people.length === 1 ? people[0].id : route.params?.connectionId,
  );

  const save = range => {
    const momentId = dispatch(addMissedMoment(connectionId, range));
    showToast('Moment added');
    navigation.replace('Moment', {momentId});
  };

  return (
    <CorrectionForm
      title="Add a missed moment"
      initialRange={getDefaultRange(clock.now(), clock.getUtcOffsetMinutes)}
      connectionId={connectionId}
      onSave={save}
    >
      <SectionLabel>Who were you with?</SectionLabel>
      <ChipRow role="radiogroup" label="Person">
        {people.map(person => (
          <Chip
            key={person.id}
            role="radio"
            title={getConnectionName(person)}
            isSelected={person.id === connectionId}
            onPress={() => setConnectionId(person.id)}
          />
        ))}
      </ChipRow>
    </CorrectionForm>
  );
};

export default AddMomentScreen;
