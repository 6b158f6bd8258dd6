import {useDispatch, useSelector} from 'react-redux';

import {selectConnection} from '../../redux/connections/selectors';
import {connectionChanged} from '../../redux/connections/slice';
import SwitchRow from '../components/SwitchRow';

const FindAllowedRow = ({connectionId}) => {
  const dispatch = useDispatch();
  const isAllowed = useSelector(state => selectConnection(state, connectionId)?.findAllowed);

  return (
    <SwitchRow
      icon="radar"
      title="Allow Find requests"
      subtitle={isAllowed ? 'You’re asked every time' : 'Requests are declined without asking you'}
      value={isAllowed}
      onValueChange={findAllowed =>
        dispatch(connectionChanged({connectionId, changes: {findAllowed}}))
      }
    />
  );
};

export default FindAllowedRow;
