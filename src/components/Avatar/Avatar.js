import { StyleSheet, View } from 'react-native';

import { radii, useTheme } from '../../theme';
import { getInitials } from '../../utils/text';
import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';

/** The initials of `name`, or a person icon when it has none. */
export function Avatar({ name, size = 40, isFilled, style }) {
  const { colors } = useTheme();
  const initials = getInitials(name ?? '');
  const initialsBackground = isFilled ? colors.primary : colors.primaryContainer;
  const backgroundColor = initials ? initialsBackground : colors.surfaceMuted;
  const fontSize = Math.max(11, Math.round(size * 0.35));

  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor }, style]}
    >
      {initials ? (
        <Text
          weight="semibold"
          color={isFilled ? 'onPrimary' : 'primaryText'}
          allowFontScaling={false}
          style={{ fontSize, lineHeight: fontSize + 4 }}
        >
          {initials}
        </Text>
      ) : (
        <Icon name="account-outline" size={Math.round(size * 0.6)} color="textSecondary" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});
