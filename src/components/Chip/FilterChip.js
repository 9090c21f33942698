import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet } from '../Modal/OptionSheet';
import { Chip } from './Chip';

/** A chip that filters by one of `options`. A `value` of null means no filter. */
export function FilterChip({ label, value, options, onChange, isSearchable, testID }) {
  const { t } = useTranslation('common');
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find(option => option.value === value);

  return (
    <>
      <Chip
        hasMenu
        label={selectedOption?.label ?? label}
        isSelected={Boolean(selectedOption)}
        onPress={() => setIsOpen(true)}
        testID={testID}
      />
      <OptionSheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        options={[{ value: null, label: t('all') }, ...options]}
        value={value ?? null}
        onSelect={onChange}
        isSearchable={isSearchable}
      />
    </>
  );
}
