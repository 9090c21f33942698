import { View } from 'react-native';

import { makeStyles, spacing } from '../../theme';
import { Row } from '../Layout/Layout';
import { Text } from '../Text/Text';

/** Large figures side by side. `metrics` are `{label, value, color?}`. */
export function MetricRow({ metrics, style, testID }) {
  const styles = useStyles();

  return (
    <Row gap={spacing.md} align="stretch" style={style} testID={testID}>
      {metrics.map(({ label, value, color }, index) => (
        <View key={label} accessible style={[styles.metric, index > 0 && styles.divided]}>
          <Text variant="bodySmall" weight="medium" color="textSecondary">
            {label}
          </Text>
          <Text variant="titleLarge" color={color} numberOfLines={1} adjustsFontSizeToFit isNumeric>
            {value}
          </Text>
        </View>
      ))}
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  metric: { flexGrow: 1, flexShrink: 1, gap: 2 },
  divided: { paddingLeft: spacing.md, borderLeftWidth: 1, borderLeftColor: colors.divider },
}));
