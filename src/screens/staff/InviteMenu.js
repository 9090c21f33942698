import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { OptionSheet, showErrorToast, showToast } from '../../components';
import { useRevokeInvite } from '../../queries/staff';

export function InviteMenu({ invite, ...sheetProps }) {
  const { t } = useTranslation('staff');
  const navigation = useNavigation();
  const revokeInvite = useRevokeInvite();

  const actions = {
    renew: () => navigation.navigate('InviteStaff', { invite }),
    revoke: () =>
      revokeInvite.mutate(invite.id, {
        onSuccess: () => showToast(t('invite.revoked')),
        onError: showErrorToast,
      }),
  };

  return (
    <OptionSheet
      {...sheetProps}
      title={invite?.login_identifier}
      options={[
        { value: 'renew', label: t('invite.renew'), icon: 'refresh' },
        { value: 'revoke', label: t('invite.revoke'), icon: 'close', isDestructive: true },
      ]}
      onSelect={action => actions[action]()}
    />
  );
}
