import { StyleSheet, View } from 'react-native';

import { useDeviceAdapters } from '../../context/DeviceAdaptersContext';
import { useFormat } from '../../context/FormatContext';
import { useTheme } from '../../theme';
import { Sheet } from '../Modal/Sheet';

/** The system's date picker: its own dialog on Android, and a calendar in a Sheet on iOS. */
export function DatePickerDialog({
  isVisible,
  onClose,
  title,
  value,
  onChange,
  minimumDate,
  maximumDate,
}) {
  const { DatePicker, isDatePickerInline } = useDeviceAdapters();
  const { language, getToday } = useFormat();
  const { colors, isDark } = useTheme();

  const picker = (
    <DatePicker
      value={value || getToday()}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      locale={language}
      isDark={isDark}
      accentColor={colors.accent}
      onCancel={onClose}
      onSelect={date => {
        onClose();
        onChange(date);
      }}
    />
  );

  if (!isDatePickerInline) {
    return isVisible ? picker : null;
  }
  return (
    <Sheet isVisible={isVisible} onClose={onClose} title={title}>
      <View style={styles.calendar}>{picker}</View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ calendar: { alignItems: 'center' } });
