import {StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {SPACING} from '../../../assets/dimensions';
import {selectUnansweredFind} from '../../../redux/finds/selectors';
import {answerFind} from '../../../redux/finds/thunks';
import {routeRequested} from '../../../redux/session/slice';
import ConfirmDialog from '../../components/ConfirmDialog';
import ConnectionAvatar from '../../components/ConnectionAvatar';
import {useConnectionName} from '../useConnectionName';
import FindCountdown from './FindCountdown';

const FindPrompt = () => {
  const dispatch = useDispatch();
  const find = useSelector(selectUnansweredFind);
  const name = useConnectionName(find?.connectionId);
  if (!find) {
    return null;
  }
  const {id: findId, connectionId} = find;

  const allowFind = () => {
    dispatch(answerFind({connectionId, findId, isAllowed: true}));
    dispatch(routeRequested({name: 'Find', params: {connectionId}}));
  };

  return (
    <ConfirmDialog
      isVisible
      closesOnBackdrop={false}
      illustration={<ConnectionAvatar connectionId={connectionId} size={64} />}
      title={`${name} wants to find you`}
      message="For 15 minutes you both see how close you are. No location is shared, and either of you can stop it."
      confirmTitle="Allow 15 min"
      cancelTitle="Decline"
      onConfirm={allowFind}
      onCancel={() => dispatch(answerFind({connectionId, findId, isAllowed: false}))}
    >
      <FindCountdown find={find} style={styles.countdown} />
    </ConfirmDialog>
  );
};

const styles = StyleSheet.create({
  countdown: {marginBottom: SPACING.sm},
});

export default FindPrompt;
