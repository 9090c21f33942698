import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { makeStyles, radii, sizes } from '../../theme';
import { IconButton } from '../Button/IconButton';
import { Row } from '../Layout/Layout';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { DatePickerDialog } from './DatePickerDialog';

/**
 * A period's `label` between previous and next buttons; a button without a handler is disabled.
 * Pressing the label opens the date picker on `value`, or calls `onPress` when that is given.
 */
export function DateStepper({ label, value, onChange, onPress, onPrevious, onNext, maximumDate }) {
  const { t } = useTranslation('components');
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <Row gap={0} style={styles.stepper}>
      <IconButton
        icon="chevron-left"
        iconSize={22}
        label={t('date.previous')}
        onPress={onPrevious}
        disabled={!onPrevious}
        style={styles.button}
      />
      <Touchable onPress={onPress ?? (() => setIsOpen(true))} style={styles.label}>
        <Text weight="semibold" align="center" numberOfLines={1}>
          {label}
        </Text>
      </Touchable>
      <IconButton
        icon="chevron-right"
        iconSize={22}
        label={t('date.next')}
        onPress={onNext}
        disabled={!onNext}
        style={styles.button}
      />
      <DatePickerDialog
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('common:date')}
        value={value}
        onChange={onChange}
        maximumDate={maximumDate}
      />
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  stepper: {
    flexShrink: 1,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  button: { margin: -1 },
  label: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touchTarget - 2,
    justifyContent: 'center',
    marginHorizontal: -2,
  },
}));
