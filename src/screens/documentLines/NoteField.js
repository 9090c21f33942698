import { useTranslation } from 'react-i18next';

import { FormTextField } from '../../components';
import { MAX_PURCHASING_NOTE_LENGTH } from '../../constants/limits';

/** The optional `note` of a react-hook-form form. */
export function NoteField({ control, isDisabled, placeholder }) {
  const { t } = useTranslation('common');

  return (
    <FormTextField
      control={control}
      name="note"
      isQuiet
      icon="note-text-outline"
      accessibilityLabel={t('note')}
      placeholder={placeholder ?? t('note')}
      maxLength={MAX_PURCHASING_NOTE_LENGTH}
      editable={!isDisabled}
    />
  );
}
