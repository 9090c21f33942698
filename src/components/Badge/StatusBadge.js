import { StyleSheet, View } from 'react-native';

import { radii, spacing, tones, useTheme } from '../../theme';
import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';

export function StatusBadge({ label, tone = 'neutral', icon, isDense, style, testID }) {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];

  return (
    <View
      testID={testID}
      style={[
        styles.badge,
        isDense && styles.dense,
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      {icon ? <Icon name={icon} size={14} color={foreground} /> : null}
      <Text variant={isDense ? 'micro' : 'caption'} weight="semibold" color={foreground}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minHeight: 22,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.badge,
  },
  dense: { minHeight: 18, paddingHorizontal: 6 },
});
