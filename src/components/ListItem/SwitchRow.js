import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { useTheme } from '../../theme';
import { ListItem } from './ListItem';

/** The whole row is the switch, for touch and for screen readers. */
export function SwitchRow({ value, onChange, disabled, ...itemProps }) {
  const { colors } = useTheme();

  return (
    <ListItem
      {...itemProps}
      role="switch"
      aria-checked={Boolean(value)}
      disabled={disabled}
      onPress={() => onChange(!value)}
      trailing={
        <View aria-hidden style={styles.switch}>
          <Switch value={Boolean(value)} disabled={disabled} color={colors.accent} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ switch: { pointerEvents: 'none' } });
