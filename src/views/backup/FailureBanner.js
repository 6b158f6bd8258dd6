import Banner from '../components/Banner';
import {describeFailure} from './describeFailure';

/** `failure` is `{code, details}` or null. With `onReconnect`, it offers that where it would help. */
const FailureBanner = ({failure, onReconnect}) => {
  const description = failure && describeFailure(failure);
  if (!description) {
    return null;
  }
  const {needsReconnection, ...bannerProps} = description;
  const action = needsReconnection &&
    onReconnect && {actionTitle: 'Reconnect', onAction: onReconnect};

  return <Banner tone="error" {...bannerProps} {...action} />;
};

export default FailureBanner;
