import { useState } from 'react';

import { useFormat } from '../../context/FormatContext';
import { PickerField } from '../Field/PickerField';
import { DatePickerDialog } from './DatePickerDialog';

/** `value`, `minimumDate` and `maximumDate` are "YYYY-MM-DD" strings. */
export function DateField({ value, onChange, minimumDate, maximumDate, ...fieldProps }) {
  const { formatDate } = useFormat();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerField
        {...fieldProps}
        icon="calendar-blank-outline"
        text={value ? formatDate(value) : ''}
        onPress={() => setIsOpen(true)}
      />
      <DatePickerDialog
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        title={fieldProps.label}
        value={value}
        onChange={onChange}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
      />
    </>
  );
}
