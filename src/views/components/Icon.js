import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';

import {useTheme} from '../theme/useTheme';

/** A Material Design icon. Screen readers skip it unless it has a `label`. */
const Icon = ({name, size = 24, color = 'text', label, style}) => {
  const {colors} = useTheme();
  const accessibilityProps = label ? {role: 'img', 'aria-label': label} : {'aria-hidden': true};

  return (
    <MaterialDesignIcons
      name={name}
      size={size}
      color={colors[color]}
      style={style}
      {...accessibilityProps}
    />
  );
};

export default Icon;
