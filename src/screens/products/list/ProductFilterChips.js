import { isEqual } from 'lodash';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '../../../components';
import { ALL_FILTER } from './productRows';

export function ProductFilterChips({ filter, onChange, categories, lowStockCount, archivedCount }) {
  const { t } = useTranslation('products');
  const getSelectionProps = chipFilter => ({
    isSelected: isEqual(chipFilter, filter),
    onPress: () => onChange(chipFilter),
  });

  return (
    <ChipRow>
      <Chip label={t('common:all')} {...getSelectionProps(ALL_FILTER)} />
      {lowStockCount > 0 || filter.kind === 'lowStock' ? (
        <Chip
          label={t('list.lowStock', { productCount: lowStockCount })}
          icon="alert-outline"
          iconColor="warning"
          {...getSelectionProps({ kind: 'lowStock' })}
        />
      ) : null}
      {categories.map(category => (
        <Chip
          key={category}
          label={category}
          {...getSelectionProps({ kind: 'category', category })}
        />
      ))}
      {archivedCount > 0 || filter.kind === 'archived' ? (
        <Chip
          label={t('archived')}
          icon="archive-outline"
          {...getSelectionProps({ kind: 'archived' })}
        />
      ) : null}
    </ChipRow>
  );
}
