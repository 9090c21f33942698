import { useTranslation } from 'react-i18next';

import { FormSheet } from '../../components';
import { useSetRecoveryEmail } from '../../queries/account';
import { getNextFieldProps, LoginIdentifierField, PasswordField } from '../auth/CredentialFields';
import { useProtectedForm } from './useProtectedForm';

export function RecoveryEmailSheet({ recoveryEmail = '', ...sheetProps }) {
  const { t } = useTranslation('account');
  const setRecoveryEmail = useSetRecoveryEmail();
  const { form, formSheetProps } = useProtectedForm(
    { recovery_email: recoveryEmail },
    async values => {
      await setRecoveryEmail.mutateAsync(values);
      sheetProps.onClose();
    },
  );

  return (
    <FormSheet
      {...sheetProps}
      {...formSheetProps}
      title={t('recovery.title')}
      subtitle={t('recovery.hint')}
    >
      <LoginIdentifierField
        control={form.control}
        name="recovery_email"
        label={t('recovery.field')}
        icon="email-outline"
        rules={{}}
        autoComplete="email"
        {...getNextFieldProps(form, 'password')}
      />
      <PasswordField control={form.control} label={t('currentPassword')} />
    </FormSheet>
  );
}
