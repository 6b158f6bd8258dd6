import {useDispatch, useSelector} from 'react-redux';

import {selectProfile} from '../../redux/profile/selectors';
import {setNotificationsEnabled} from '../../redux/profile/thunks';
import PermissionDialog from '../components/PermissionDialog';
import SwitchRow from '../components/SwitchRow';
import {usePermission} from '../hooks/usePermission';

const NotificationsRow = () => {
  const dispatch = useDispatch();
  const isEnabled = useSelector(selectProfile)?.notificationsEnabled ?? false;
  const {ensurePermission, dialogProps} = usePermission('notifications');

  const changeEnabled = value => {
    dispatch(setNotificationsEnabled(value));
    return value ? ensurePermission() : undefined;
  };

  return (
    <>
      <SwitchRow
        icon="bell-outline"
        title="Notifications"
        value={isEnabled}
        onValueChange={changeEnabled}
      />
      <PermissionDialog {...dialogProps} />
    </>
  );
};

export default NotificationsRow;
