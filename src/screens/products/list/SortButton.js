import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, OptionSheet } from '../../../components';
import { SORTS } from './productRows';

export function SortButton({ sort, onChange }) {
  const { t } = useTranslation('products');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const getLabel = value => t(`list.sorts.${value}`);

  return (
    <>
      <Button
        variant="outlined"
        isCompact
        icon="sort-variant"
        label={getLabel(sort)}
        accessibilityLabel={`${t('list.sortBy')}, ${getLabel(sort)}`}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('list.sortBy')}
        options={SORTS.map(value => ({ value, label: getLabel(value) }))}
        value={sort}
        onSelect={onChange}
      />
    </>
  );
}
