import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useStores } from '../../context/StoresContext';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { CodeField, useCredentialMessages } from './CredentialFields';
import { FormSheet } from '../../components';

export function JoinBusinessSheet({ isVisible, onClose }) {
  const { t } = useTranslation('auth');
  const { session } = useStores();
  const form = useForm({ defaultValues: { invite_code: '' } });
  const submission = useFormSubmit(
    form,
    values => session.acceptInvite(values.invite_code),
    useCredentialMessages(),
  );

  return (
    <FormSheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('signUp.inviteHeading')}
      submitLabel={t('business.joinSubmit')}
      submission={submission}
    >
      <CodeField
        control={form.control}
        name="invite_code"
        label={t('field.inviteCode')}
        returnKeyType="go"
        onSubmitEditing={submission.submit}
      />
    </FormSheet>
  );
}
