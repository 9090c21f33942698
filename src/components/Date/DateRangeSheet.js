import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../context/FormatContext';
import { Button } from '../Button/Button';
import { Chip, ChipRow } from '../Chip/Chip';
import { Divider, Row } from '../Layout/Layout';
import { Sheet } from '../Modal/Sheet';
import { DateField } from './DateField';
import { findPresetKey, getDatePresets } from './datePresets';

/** Picks a preset or custom `{startDate, endDate}`. With `isClearable`, null means all dates. */
export function DateRangeSheet({ isVisible, onClose, value, onChange, today, isClearable }) {
  const { t } = useTranslation('components');
  const { getToday } = useFormat();
  const [customRange, setCustomRange] = useState(null);
  const maximumDate = today ?? getToday();
  const presets = getDatePresets(maximumDate);
  const range = customRange ?? value ?? presets.today;
  const selectedKey = findPresetKey(customRange ?? value, maximumDate);

  const applyRange = newRange => {
    onChange(newRange);
    onClose();
  };

  // Moving one end past the other moves both, so the range is never inverted.
  const changeStart = startDate =>
    setCustomRange({ startDate, endDate: startDate > range.endDate ? startDate : range.endDate });
  const changeEnd = endDate =>
    setCustomRange({ startDate: endDate < range.startDate ? endDate : range.startDate, endDate });

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      onModalHide={() => setCustomRange(null)}
      title={t('date.title')}
      footer={<Button label={t('date.apply')} onPress={() => applyRange(range)} />}
    >
      <ChipRow isWrapping>
        {Object.entries(presets).map(([key, preset]) => (
          <Chip
            key={key}
            label={t(`date.preset.${key}`)}
            isSelected={key === selectedKey}
            onPress={() => applyRange(preset)}
          />
        ))}
        {isClearable ? (
          <Chip
            label={t('date.allDates')}
            isSelected={!value && !customRange}
            onPress={() => applyRange(null)}
          />
        ) : null}
      </ChipRow>
      <Divider />
      <Row align="flex-start">
        <DateField
          flex
          label={t('date.start')}
          value={range.startDate}
          onChange={changeStart}
          maximumDate={maximumDate}
        />
        <DateField
          flex
          label={t('date.end')}
          value={range.endDate}
          onChange={changeEnd}
          maximumDate={maximumDate}
        />
      </Row>
    </Sheet>
  );
}
