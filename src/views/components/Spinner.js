import {ActivityIndicator} from 'react-native';

import {useTheme} from '../theme/useTheme';

const Spinner = ({label = 'Working', color = 'primary', size = 'small'}) => {
  const {colors} = useTheme();

  return (
    <ActivityIndicator role="progressbar" aria-label={label} color={colors[color]} size={size} />
  );
};

export default Spinner;
