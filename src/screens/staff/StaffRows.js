import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { Avatar, ListItem, StatusBadge } from '../../components';
import { useFormat } from '../../context/FormatContext';
import { useStores } from '../../context/StoresContext';
import { joinDetails } from '../../utils/text';

/** Returns "Clerk · Stall A, Stall B" for a member or an invite, naming the stores we know. */
function useAccessSummary({ role, store_ids: storeIds }) {
  const { t } = useTranslation('staff');
  const { session } = useStores();
  const storeNames = storeIds.flatMap(storeId => session.getStore(storeId)?.name ?? []);
  const stores = role === 'owner' ? t('allStores') : storeNames.join(', ');
  return joinDetails(t(`common:role.${role}`), stores);
}

export const MemberRow = observer(function MemberRow({ member, isSelected, onPress }) {
  const { t } = useTranslation('staff');
  const { session } = useStores();
  const isOwnMember = member.id === session.member?.id;

  return (
    <ListItem
      hasChevron
      leading={<Avatar name={member.name} isFilled={isOwnMember} />}
      title={member.name || member.login_identifier}
      subtitle={useAccessSummary(member)}
      trailing={isOwnMember ? <StatusBadge tone="primary" label={t('you')} /> : null}
      isSelected={isSelected}
      onPress={onPress}
    />
  );
});

export const InviteRow = observer(function InviteRow({ invite, onPress }) {
  const { t } = useTranslation('staff');
  const { formatDate } = useFormat();
  const date = formatDate(invite.expires_at, 'short');

  return (
    <ListItem
      leading={<Avatar />}
      title={invite.login_identifier}
      subtitle={useAccessSummary(invite)}
      trailing={
        <StatusBadge
          tone={invite.is_expired ? 'error' : 'warning'}
          label={invite.is_expired ? t('invite.expired') : t('invite.validUntil', { date })}
        />
      }
      onPress={onPress}
    />
  );
});
