import {useSelector} from 'react-redux';

import {getConnectionName} from '../../../domain/connections';
import {selectConnection} from '../../../redux/connections/selectors';
import Banner from '../../components/Banner';
import {SCAN_ERRORS, UNEXPECTED_SCAN_ERROR} from './scanErrors';

const ScanErrorBanner = ({error, onReconnect, ...bannerProps}) => {
  const connection = useSelector(state => selectConnection(state, error.details?.connectionId));
  const content = connection
    ? {
        title: `You’re already connected with ${getConnectionName(connection)}`,
        message: 'If their phone no longer has you, reconnect. Your moments stay.',
        actionTitle: 'Reconnect',
        onAction: () => onReconnect(connection.id),
      }
    : (SCAN_ERRORS[error.code] ?? UNEXPECTED_SCAN_ERROR);

  return <Banner tone="error" icon="alert-circle-outline" {...content} {...bannerProps} />;
};

export default ScanErrorBanner;
