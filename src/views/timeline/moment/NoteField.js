import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useEffect, useRef, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {MAX_NOTE_LENGTH} from '../../../domain/text';
import {selectMoment} from '../../../redux/moments/selectors';
import {saveNote} from '../../../redux/moments/thunks';
import TextField from '../../components/TextField';
import {useServices} from '../../hooks/useServices';

/** Saves on blur, on leaving the screen and on leaving the app. The last two send no blur event. */
const NoteField = ({momentId}) => {
  const dispatch = useDispatch();
  const {appState} = useServices();
  const note = useSelector(state => selectMoment(state, momentId)?.note ?? '');
  const [draft, setDraft] = useState(null);
  const unsavedTextRef = useRef(null);

  const saveDraft = useCallback(() => {
    if (unsavedTextRef.current !== null) {
      dispatch(saveNote(momentId, unsavedTextRef.current));
      unsavedTextRef.current = null;
    }
  }, [dispatch, momentId]);

  useEffect(() => appState.subscribe(saveDraft), [appState, saveDraft]);
  useFocusEffect(useCallback(() => saveDraft, [saveDraft]));

  return (
    <TextField
      label="Note"
      isLabelHidden
      multiline
      placeholder="Add a note. Only you can see it."
      maxGraphemeCount={MAX_NOTE_LENGTH}
      value={draft ?? note}
      onChangeText={text => {
        unsavedTextRef.current = text;
        setDraft(text);
      }}
      onBlur={() => {
        saveDraft();
        setDraft(null);
      }}
    />
  );
};

export default NoteField;
