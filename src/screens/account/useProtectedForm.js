import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useCredentialMessages } from '../auth/CredentialFields';

/** A sheet's form that the user confirms with their current password, in the field `password`. */
export function useProtectedForm(values, sendValues) {
  const { t } = useTranslation('account');
  const form = useForm({ values: { ...values, password: '' } });
  const submission = useFormSubmit(form, sendValues, {
    ...useCredentialMessages(),
    password: { invalid_credentials: t('wrongPassword') },
    recovery_email: { invalid_request: t('recovery.invalid') },
  });

  // A closed sheet must not keep a typed password for the device's next user.
  return { form, formSheetProps: { submission, onModalHide: () => form.reset() } };
}
