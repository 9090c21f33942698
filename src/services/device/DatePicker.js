import DateTimePicker from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useCallback, useEffect, useRef } from 'react';
import { Platform } from 'react-native';

/** iOS draws a calendar in place. Android opens the system dialog and draws nothing in place. */
export const isDatePickerInline = Platform.OS === 'ios';

const parseOptionalDate = date => (date ? parseISO(date) : undefined);

/** Render it only while it is open. All dates are `yyyy-MM-dd` strings. */
export function DatePicker({
  value,
  minimumDate,
  maximumDate,
  locale,
  isDark,
  accentColor,
  onSelect,
  onCancel,
}) {
  // Android resets its dialog whenever a handler changes identity, so the handlers stay stable.
  const handlersRef = useRef({ onSelect, onCancel });
  useEffect(() => {
    handlersRef.current = { onSelect, onCancel };
  });
  const handleValueChange = useCallback(
    (_event, date) => handlersRef.current.onSelect(format(date, 'yyyy-MM-dd')),
    [],
  );
  const handleDismiss = useCallback(() => handlersRef.current.onCancel(), []);

  return (
    <DateTimePicker
      mode="date"
      display={isDatePickerInline ? 'inline' : 'default'}
      value={parseOptionalDate(value) ?? new Date()}
      minimumDate={parseOptionalDate(minimumDate)}
      maximumDate={parseOptionalDate(maximumDate)}
      locale={locale}
      themeVariant={isDark ? 'dark' : 'light'}
      accentColor={accentColor}
      onValueChange={handleValueChange}
      onDismiss={handleDismiss}
    />
  );
}
