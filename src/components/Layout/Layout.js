import { StyleSheet, View } from 'react-native';

import { spacing, useLayout, useTheme } from '../../theme';

function getFlexStyle(flex) {
  return flex ? [styles.shrinkable, { flex: Number(flex) }] : null;
}

export function Row({
  gap = spacing.sm,
  align = 'center',
  justify,
  isWrapping,
  flex,
  style,
  ...viewProps
}) {
  return (
    <View
      {...viewProps}
      style={[
        styles.row,
        { gap, alignItems: align, justifyContent: justify },
        isWrapping && styles.wrapping,
        getFlexStyle(flex),
        style,
      ]}
    />
  );
}

export function Column({ gap = 0, align, justify, flex, style, ...viewProps }) {
  return (
    <View
      {...viewProps}
      style={[{ gap, alignItems: align, justifyContent: justify }, getFlexStyle(flex), style]}
    />
  );
}

/** Applies the screen's horizontal margin to rows outside its padded content. */
export function Inset({ style, ...viewProps }) {
  const { margin } = useLayout();
  return <Column gap={spacing.sm} {...viewProps} style={[{ paddingHorizontal: margin }, style]} />;
}

export function Divider({ style }) {
  const { colors } = useTheme();
  return <View style={[styles.divider, { backgroundColor: colors.divider }, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
  shrinkable: { minWidth: 0 },
  divider: { height: 1 },
});
