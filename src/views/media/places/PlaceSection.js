import {useState} from 'react';
import {useDispatch} from 'react-redux';

import {hasEndedLongAgo} from '../../../domain/places';
import {addLocationPoint} from '../../../redux/places/thunks';
import Button from '../../components/Button';
import ConfirmDialog from '../../components/ConfirmDialog';
import PermissionDialog from '../../components/PermissionDialog';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {usePermission} from '../../hooks/usePermission';
import {useServices} from '../../hooks/useServices';
import {useToast} from '../../hooks/useToast';
import ErrorNotice from '../ErrorNotice';
import MediaSection from '../MediaSection';
import {useErrorNotice} from '../useErrorNotice';
import PointCard from './PointCard';

const PlaceSection = ({moment}) => {
  const dispatch = useDispatch();
  const {clock} = useServices();
  const showToast = useToast();
  const location = usePermission('location');
  const {showErrors, clearNotice, noticeProps} = useErrorNotice();
  const [isConfirming, setIsConfirming] = useState(false);

  const [addPoint, isLocating] = useAsyncAction(async () => {
    setIsConfirming(false);
    try {
      await dispatch(addLocationPoint(moment.id));
      showToast('Location added');
    } catch (error) {
      showErrors([error]);
    }
  });

  const requestPoint = async () => {
    clearNotice();
    if (!(await location.ensurePermission())) {
      return;
    }
    if (hasEndedLongAgo(moment, clock.now())) {
      setIsConfirming(true);
    } else {
      await addPoint();
    }
  };

  return (
    <MediaSection title="Places">
      {moment.points.map(point => (
        <PointCard key={point.id} moment={moment} point={point} />
      ))}
      <ErrorNotice {...noticeProps} />
      <Button
        variant="tonal"
        icon="map-marker-plus-outline"
        title={isLocating ? 'Finding your location…' : 'Add my location'}
        isBusy={isLocating}
        onPress={requestPoint}
      />
      <PermissionDialog {...location.dialogProps} />
      <ConfirmDialog
        isVisible={isConfirming}
        icon="map-marker-question-outline"
        title="Are you still there?"
        message="This moment ended a while ago. The pin will mark roughly where you are now."
        confirmTitle="Add where I am now"
        onConfirm={() => void addPoint()}
        onCancel={() => setIsConfirming(false)}
      />
    </MediaSection>
  );
};

export default PlaceSection;
