import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';

import {selectDetectionCauses} from '../../../redux/detection/selectors';
import ListRow from '../../components/ListRow';
import Pill from '../../components/Pill';

const DetectionStatusRow = () => {
  const navigation = useNavigation();
  const hasCause = useSelector(selectDetectionCauses).length > 0;

  return (
    <ListRow
      icon="list-status"
      title="Detection status"
      titleAccessory={hasCause && <Pill title="Needs a look" tone="warning" />}
      onPress={() => navigation.navigate('DetectionStatus')}
    />
  );
};

export default DetectionStatusRow;
