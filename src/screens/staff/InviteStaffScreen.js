import { compact, pick } from 'lodash';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Screen, SubmitFooter } from '../../components';
import { useStores } from '../../context/StoresContext';
import { useDeviceRegion } from '../../hooks/useDeviceRegion';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { useCreateInvite } from '../../queries/staff';
import { LoginIdentifierField } from '../auth/CredentialFields';
import { AccessFields } from './AccessFields';
import { InviteResult } from './InviteResult';

/** The route's optional `invite` is an earlier invite to repeat with a new code. */
export function InviteStaffScreen({ navigation, route }) {
  const { t, i18n } = useTranslation('staff');
  const { storeId } = useStores().session;
  const region = useDeviceRegion();
  const createInvite = useCreateInvite();
  const newInvite = {
    login_identifier: '',
    role: 'clerk',
    store_ids: compact([storeId]),
    permissions: [],
  };
  const form = useForm({
    defaultValues: pick(route.params?.invite ?? newInvite, Object.keys(newInvite)),
  });
  useUnsavedChangesGuard(form.formState.isDirty && !createInvite.isSuccess);
  const submission = useFormSubmit(
    form,
    values => createInvite.mutateAsync({ ...values, region, language: i18n.language }),
    {
      login_identifier: {
        invalid_request: t('auth:error.loginIdentifier'),
        duplicate_key: t('invite.alreadyMember'),
      },
    },
  );

  if (createInvite.isSuccess) {
    return <InviteResult invite={createInvite.data} onDone={() => navigation.goBack()} />;
  }
  return (
    <Screen
      title={t('invite.title')}
      backIcon="close"
      footer={
        <SubmitFooter submission={submission} label={t('invite.submit')} testID="invite-submit" />
      }
    >
      <LoginIdentifierField control={form.control} helper={t('invite.hint')} autoComplete="off" />
      <AccessFields control={form.control} />
    </Screen>
  );
}
