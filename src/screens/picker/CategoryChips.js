import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '../../components';
import { useStores } from '../../context/StoresContext';

/** The catalogue's categories; a `category` of null selects all. */
export const CategoryChips = observer(function CategoryChips({ category, onChange, margin }) {
  const { t } = useTranslation('common');
  const { catalog } = useStores();
  if (catalog.categories.length < 2 && !category) {
    return null;
  }

  return (
    <ChipRow margin={margin}>
      <Chip label={t('all')} isSelected={!category} onPress={() => onChange(null)} />
      {catalog.categories.map(name => (
        <Chip
          key={name}
          label={name}
          isSelected={name === category}
          onPress={() => onChange(name)}
        />
      ))}
    </ChipRow>
  );
});
