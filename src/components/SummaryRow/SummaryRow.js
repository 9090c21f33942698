import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { Row } from '../Layout/Layout';
import { Text } from '../Text/Text';

export function SummaryRow({ label, value, isStrong, valueColor, style, testID }) {
  const variant = isStrong ? 'title' : 'body';

  return (
    <Row accessible gap={spacing.md} testID={testID} style={[styles.row, style]}>
      <Text
        variant={variant}
        weight={isStrong ? 'bold' : 'regular'}
        color={isStrong ? 'text' : 'textSecondary'}
        style={styles.label}
      >
        {label}
      </Text>
      <Text
        variant={variant}
        weight={isStrong ? 'bold' : 'medium'}
        color={valueColor}
        align="right"
        isNumeric
        style={styles.value}
      >
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 28 },
  label: { flex: 1 },
  value: { maxWidth: '65%' },
});
