import { StyleSheet, View } from 'react-native';

import { radii, spacing, tones, useTheme } from '../../theme';
import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';

const DEFAULT_ICONS = {
  neutral: 'information-outline',
  primary: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
  inverse: 'information-outline',
};

/** Without `onPress` it is only a label, for a banner inside a row that is itself the button. */
function BannerAction({ label, color, onPress }) {
  const content = (
    <>
      <Text variant="bodySmall" weight="semibold" color={color}>
        {label}
      </Text>
      <Icon name="chevron-right" size={18} color={color} />
    </>
  );

  return onPress ? (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      hitSlop={spacing.lg}
      style={styles.action}
    >
      {content}
    </Touchable>
  ) : (
    <View style={styles.action}>{content}</View>
  );
}

/** `icon={null}` omits the tone's default icon. */
export function Banner({
  title,
  message,
  tone = 'primary',
  icon = DEFAULT_ICONS[tone],
  actionLabel,
  onAction,
  style,
  testID,
}) {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];

  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      aria-live="polite"
      testID={testID}
      style={[styles.banner, { backgroundColor: colors[background] }, style]}
    >
      {icon ? <Icon name={icon} size={22} color={foreground} /> : null}
      <Text variant="bodySmall" color={foreground} style={styles.message}>
        {title ? (
          <Text variant="bodySmall" weight="semibold" color={foreground}>
            {message ? `${title} ` : title}
          </Text>
        ) : null}
        {message}
      </Text>
      {actionLabel ? (
        <BannerAction label={actionLabel} color={foreground} onPress={onAction} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
  message: { flex: 1 },
  action: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.xs },
});
