import { StyleSheet } from 'react-native';

import { spacing, useLayout } from '../../theme';
import { Row } from '../Layout/Layout';

/** The bar of a tab screen: the StoreSwitcher on the left and the actions on the right. */
export function TabAppBar({ children }) {
  const { margin, isTablet } = useLayout();

  return (
    <Row
      justify="space-between"
      style={[styles.bar, isTablet && styles.tabletBar, { paddingHorizontal: margin }]}
    >
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 52 },
  tabletBar: { marginTop: spacing.lg, marginBottom: spacing.xs },
});
