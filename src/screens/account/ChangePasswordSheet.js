import { useTranslation } from 'react-i18next';

import { FormSheet, showToast } from '../../components';
import { useChangePassword } from '../../queries/account';
import { getNextFieldProps, NewPasswordField, PasswordField } from '../auth/CredentialFields';
import { useProtectedForm } from './useProtectedForm';

export function ChangePasswordSheet(sheetProps) {
  const { t } = useTranslation('account');
  const changePassword = useChangePassword();
  const { form, formSheetProps } = useProtectedForm({ new_password: '' }, async values => {
    await changePassword.mutateAsync(values);
    showToast(t('password.changed'));
    sheetProps.onClose();
  });

  return (
    <FormSheet
      {...sheetProps}
      {...formSheetProps}
      title={t('password.title')}
      subtitle={t('password.hint')}
    >
      <PasswordField
        control={form.control}
        label={t('currentPassword')}
        {...getNextFieldProps(form, 'new_password')}
      />
      <NewPasswordField control={form.control} />
    </FormSheet>
  );
}
