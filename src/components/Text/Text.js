import { Text as NativeText, StyleSheet } from 'react-native';

import { fonts, typography, useTheme } from '../../theme';

/** `color` is a colour token name. `isNumeric` selects tabular figures. */
export function Text({
  variant = 'body',
  weight,
  color = 'text',
  align,
  isNumeric,
  style,
  ...textProps
}) {
  const { colors } = useTheme();

  return (
    <NativeText
      {...textProps}
      style={[
        variantStyles[variant],
        { color: colors[color] },
        weight && { fontFamily: fonts[weight] },
        align && { textAlign: align },
        isNumeric && styles.numeric,
        style,
      ]}
    />
  );
}

const variantStyles = StyleSheet.create(typography);
const styles = StyleSheet.create({ numeric: { fontVariant: ['tabular-nums'] } });
