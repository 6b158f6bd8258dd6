import {ActivityIndicator} from 'react-native';

import {useTheme} from '../theme/useTheme';

const Spinner = ({label = 'Working', color = 'primary'}) => {
  const {colors} = useTheme();

  return <ActivityIndicator role="progressbar" aria-label={label} color={colors[color]} />;
};

export default Spinner;
