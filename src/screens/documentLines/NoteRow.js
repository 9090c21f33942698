import { StyleSheet } from 'react-native';

import { IconContainer, Row, Text } from '../../components';
import { spacing } from '../../theme';

/** A row of a ListCard that shows a note in full. */
export function NoteRow({ note }) {
  return (
    <Row gap={spacing.md} style={styles.row}>
      <IconContainer icon="note-text-outline" tone="neutral" />
      <Text style={styles.note}>{note}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 10, paddingHorizontal: spacing.lg },
  note: { flex: 1 },
});
