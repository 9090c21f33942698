import { StyleSheet } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';

import { radii, sizes, spacing, typography, useTheme } from '../../theme';
import { Icon } from '../Icon/Icon';
import { Column } from '../Layout/Layout';
import { Text } from '../Text/Text';

const VARIANTS = {
  filled: { mode: 'contained', background: 'primary', foreground: 'onPrimary' },
  tonal: { mode: 'contained', background: 'primaryContainer', foreground: 'primaryText' },
  outlined: { mode: 'outlined', background: 'surface', foreground: 'text' },
  text: { mode: 'text', background: 'transparent', foreground: 'primaryText' },
};

const DESTRUCTIVE_COLORS = {
  filled: { background: 'error', foreground: 'onError' },
  tonal: { background: 'errorContainer', foreground: 'error' },
  outlined: { foreground: 'error' },
  text: { foreground: 'error' },
};

/** With `amount`, the label moves left and the amount, above its `caption`, takes the icon slot. */
export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  amount,
  caption,
  isCompact,
  isDestructive,
  isLoading,
  disabled,
  flex,
  accessibilityLabel,
  style,
  testID,
}) {
  const { colors } = useTheme();
  const { mode, background, foreground } = {
    ...VARIANTS[variant],
    ...(isDestructive && DESTRUCTIVE_COLORS[variant]),
  };
  const contentColor = disabled ? 'textSecondary' : foreground;

  const renderAccessory = () =>
    amount ? (
      <Column align="flex-end">
        <Text variant="button" color={contentColor} isNumeric>
          {amount}
        </Text>
        {caption ? (
          <Text variant="caption" weight="medium" color={contentColor} isNumeric>
            {caption}
          </Text>
        ) : null}
      </Column>
    ) : (
      <Icon name={icon} size={20} color={contentColor} />
    );

  return (
    <PaperButton
      compact
      mode={mode}
      buttonColor={colors[background]}
      textColor={colors[foreground]}
      icon={amount || icon ? renderAccessory : undefined}
      loading={Boolean(isLoading)}
      disabled={Boolean(disabled)}
      onPress={() => !isLoading && onPress?.()}
      accessibilityLabel={accessibilityLabel ?? [label, amount, caption].filter(Boolean).join(', ')}
      testID={testID}
      style={[
        styles.button,
        { borderColor: colors.divider },
        flex && { flex: Number(flex) },
        style,
      ]}
      contentStyle={[
        isCompact ? styles.compactContent : styles.content,
        isCompact && mode === 'outlined' && styles.compactOutlinedContent,
        !flex && styles.paddedContent,
        amount && styles.amountContent,
      ]}
      labelStyle={[styles.label, isCompact && styles.compactLabel]}
    >
      {label}
    </PaperButton>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radii.control },
  content: { minHeight: 52 },
  compactContent: { minHeight: sizes.touchTarget },
  compactOutlinedContent: { minHeight: sizes.touchTarget - 2 },
  paddedContent: { paddingHorizontal: 6 },
  amountContent: {
    flexDirection: 'row-reverse',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
  },
  label: { ...typography.button, flexShrink: 1, marginHorizontal: spacing.sm },
  compactLabel: { fontSize: 15 },
});
