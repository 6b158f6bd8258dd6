import {useSelector} from 'react-redux';

import {selectFind} from '../../../redux/finds/selectors';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import {useConnectionName} from '../../hooks/useConnectionName';
import DetectionBanner from '../DetectionBanner';
import FindFooter from './FindFooter';
import FindStatus from './FindStatus';

/** The latest session with `route.params.connectionId`. Leaving the screen does not stop it. */
const FindScreen = ({route}) => {
  const {connectionId} = route.params;
  const name = useConnectionName(connectionId);
  const find = useSelector(state => selectFind(state, connectionId));

  if (!find) {
    return (
      <Screen title="Find">
        <EmptyState
          icon="radar"
          title="This request is no longer open"
          message="To start Find, open the person in People and choose Request Find."
        />
      </Screen>
    );
  }

  return (
    <Screen title={`Finding ${name}`} footer={<FindFooter find={find} />}>
      <DetectionBanner title="Find can’t work right now" isBlockingOnly />
      <FindStatus find={find} />
    </Screen>
  );
};

export default FindScreen;
