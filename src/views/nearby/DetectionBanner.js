import {useSelector} from 'react-redux';

import {selectDetectionCauses} from '../../redux/detection/selectors';
import Banner from '../components/Banner';
import {CAUSE_DESCRIPTIONS} from './detection/causeDescriptions';
import {useRemedy} from './detection/useRemedy';

/** Names the most important cause and offers its remedy. `isBlockingOnly` skips the lesser ones. */
const DetectionBanner = ({title = 'Automatic moments are off', isBlockingOnly = false}) => {
  const cause = useSelector(selectDetectionCauses).find(
    candidate => !isBlockingOnly || CAUSE_DESCRIPTIONS[candidate].isBlocking,
  );
  const remedy = useRemedy(cause);
  if (!cause) {
    return null;
  }
  const {icon, message} = CAUSE_DESCRIPTIONS[cause];

  return (
    <Banner
      icon={icon}
      title={title}
      message={message}
      actionTitle={remedy?.title}
      onAction={remedy?.onPress}
    />
  );
};

export default DetectionBanner;
