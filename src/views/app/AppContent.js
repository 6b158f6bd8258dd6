import {useSelector} from 'react-redux';

import LockGate from '../lock/LockGate';
import LoadingScreen from './LoadingScreen';
import NewerVersionScreen from './NewerVersionScreen';
import RecoveryScreen from './RecoveryScreen';

const COMPONENTS_BY_LOAD_STATUS = {
  loading: LoadingScreen,
  failed: RecoveryScreen,
  newerVersion: NewerVersionScreen,
  ready: LockGate,
};

const AppContent = () => {
  const Content = COMPONENTS_BY_LOAD_STATUS[useSelector(state => state.session.loadStatus)];

  return <Content />;
};

export default AppContent;
