import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { radii, sizes, useTheme } from '../../theme';
import { Icon } from '../Icon/Icon';

const VARIANTS = {
  plain: { background: 'transparent', border: 'transparent', foreground: 'text' },
  tonal: { background: 'primaryContainer', border: 'transparent', foreground: 'primaryText' },
  muted: { background: 'surfaceMuted', border: 'transparent', foreground: 'textSecondary' },
  outlined: { background: 'surface', border: 'divider', foreground: 'primaryText' },
};

/** `label` is read by screen readers and not drawn. */
export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color,
  iconSize = 24,
  disabled,
  style,
  testID,
}) {
  const { colors } = useTheme();
  const { background, border, foreground } = VARIANTS[variant];

  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      testID={testID}
      style={[
        styles.button,
        { backgroundColor: colors[background], borderColor: colors[border] },
        disabled && styles.disabled,
        style,
      ]}
    >
      <Icon name={icon} size={iconSize} color={color ?? foreground} />
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
  },
  disabled: { opacity: 0.35 },
});
