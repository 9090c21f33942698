import { StyleSheet } from 'react-native';

import { Column } from '../../components';
import { useLayout } from '../../theme';

/** Groups a form's controls. While `isLocked`, they are dimmed and ignore touches. */
export function FieldSet({ isLocked, children }) {
  const { gap } = useLayout();
  return (
    <Column gap={gap} aria-hidden={isLocked} style={isLocked && styles.locked}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  locked: { opacity: 0.55, pointerEvents: 'none' },
});
