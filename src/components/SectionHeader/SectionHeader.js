import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { Row } from '../Layout/Layout';
import { Text } from '../Text/Text';

/** The label above a card. Its negative margin ties it to that card within a Screen's gap. */
export function SectionHeader({ title, trailing, style }) {
  return (
    <Row justify="space-between" style={[styles.header, style]}>
      <Text
        role="heading"
        variant="bodySmall"
        weight="semibold"
        color="textSecondary"
        style={styles.title}
      >
        {title}
      </Text>
      {['string', 'number'].includes(typeof trailing) ? (
        <Text variant="bodySmall" weight="medium" color="textSecondary" isNumeric>
          {trailing}
        </Text>
      ) : (
        trailing
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.xs, marginTop: 2, marginBottom: -spacing.xs },
  title: { flexShrink: 1 },
});
