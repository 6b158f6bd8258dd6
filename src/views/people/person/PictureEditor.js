import {StyleSheet} from 'react-native';
import {useDispatch} from 'react-redux';

import {SPACING} from '../../../assets/dimensions';
import {choosePicture, savePicture} from '../../../redux/connections/thunks';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import ConnectionAvatar from '../../components/ConnectionAvatar';
import PermissionDialog from '../../components/PermissionDialog';
import {useIsShortWindow} from '../../hooks/useIsShortWindow';
import {usePermission} from '../../hooks/usePermission';
import {useToast} from '../../hooks/useToast';
import ErrorNotice from '../../media/ErrorNotice';
import {useErrorNotice} from '../../media/useErrorNotice';

const PictureEditor = ({connection}) => {
  const dispatch = useDispatch();
  const showToast = useToast();
  const isShortWindow = useIsShortWindow();
  const camera = usePermission('camera');
  const {showErrors, clearNotice, noticeProps} = useErrorNotice();

  const changePicture = async source => {
    clearNotice();
    if (source === 'camera' && !(await camera.ensurePermission())) {
      return;
    }
    try {
      if (await dispatch(choosePicture(connection.id, source))) {
        showToast('Picture saved');
      }
    } catch (error) {
      showErrors([error], {title: 'The picture wasn’t changed'});
    }
  };

  const removePicture = () => {
    showToast('Picture removed');
    return dispatch(savePicture(connection.id, null));
  };

  return (
    <>
      <ConnectionAvatar
        connectionId={connection.id}
        size={isShortWindow ? 80 : 132}
        style={styles.avatar}
      />
      <ButtonRow>
        <Button
          title="Gallery"
          icon="image-outline"
          variant="tonal"
          onPress={() => changePicture('gallery')}
        />
        <Button
          title="Camera"
          icon="camera-outline"
          variant="tonal"
          onPress={() => changePicture('camera')}
        />
      </ButtonRow>
      {connection.picture && (
        <Button
          title="Remove picture"
          variant="destructiveText"
          isCompact
          onPress={removePicture}
        />
      )}
      <ErrorNotice {...noticeProps} />
      <PermissionDialog {...camera.dialogProps} />
    </>
  );
};

const styles = StyleSheet.create({
  avatar: {alignSelf: 'center', marginVertical: SPACING.sm},
});

export default PictureEditor;
