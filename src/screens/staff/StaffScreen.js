import { partition } from 'lodash';
import { useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, CardList, Fab, ListDetail, QueryState, Screen } from '../../components';
import { DiscardDialogContext } from '../../context/DiscardDialogContext';
import { useRefresh } from '../../hooks/useRefresh';
import { useInvites, useStaff } from '../../queries/staff';
import { useLayout } from '../../theme';
import { getErrorMessage } from '../../utils/errors';
import { InviteMenu } from './InviteMenu';
import { StaffMemberDetail } from './StaffMemberScreen';
import { InviteRow, MemberRow } from './StaffRows';

export function StaffScreen({ navigation }) {
  const { t } = useTranslation('staff');
  const { isWide } = useLayout();
  const staff = useStaff();
  const invites = useInvites();
  const { refresh, isRefreshing } = useRefresh(() =>
    Promise.all([staff.refetch(), invites.refetch()]),
  );
  const [selectedMemberId, setSelectedMemberId] = useState(null);
  const [hasUnsavedChanges, setHasUnsavedChanges] = useState(false);
  const confirmDiscard = useContext(DiscardDialogContext);
  const [inviteMenu, setInviteMenu] = useState({ isVisible: false });

  const [activeMembers, inactiveMembers] = partition(staff.items, 'active');
  const sections = [
    { key: 'active', title: t('section.active'), data: activeMembers },
    { key: 'invited', title: t('section.invited'), data: invites.data?.items ?? [] },
    { key: 'inactive', title: t('section.inactive'), data: inactiveMembers },
  ];

  const openMember = memberId => {
    if (!isWide) {
      navigation.navigate('StaffMember', { memberId });
    } else if (hasUnsavedChanges && memberId !== selectedMemberId) {
      confirmDiscard(() => setSelectedMemberId(memberId));
    } else {
      setSelectedMemberId(memberId);
    }
  };

  const renderItem = ({ item, section }) =>
    section.key === 'invited' ? (
      <InviteRow invite={item} onPress={() => setInviteMenu({ isVisible: true, invite: item })} />
    ) : (
      <MemberRow
        member={item}
        isSelected={isWide && item.id === selectedMemberId}
        onPress={() => openMember(item.id)}
      />
    );

  const renderFooter = () => {
    if (invites.error && !invites.data) {
      return (
        <Banner
          tone="error"
          message={getErrorMessage(invites.error)}
          actionLabel={t('common:retry')}
          onAction={invites.refetch}
        />
      );
    }
    const isAlone = staff.items.length === 1 && invites.data?.items.length === 0;
    return isAlone ? (
      <Banner icon="account-multiple-plus-outline" message={t('aloneHint')} />
    ) : null;
  };

  const list = (
    <Screen
      title={t('title')}
      isScrollable={false}
      fab={<Fab label={t('invite.title')} onPress={() => navigation.navigate('InviteStaff')} />}
    >
      <QueryState query={staff}>
        <CardList
          pagedQuery={staff}
          hasFab
          sections={sections}
          renderItem={renderItem}
          footer={renderFooter()}
          onRefresh={refresh}
          isRefreshing={isRefreshing}
        />
      </QueryState>
      <InviteMenu
        {...inviteMenu}
        onClose={() => setInviteMenu({ ...inviteMenu, isVisible: false })}
      />
    </Screen>
  );

  return (
    <ListDetail
      list={list}
      detail={
        selectedMemberId && (
          <StaffMemberDetail memberId={selectedMemberId} onDirtyChange={setHasUnsavedChanges} />
        )
      }
      placeholder={t('placeholder')}
      placeholderIcon="shield-account-outline"
    />
  );
}
