import { StyleSheet } from 'react-native';

import { Column, Figure } from '../../components';
import { spacing } from '../../theme';

/** A Figure as a row of a ListCard. */
export function HeadlineFigure({ children, ...figureProps }) {
  return (
    <Column gap={spacing.sm} style={styles.row}>
      <Figure {...figureProps} testID="headline-figure" />
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ row: { padding: spacing.lg } });
