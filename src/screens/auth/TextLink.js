import { StyleSheet } from 'react-native';

import { Icon, Text, Touchable } from '../../components';
import { sizes, spacing } from '../../theme';

/** A link after the plain text `prompt`. With `icon` it is a small, grey utility link. */
export function TextLink({ prompt, label, icon, onPress, style }) {
  return (
    <Touchable onPress={() => onPress()} style={[styles.link, style]}>
      {icon ? <Icon name={icon} size={16} color="textSecondary" /> : null}
      <Text variant={icon ? 'bodySmall' : 'body'} color="textSecondary" style={styles.text}>
        {prompt ? `${prompt} ` : null}
        {icon ? (
          label
        ) : (
          <Text weight="semibold" color="primaryText">
            {label}
          </Text>
        )}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  text: { flexShrink: 1 },
});
