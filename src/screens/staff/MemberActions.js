import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  ConfirmDialog,
  ListCard,
  ListItem,
  Sheet,
  showErrorToast,
  Text,
} from '../../components';
import { useFormat } from '../../context/FormatContext';
import { useStores } from '../../context/StoresContext';
import { useIssueResetCode, useUpdateStaffMember } from '../../queries/staff';
import { getErrorMessage } from '../../utils/errors';
import { CodeCard } from './CodeCard';

/** What can be done to an active member besides changing their access. */
export function MemberActions({ member }) {
  const { t } = useTranslation('staff');
  const { formatRelativeDateTime } = useFormat();
  const { isOwner } = useStores().session;
  const updateMember = useUpdateStaffMember(member.id);
  const issueResetCode = useIssueResetCode();
  const [openModal, setOpenModal] = useState(null);
  const closeModal = () => setOpenModal(null);
  const name = member.name || member.login_identifier;

  const showResetCode = () =>
    issueResetCode.mutate(member.id, {
      onSuccess: () => setOpenModal('resetCode'),
      onError: showErrorToast,
    });

  return (
    <>
      {member.active ? (
        <ListCard>
          {isOwner ? (
            <ListItem
              isIconPlain
              icon="lock-reset"
              title={t('resetCode.action')}
              disabled={issueResetCode.isPending}
              onPress={showResetCode}
            />
          ) : null}
          <ListItem
            isIconPlain
            isDestructive
            icon="account-off-outline"
            title={t('deactivate.action')}
            onPress={() => setOpenModal('deactivate')}
          />
        </ListCard>
      ) : null}
      <Sheet
        isVisible={openModal === 'resetCode'}
        onClose={closeModal}
        title={t('resetCode.title')}
      >
        <Text color="textSecondary">{t('resetCode.message', { name })}</Text>
        {issueResetCode.data ? (
          <CodeCard
            code={issueResetCode.data.reset_code}
            getShareText={code => t('resetCode.shareText', { code })}
          />
        ) : null}
      </Sheet>
      <ConfirmDialog
        isDestructive
        isVisible={openModal === 'deactivate'}
        title={t('deactivate.title', { name })}
        message={t('deactivate.message')}
        confirmLabel={t('deactivate.action')}
        isLoading={updateMember.isPending}
        error={updateMember.error && getErrorMessage(updateMember.error)}
        onConfirm={() => updateMember.mutate({ active: false }, { onSuccess: closeModal })}
        onCancel={closeModal}
        onModalHide={updateMember.reset}
        testID="deactivate-dialog"
      >
        <Banner
          tone="neutral"
          icon="sync"
          message={t('lastSynced', { time: formatRelativeDateTime(member.last_synced_at) })}
        />
      </ConfirmDialog>
    </>
  );
}
