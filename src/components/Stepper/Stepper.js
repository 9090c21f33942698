import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';

import { MAX_LINE_QTY } from '../../constants/limits';
import { fonts, makeStyles, radii, sizes } from '../../theme';
import { IconButton } from '../Button/IconButton';
import { parseQuantity } from '../Field/parseQuantity';
import { Row } from '../Layout/Layout';

const DIGIT_WIDTH = 11;

/**
 * A − n + control whose number can also be typed. Clearing the text reports `min`, or null when
 * `allowsBlank`. `label` names the value for screen readers.
 */
export function Stepper({
  label,
  value,
  onChange,
  min = 0,
  max = MAX_LINE_QTY,
  allowsBlank,
  isTonal,
  testID,
}) {
  const { t } = useTranslation('components');
  const styles = useStyles();
  const [isTextCleared, setIsTextCleared] = useState(false);
  const isBlank = value === null || value === undefined;
  const text = isBlank || (isTextCleared && value === min) ? '' : String(value);
  const canDecrease = isBlank || value > min || allowsBlank;
  const color = isTonal ? 'primaryText' : 'text';

  const changeText = typedText => {
    const quantity = parseQuantity(typedText, max);
    setIsTextCleared(quantity === null);
    onChange(quantity === null && allowsBlank ? null : Math.max(quantity ?? min, min));
  };

  // With `allowsBlank`, decreasing alternates between blank and `min`.
  const decrease = () => {
    setIsTextCleared(false);
    if (isBlank) {
      onChange(min);
    } else {
      onChange(value > min ? value - 1 : null);
    }
  };

  return (
    <Row gap={0} style={[styles.stepper, isTonal && styles.tonal]}>
      <IconButton
        icon="minus"
        iconSize={22}
        color={color}
        label={t('stepper.decrease', { name: label })}
        disabled={!canDecrease}
        onPress={decrease}
      />
      <TextInput
        aria-label={label}
        value={text}
        onChangeText={changeText}
        onBlur={() => setIsTextCleared(false)}
        inputMode="numeric"
        returnKeyType="done"
        selectTextOnFocus
        maxFontSizeMultiplier={1.3}
        testID={testID}
        style={[
          styles.input,
          isTonal && styles.tonalInput,
          { width: Math.max(sizes.touchTarget, (text.length + 1) * DIGIT_WIDTH) },
        ]}
      />
      <IconButton
        icon="plus"
        iconSize={22}
        color={color}
        label={t('stepper.increase', { name: label })}
        disabled={value >= max}
        onPress={() => onChange((value ?? min) + 1)}
      />
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  stepper: { borderRadius: radii.control, backgroundColor: colors.surfaceMuted },
  tonal: { backgroundColor: colors.primaryContainer },
  input: {
    height: sizes.touchTarget,
    marginHorizontal: -6,
    padding: 0,
    fontFamily: fonts.bold,
    fontSize: 17,
    fontVariant: ['tabular-nums'],
    textAlign: 'center',
    color: colors.text,
  },
  tonalInput: { color: colors.primaryText },
}));
