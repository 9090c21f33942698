import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../theme';
import { IconButton } from '../Button/IconButton';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';

/** A text link for the AppBar, or an icon button when `icon` is given. */
export function AppBarAction({ label, icon, onPress, isDestructive, disabled, testID }) {
  if (icon) {
    return (
      <IconButton
        icon={icon}
        label={label}
        onPress={onPress}
        color={isDestructive ? 'error' : 'text'}
        disabled={disabled}
        testID={testID}
      />
    );
  }

  const enabledColor = isDestructive ? 'error' : 'primaryText';
  return (
    <Touchable onPress={() => onPress()} disabled={disabled} testID={testID} style={styles.link}>
      <Text weight="semibold" color={disabled ? 'textSecondary' : enabledColor}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.md },
});
