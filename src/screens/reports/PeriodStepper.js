import { useState } from 'react';

import { DateRangeSheet, DateStepper } from '../../components';
import { useFormat } from '../../context/FormatContext';
import { createPeriod, formatPeriod, stepPeriod } from './period';

export function PeriodStepper({ period, onChange }) {
  const format = useFormat();
  const [isRangeSheetVisible, setIsRangeSheetVisible] = useState(false);
  const today = format.getToday();

  return (
    <>
      <DateStepper
        label={formatPeriod(period, format)}
        value={period.startDate}
        maximumDate={today}
        onChange={date => onChange(createPeriod(period.kind, date))}
        onPress={period.kind === 'range' ? () => setIsRangeSheetVisible(true) : undefined}
        onPrevious={() => onChange(stepPeriod(period, -1))}
        onNext={period.endDate < today ? () => onChange(stepPeriod(period, 1)) : undefined}
      />
      <DateRangeSheet
        isVisible={isRangeSheetVisible}
        onClose={() => setIsRangeSheetVisible(false)}
        value={{ startDate: period.startDate, endDate: period.endDate }}
        onChange={range => onChange({ kind: 'range', ...range })}
      />
    </>
  );
}
