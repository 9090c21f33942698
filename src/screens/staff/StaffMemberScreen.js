import { pick } from 'lodash';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner, LoadedScreen, Screen, showToast, SubmitFooter } from '../../components';
import { useFormat } from '../../context/FormatContext';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { useStaffMember, useUpdateStaffMember } from '../../queries/staff';
import { PersonHeader } from '../account/PersonHeader';
import { AccessFields } from './AccessFields';
import { MemberActions } from './MemberActions';

const getAccess = member => pick(member, 'role', 'store_ids', 'permissions');

function MemberNotice({ member }) {
  const { t } = useTranslation('staff');
  if (!member.is_editable) {
    const message = member.role === 'owner' ? t('member.ownerLocked') : t('member.locked');
    return <Banner tone="neutral" icon="lock-outline" message={message} />;
  }
  return member.active ? null : <Banner tone="warning" message={t('member.inactive')} />;
}

function MemberEditor({ member, onDirtyChange }) {
  const { t } = useTranslation('staff');
  const { formatRelativeDateTime } = useFormat();
  const updateMember = useUpdateStaffMember(member.id);
  const form = useForm({ values: getAccess(member) });
  const { isDirty } = form.formState;
  useUnsavedChangesGuard(isDirty);
  useEffect(() => onDirtyChange?.(isDirty), [isDirty, onDirtyChange]);
  const submission = useFormSubmit(form, async values => {
    const request = member.active ? values : { ...values, active: true };
    form.reset(getAccess(await updateMember.mutateAsync(request)));
    showToast(t('common:saved'));
  });
  const errorMessage =
    updateMember.error?.code === 'invalid_state'
      ? t('reactivate.activeElsewhere')
      : submission.errorMessage;

  return (
    <Screen
      title={t('member.title')}
      subtitle={t(`common:role.${member.role}`)}
      footer={
        member.is_editable && (
          <SubmitFooter
            submission={{ ...submission, errorMessage }}
            label={member.active ? t('common:save') : t('reactivate.action')}
            disabled={member.active && !isDirty}
          />
        )
      }
    >
      <PersonHeader
        person={member}
        caption={t('lastSynced', { time: formatRelativeDateTime(member.last_synced_at) })}
      />
      <MemberNotice member={member} />
      <AccessFields control={form.control} isReadOnly={!member.is_editable} />
      {member.is_editable ? <MemberActions member={member} /> : null}
    </Screen>
  );
}

export function StaffMemberDetail({ memberId, onDirtyChange }) {
  const { t } = useTranslation('staff');
  const query = useStaffMember(memberId);

  return (
    <LoadedScreen query={query} title={t('member.title')}>
      {member => <MemberEditor key={memberId} member={member} onDirtyChange={onDirtyChange} />}
    </LoadedScreen>
  );
}

export function StaffMemberScreen({ route }) {
  return <StaffMemberDetail memberId={route.params.memberId} />;
}
