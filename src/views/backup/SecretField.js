import {useState} from 'react';

import IconButton from '../components/IconButton';
import TextField from '../components/TextField';

/** A TextField whose text is hidden until the user reveals it. */
const SecretField = ({label, ...fieldProps}) => {
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <TextField
      label={label}
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      spellCheck={false}
      trailing={
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={`${isRevealed ? 'Hide' : 'Show'} ${label.toLowerCase()}`}
          color="secondaryText"
          size={20}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...fieldProps}
    />
  );
};

export default SecretField;
