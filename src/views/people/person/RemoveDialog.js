import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {SPACING} from '../../../assets/dimensions';
import {getConnectionName} from '../../../domain/connections';
import {formatCount} from '../../../domain/format';
import {removeConnection} from '../../../redux/connections/thunks';
import {selectTotals} from '../../../redux/moments/selectors';
import ChoiceRow from '../../components/ChoiceRow';
import ConfirmDialog from '../../components/ConfirmDialog';
import {useToast} from '../../hooks/useToast';

/** For a connection that is already removed, it confirms the deletion of the kept moments. */
const RemoveDialog = ({connection, onClose}) => {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const [isKeepChosen, setIsKeepChosen] = useState(true);
  const momentCount = useSelector(state => selectTotals(state, connection.id).momentCount);
  const name = getConnectionName(connection);
  const momentsText = formatCount(momentCount, 'moment');
  const isRemoved = connection.state === 'removed';
  const canKeep = !isRemoved && momentCount > 0;

  const remove = () => {
    onClose();
    navigation.goBack();
    showToast(`${name} was ${isRemoved ? 'deleted' : 'removed'}`);
    return dispatch(removeConnection(connection.id, {keepMoments: canKeep && isKeepChosen}));
  };

  const texts = isRemoved
    ? {
        title: `Delete ${name}?`,
        message:
          momentCount > 0
            ? `This deletes your ${momentsText} together, with all notes, photos and clips. It can’t be undone.`
            : 'You have no moments together, so nothing else is deleted.',
        confirmTitle: 'Delete',
      }
    : {
        title: `Remove ${name}?`,
        message: 'Your phones will stop noticing each other. Their own timeline isn’t changed.',
        confirmTitle: isKeepChosen ? 'Remove' : 'Remove and delete',
      };

  return (
    <ConfirmDialog isVisible isDestructive {...texts} onConfirm={remove} onCancel={onClose}>
      {canKeep && (
        <View role="radiogroup" aria-label="Your moments" style={styles.choices}>
          <ChoiceRow
            title={`Keep ${momentsText}`}
            subtitle="They stay in your timeline"
            isSelected={isKeepChosen}
            onPress={() => setIsKeepChosen(true)}
          />
          <ChoiceRow
            title={`Delete ${momentsText}`}
            subtitle="With notes, photos and clips. This can’t be undone."
            isSelected={!isKeepChosen}
            onPress={() => setIsKeepChosen(false)}
          />
        </View>
      )}
    </ConfirmDialog>
  );
};

const styles = StyleSheet.create({
  choices: {marginHorizontal: -SPACING.md, marginTop: -SPACING.sm},
});

export default RemoveDialog;
