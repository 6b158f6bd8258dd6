import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {selectMoment} from '../../../redux/moments/selectors';
import {deleteMoment} from '../../../redux/moments/thunks';
import {viewedMomentChanged} from '../../../redux/session/slice';
import ConfirmDialog from '../../components/ConfirmDialog';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import {useToast} from '../../hooks/useToast';
import MomentMedia from '../../media/MomentMedia';
import CompanionChips from './CompanionChips';
import FavoriteButton from './FavoriteButton';
import MissingMomentScreen from './MissingMomentScreen';
import MomentHeader from './MomentHeader';
import NoteField from './NoteField';

const DELETE_MESSAGES = {
  closed: 'Its note, photos, clips and places are deleted with it. This can’t be undone.',
  open: 'Its note, photos, clips and places are deleted with it, and the rest of this visit isn’t saved. This can’t be undone.',
};

const MomentScreen = ({navigation, route}) => {
  const {momentId} = route.params;
  const dispatch = useDispatch();
  const showToast = useToast();
  const isFocused = useIsFocused();
  // The parts select their own data, so that a sighting renders only the times.
  const momentState = useSelector(state => selectMoment(state, momentId)?.state);
  const [isDeleteRequested, setIsDeleteRequested] = useState(false);

  // A short moment is not discarded while it is on screen.
  useEffect(() => {
    if (isFocused) {
      dispatch(viewedMomentChanged(momentId));
      return () => dispatch(viewedMomentChanged(null));
    }
  }, [dispatch, isFocused, momentId]);

  if (!momentState) {
    // The user's own deletion leaves an empty frame for the closing transition.
    return isDeleteRequested ? <Screen /> : <MissingMomentScreen />;
  }

  const confirmDelete = () => {
    navigation.goBack();
    showToast('Moment deleted');
    return dispatch(deleteMoment(momentId));
  };

  const actions = (
    <>
      {momentState === 'closed' && (
        <IconButton
          icon="clock-edit-outline"
          label="Edit times"
          onPress={() => navigation.navigate('EditMoment', {momentId})}
        />
      )}
      <FavoriteButton momentId={momentId} />
      <IconButton
        icon="trash-can-outline"
        label="Delete moment"
        onPress={() => setIsDeleteRequested(true)}
      />
    </>
  );

  return (
    <Screen actions={actions} header={<MomentHeader momentId={momentId} />}>
      <CompanionChips momentId={momentId} />
      <NoteField momentId={momentId} />
      <MomentMedia momentId={momentId} />
      <ConfirmDialog
        isVisible={isDeleteRequested}
        isDestructive
        icon="trash-can-outline"
        title="Delete this moment?"
        message={DELETE_MESSAGES[momentState]}
        confirmTitle="Delete"
        onConfirm={confirmDelete}
        onCancel={() => setIsDeleteRequested(false)}
      />
    </Screen>
  );
};

export default MomentScreen;
