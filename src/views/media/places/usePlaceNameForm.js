import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {MAX_PLACE_NAME_LENGTH} from '../../../domain/places';
import {selectPlace} from '../../../redux/places/selectors';
import {linkPointToPlace, namePoint, renamePlace} from '../../../redux/places/thunks';

const ERROR_MESSAGES = {
  EMPTY: 'Type a name first.',
  TOO_LONG: `Use ${MAX_PLACE_NAME_LENGTH} characters or fewer.`,
  DUPLICATE_NAME: 'Another place nearby already has this name.',
};

// A `placeId` of null means that the user has not chosen, so the point's own place is selected.
const EMPTY_DRAFT = {text: '', placeId: null, isRenaming: false, errorCode: null};

/** The draft of the Name place sheet: a saved place, a typed name, or a saved place's new name. */
export const usePlaceNameForm = ({momentId, point, onSaved}) => {
  const dispatch = useDispatch();
  const [draft, setDraft] = useState(EMPTY_DRAFT);
  const {text, isRenaming} = draft;
  const place = useSelector(state => selectPlace(state, draft.placeId ?? point.placeId));
  const selectedPlace = isRenaming || text.trim() === '' ? place : null;

  const saveDraft = () => {
    if (!selectedPlace) {
      dispatch(namePoint(momentId, point.id, text));
      return;
    }
    if (isRenaming) {
      dispatch(renamePlace(selectedPlace.id, text));
    }
    dispatch(linkPointToPlace(momentId, point.id, selectedPlace.id));
  };

  const submit = () => {
    try {
      saveDraft();
    } catch (error) {
      if (!(error.code in ERROR_MESSAGES)) {
        throw error;
      }
      setDraft({...draft, errorCode: error.code});
      return;
    }
    setDraft(EMPTY_DRAFT);
    onSaved();
  };

  return {
    selectedPlace,
    isRenaming,
    submit,
    choosePlace: placeId => setDraft({...EMPTY_DRAFT, placeId}),
    startRenaming: () => setDraft({...draft, text: place.name, isRenaming: true, errorCode: null}),
    cancelRenaming: () => setDraft({...EMPTY_DRAFT, placeId: draft.placeId}),
    fieldProps: {
      value: text,
      onChangeText: value => setDraft({...draft, text: value, errorCode: null}),
      onSubmitEditing: submit,
      error: ERROR_MESSAGES[draft.errorCode],
      maxGraphemeCount: MAX_PLACE_NAME_LENGTH,
      enterKeyHint: 'done',
    },
  };
};
