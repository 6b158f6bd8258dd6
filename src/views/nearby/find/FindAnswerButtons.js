import {useDispatch} from 'react-redux';

import {answerFind} from '../../../redux/finds/thunks';
import {routeRequested} from '../../../redux/session/slice';
import Button from '../../components/Button';

const FindAnswerButtons = ({find: {id: findId, connectionId}}) => {
  const dispatch = useDispatch();

  const allowFind = () => {
    dispatch(answerFind({connectionId, findId, isAllowed: true}));
    dispatch(routeRequested({name: 'Find', params: {connectionId}}));
  };

  return (
    <>
      <Button title="Allow 15 min" onPress={allowFind} />
      <Button
        title="Decline"
        variant="text"
        onPress={() => dispatch(answerFind({connectionId, findId, isAllowed: false}))}
      />
    </>
  );
};

export default FindAnswerButtons;
