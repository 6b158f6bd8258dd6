import {useSelector} from 'react-redux';

import RootNavigator from '../navigation/RootNavigator';
import LoadingScreen from './LoadingScreen';
import NewerVersionScreen from './NewerVersionScreen';
import RecoveryScreen from './RecoveryScreen';

const COMPONENTS_BY_LOAD_STATUS = {
  loading: LoadingScreen,
  failed: RecoveryScreen,
  newerVersion: NewerVersionScreen,
  ready: RootNavigator,
};

const AppContent = () => {
  const Content = COMPONENTS_BY_LOAD_STATUS[useSelector(state => state.session.loadStatus)];

  return <Content />;
};

export default AppContent;
