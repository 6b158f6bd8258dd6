import Banner from '../components/Banner';
import {useServices} from '../hooks/useServices';

/** See useErrorNotice. */
const ErrorNotice = ({notice, onDismiss}) => {
  const {permissions} = useServices();
  if (!notice) {
    return null;
  }

  return (
    <Banner
      tone="error"
      icon="alert-circle-outline"
      title={notice.title}
      message={notice.message}
      actionTitle={notice.settingsPage && 'Open settings'}
      onAction={() => permissions.openSettings(notice.settingsPage)}
      onDismiss={onDismiss}
    />
  );
};

export default ErrorNotice;
