import { take, union } from 'lodash';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow, TextField } from '../../components';
import { useExpenseCategories } from '../../queries/expenses';

const PRESET_CATEGORIES = ['rent', 'wages', 'transport', 'meals', 'packaging', 'utilities'];
const MAX_SUGGESTION_COUNT = 8;
const MAX_CATEGORY_LENGTH = 60;

/** The form field `category`: free text, or one tap on a used or a common category. */
export function CategoryField({ control, storeId }) {
  const { t } = useTranslation('expenses');
  const usedCategories = useExpenseCategories(storeId);
  const presetCategories = PRESET_CATEGORIES.map(key => t(`preset.${key}`));
  const { field, fieldState } = useController({
    control,
    name: 'category',
    rules: { validate: category => category.trim() !== '' || t('categoryRequired') },
  });

  return (
    <>
      <TextField
        ref={field.ref}
        label={t('category')}
        value={field.value}
        onChangeText={field.onChange}
        error={fieldState.error?.message}
        maxLength={MAX_CATEGORY_LENGTH}
      />
      <ChipRow isWrapping>
        {take(union(usedCategories, presetCategories), MAX_SUGGESTION_COUNT).map(category => (
          <Chip
            key={category}
            label={category}
            isSelected={category === field.value}
            onPress={() => field.onChange(category)}
          />
        ))}
      </ChipRow>
    </>
  );
}
