import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons';

import { useTheme } from '../../theme';

/** A decorative icon: the control that contains it carries the accessibility label. */
export function Icon({ name, size = 24, color = 'text', style }) {
  const { colors } = useTheme();
  return (
    <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color]} style={style} />
  );
}
