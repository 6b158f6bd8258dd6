import {StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {SPACING} from '../../../assets/dimensions';
import {selectUnansweredFind} from '../../../redux/finds/selectors';
import {answerFind} from '../../../redux/finds/thunks';
import ConnectionAvatar from '../../components/ConnectionAvatar';
import Dialog from '../../components/Dialog';
import {useConnectionName} from '../../hooks/useConnectionName';
import {describeFind} from './describeFind';
import FindAnswerButtons from './FindAnswerButtons';
import FindCountdown from './FindCountdown';
import {useOpenFindConnectionId} from './useOpenFindConnectionId';

/** Asks for the answer to a request, except on its Find screen, which has the same buttons. */
const FindPrompt = () => {
  const dispatch = useDispatch();
  const find = useSelector(selectUnansweredFind);
  const name = useConnectionName(find?.connectionId);
  const openConnectionId = useOpenFindConnectionId();
  // iOS cannot present a Modal over a picker or share sheet, and does not try again later.
  const isSystemDialogOpen = useSelector(state => state.session.systemDialogCount > 0);
  if (!find || find.connectionId === openConnectionId) {
    return null;
  }
  const {id: findId, connectionId} = find;

  return (
    <Dialog
      isVisible={!isSystemDialogOpen}
      closesOnBackdrop={false}
      illustration={<ConnectionAvatar connectionId={connectionId} size={64} />}
      {...describeFind(find, null, name)}
      onClose={() => dispatch(answerFind({connectionId, findId, isAllowed: false}))}
    >
      <FindCountdown find={find} style={styles.countdown} />
      <FindAnswerButtons find={find} />
    </Dialog>
  );
};

const styles = StyleSheet.create({
  countdown: {marginBottom: SPACING.sm},
});

export default FindPrompt;
