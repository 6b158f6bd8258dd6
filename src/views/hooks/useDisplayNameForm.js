import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {getDisplayNameError} from '../../domain/pairingCode';
import {MAX_NAME_LENGTH} from '../../domain/text';
import {selectProfile} from '../../redux/profile/selectors';
import {saveDisplayName} from '../../redux/profile/thunks';

const ERROR_MESSAGES = {
  EMPTY: 'Type a name first.',
  TOO_LONG: `Use ${MAX_NAME_LENGTH} characters or fewer.`,
  TOO_LARGE: 'That doesn’t fit in your code. Use fewer emoji or accents.',
};

/** Returns the TextField props of the display name, and `submit`, which calls `onSaved`. */
export const useDisplayNameForm = onSaved => {
  const dispatch = useDispatch();
  const savedName = useSelector(selectProfile)?.displayName ?? '';
  const [text, setText] = useState(savedName);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const errorCode = getDisplayNameError(text);

  const submit = () => {
    setHasSubmitted(true);
    if (!errorCode) {
      dispatch(saveDisplayName(text));
      onSaved();
    }
  };

  const fieldProps = {
    label: 'Your name',
    value: text,
    onChangeText: setText,
    onSubmitEditing: submit,
    error: hasSubmitted ? ERROR_MESSAGES[errorCode] : undefined,
    maxGraphemeCount: MAX_NAME_LENGTH,
    autoCapitalize: 'words',
    autoComplete: 'given-name',
    autoCorrect: false,
    enterKeyHint: 'done',
  };

  return {fieldProps, submit};
};
