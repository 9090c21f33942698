import { useState } from 'react';

import { OptionSheet } from '../Modal/OptionSheet';
import { PickerField } from './PickerField';

/** `options` are those of OptionSheet. */
export function SelectField({ value, options, onChange, isSearchable, ...fieldProps }) {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerField
        {...fieldProps}
        text={options.find(option => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        title={fieldProps.label}
        options={options}
        value={value ?? null}
        onSelect={onChange}
        isSearchable={isSearchable}
      />
    </>
  );
}
