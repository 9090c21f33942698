import { useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useLayout } from '../../theme';

/** Stacks form fields. While `isDisabled`, none of them can be touched or typed in. */
export function Fieldset({ isDisabled, children }) {
  const { gap } = useLayout();

  useEffect(() => {
    if (isDisabled) {
      Keyboard.dismiss();
    }
  }, [isDisabled]);

  return (
    <View aria-disabled={isDisabled} style={[{ gap }, isDisabled && styles.disabled]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: 0.6, pointerEvents: 'none' },
});
