import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { Banner, FormSheet, FormTextField, showToast } from '../../components';
import { useStores } from '../../context/StoresContext';
import { useDeleteAccount } from '../../queries/account';
import { normalizeSearchText } from '../../utils/text';
import { PasswordField } from '../auth/CredentialFields';
import { useProtectedForm } from './useProtectedForm';

export const DeleteAccountSheet = observer(function DeleteAccountSheet(sheetProps) {
  const { t } = useTranslation('account');
  const { session, queue } = useStores();
  const deleteAccount = useDeleteAccount();
  const business = session.business?.name;
  const { form, formSheetProps } = useProtectedForm({ businessName: '' }, async ({ password }) => {
    await deleteAccount.mutateAsync({ password, delete_business: session.isOwner });
    showToast(t('delete.done'));
  });
  const validateBusinessName = text =>
    normalizeSearchText(text) === normalizeSearchText(business) ||
    t('delete.businessNameMismatch', { business });

  return (
    <FormSheet
      {...sheetProps}
      {...formSheetProps}
      isDestructive
      title={t('delete.action')}
      submitLabel={t('delete.submit')}
    >
      <Banner
        tone="error"
        message={
          session.isOwner ? t('delete.ownerWarning', { business }) : t('delete.staffWarning')
        }
      />
      {queue.ownEntryCount > 0 ? (
        <Banner tone="warning" message={t('delete.queueWarning', { count: queue.ownEntryCount })} />
      ) : null}
      {session.isOwner ? (
        <FormTextField
          control={form.control}
          name="businessName"
          label={t('delete.businessName')}
          rules={{ validate: validateBusinessName }}
          autoCorrect={false}
        />
      ) : null}
      <PasswordField control={form.control} label={t('currentPassword')} />
    </FormSheet>
  );
});
