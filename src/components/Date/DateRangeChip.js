import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../context/FormatContext';
import { Chip } from '../Chip/Chip';
import { findPresetKey } from './datePresets';
import { DateRangeSheet } from './DateRangeSheet';

/** A filter chip that names the range `value` and opens a DateRangeSheet. */
export function DateRangeChip({ testID, ...sheetProps }) {
  const { t } = useTranslation('components');
  const { formatDateRange, getToday } = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const { value, today } = sheetProps;

  const getLabel = () => {
    if (!value) {
      return t('date.allDates');
    }
    const presetKey = findPresetKey(value, today ?? getToday());
    return presetKey
      ? t(`date.preset.${presetKey}`)
      : formatDateRange(value.startDate, value.endDate);
  };

  return (
    <>
      <Chip
        hasMenu
        label={getLabel()}
        isSelected={Boolean(value)}
        onPress={() => setIsOpen(true)}
        testID={testID}
      />
      <DateRangeSheet {...sheetProps} isVisible={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
