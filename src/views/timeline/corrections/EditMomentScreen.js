import {useDispatch, useSelector} from 'react-redux';

import {getMomentRange} from '../../../domain/corrections';
import {editMomentTimes} from '../../../redux/moments/correctionThunks';
import {selectMoment} from '../../../redux/moments/selectors';
import {selectMomentNames} from '../../../redux/timeline/selectors';
import {useToast} from '../../hooks/useToast';
import MissingMomentScreen from '../moment/MissingMomentScreen';
import CorrectionForm from './CorrectionForm';

const EditMomentScreen = ({navigation, route}) => {
  const dispatch = useDispatch();
  const showToast = useToast();
  const moment = useSelector(state => selectMoment(state, route.params.momentId));
  const name = useSelector(state => moment && selectMomentNames(state, [moment])[0]);
  if (!moment) {
    return <MissingMomentScreen />;
  }

  const save = range => {
    dispatch(editMomentTimes(moment.id, range));
    showToast('Times changed');
    navigation.goBack();
  };

  return (
    <CorrectionForm
      title="Edit times"
      subtitle={`Your moment with ${name}`}
      initialRange={getMomentRange(moment)}
      connectionId={moment.connectionId}
      onSave={save}
    />
  );
};

export default EditMomentScreen;
