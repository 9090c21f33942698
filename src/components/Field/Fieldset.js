import { useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';

/** Stacks form fields. While `isDisabled`, none of them can be touched or typed in. */
export function Fieldset({ isDisabled, children }) {
  useEffect(() => {
    if (isDisabled) {
      Keyboard.dismiss();
    }
  }, [isDisabled]);

  return (
    <View aria-disabled={isDisabled} style={[styles.fields, isDisabled && styles.disabled]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
  disabled: { opacity: 0.6, pointerEvents: 'none' },
});
