import {useEffect, useEffectEvent, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {MAX_NAME_LENGTH} from '../../../domain/text';
import {saveNickname} from '../../../redux/connections/thunks';
import TextField from '../../components/TextField';

const NicknameField = ({connection}) => {
  const dispatch = useDispatch();
  const appState = useSelector(state => state.session.appState);
  const [text, setText] = useState(connection.nickname ?? '');
  const save = () => dispatch(saveNickname(connection.id, text));

  // Leaving the screen or the app does not blur the field.
  const saveLatestText = useEffectEvent(save);
  useEffect(() => () => saveLatestText(), [appState]);

  return (
    <TextField
      label="Nickname"
      value={text}
      placeholder={connection.peerName}
      hint={`Leave it empty to use “${connection.peerName}”.`}
      maxGraphemeCount={MAX_NAME_LENGTH}
      autoCapitalize="words"
      autoCorrect={false}
      enterKeyHint="done"
      onChangeText={setText}
      onBlur={save}
    />
  );
};

export default NicknameField;
