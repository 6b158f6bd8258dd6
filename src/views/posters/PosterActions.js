import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {PixelRatio} from 'react-native';
import {useDispatch} from 'react-redux';

import {savePoster, sharePoster} from '../../redux/posters/thunks';
import Button from '../components/Button';
import ButtonRow from '../components/ButtonRow';
import PermissionDialog from '../components/PermissionDialog';
import {usePermission} from '../hooks/usePermission';
import {useToast} from '../hooks/useToast';
import {getExportSize} from './posterLayout';

const PosterActions = ({posterRef, loadTracker}) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const showToast = useToast();
  const {ensurePermission, dialogProps} = usePermission('gallery');
  // Each button ignores its own second tap. This also keeps the two exports from overlapping.
  const [runningExport, setRunningExport] = useState(null);

  /** Resolves to the thunk's result, or to false if the user left or the app locked meanwhile. */
  const runExport = async (name, createThunk) => {
    setRunningExport(name);
    try {
      await loadTracker.waitUntilLoaded();
      const capture = {viewRef: posterRef, size: getExportSize(PixelRatio.get())};
      const isVisible = navigation.isFocused() && posterRef.current !== null;
      return isVisible && (await dispatch(createThunk(capture)));
    } finally {
      setRunningExport(null);
    }
  };

  const save = async () => {
    if ((await ensurePermission()) && (await runExport('save', savePoster))) {
      showToast('Saved to your gallery');
    }
  };

  return (
    <>
      <ButtonRow>
        <Button
          variant="tonal"
          icon="tray-arrow-down"
          title="Save"
          isDisabled={runningExport === 'share'}
          onPress={save}
        />
        <Button
          icon="share-variant-outline"
          title="Share"
          isDisabled={runningExport === 'save'}
          onPress={() => runExport('share', sharePoster)}
        />
      </ButtonRow>
      <PermissionDialog {...dialogProps} />
    </>
  );
};

export default PosterActions;
