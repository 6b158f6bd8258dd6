import {useDispatch, useSelector} from 'react-redux';

import {getRequestWaitMs, isRunning} from '../../../domain/finds';
import {formatCountdown} from '../../../domain/format';
import {selectCanExchangeMessages} from '../../../redux/detection/messageSelectors';
import {requestFind, stopFind} from '../../../redux/finds/thunks';
import Button from '../../components/Button';
import Text from '../../components/Text';
import {useGoBack} from '../../hooks/useGoBack';
import {useWaitMs} from '../../hooks/useWaitMs';
import FindAnswerButtons from './FindAnswerButtons';
import FindCountdown from './FindCountdown';

const FindFooter = ({find}) => {
  const {connectionId} = find;
  const dispatch = useDispatch();
  const goBack = useGoBack();
  const waitMs = useWaitMs(nowMs => getRequestWaitMs(find, nowMs));
  const canExchange = useSelector(state => selectCanExchangeMessages(state, connectionId));

  if (find.isAwaitingUser) {
    return (
      <>
        <FindCountdown find={find} />
        <FindAnswerButtons find={find} />
      </>
    );
  }

  if (isRunning(find)) {
    return (
      <>
        <FindCountdown find={find} />
        <Text variant="caption" color="secondaryText" align="center" maxScale={1.4}>
          No location is shared.
        </Text>
        <Button
          title={find.state === 'active' ? 'Stop' : 'Cancel request'}
          variant="tonal"
          onPress={() => dispatch(stopFind(connectionId))}
        />
      </>
    );
  }

  // Done is last, so that a double tap on Stop cannot send a new request.
  return (
    <>
      {canExchange && waitMs > 0 && (
        <Text variant="caption" color="secondaryText" align="center" maxScale={1.4}>
          You can ask again in {formatCountdown(waitMs)}
        </Text>
      )}
      {canExchange && (
        <Button
          title="Ask again"
          icon="radar"
          variant="tonal"
          isDisabled={waitMs > 0}
          onPress={() => dispatch(requestFind(connectionId))}
        />
      )}
      <Button title="Done" onPress={goBack} />
    </>
  );
};

export default FindFooter;
