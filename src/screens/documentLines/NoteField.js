import { useTranslation } from 'react-i18next';

import { FormTextField } from '../../components';

export const MAX_NOTE_LENGTH = 500;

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
      maxLength={MAX_NOTE_LENGTH}
      editable={!isDisabled}
    />
  );
}
