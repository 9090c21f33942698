import { StyleSheet, View } from 'react-native';

import { radii, tones, useTheme } from '../../theme';
import { Icon } from './Icon';

export function IconContainer({ icon, tone = 'primary', size = 36, style }) {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];

  return (
    <View
      style={[
        styles.container,
        { width: size, height: size, backgroundColor: colors[background] },
        style,
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.56)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.thumbnail },
});
