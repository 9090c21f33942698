import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, ListItem, Screen } from '../../components';
import { useStores } from '../../context/StoresContext';
import { useUpdateUser } from '../../queries/account';
import { ChangePasswordSheet } from './ChangePasswordSheet';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { PersonHeader } from './PersonHeader';
import { RecoveryEmailSheet } from './RecoveryEmailSheet';
import { RenameSheet } from './RenameSheet';
import { SignOutDialog } from './SignOutDialog';

export const AccountScreen = observer(function AccountScreen() {
  const { t } = useTranslation('account');
  const { user, member, business, serverAddress } = useStores().session;
  const updateUser = useUpdateUser();
  const [openSheet, setOpenSheet] = useState(null);
  if (!user) {
    return null;
  }

  const getRowProps = name => ({ isIconPlain: true, onPress: () => setOpenSheet(name) });
  const getSheetProps = name => ({
    isVisible: openSheet === name,
    onClose: () => setOpenSheet(null),
  });
  const isPhoneUser = !user.login_identifier.includes('@');

  return (
    <Screen title={t('title')}>
      <PersonHeader
        person={user}
        caption={member && `${t(`common:role.${member.role}`)} · ${business.name}`}
      />
      <ListCard>
        <ListItem
          {...getRowProps('name')}
          hasChevron
          icon="account-outline"
          title={t('name')}
          detail={user.name}
        />
        <ListItem
          {...getRowProps('password')}
          hasChevron
          icon="lock-outline"
          title={t('password.title')}
        />
        {isPhoneUser ? (
          <ListItem
            {...getRowProps('recovery')}
            hasChevron
            icon="email-outline"
            title={t('recovery.title')}
            detail={user.recovery_email ?? t('recovery.none')}
          />
        ) : null}
        <ListItem isIconPlain icon="server-outline" title={t('server')} subtitle={serverAddress} />
      </ListCard>
      <ListCard>
        <ListItem {...getRowProps('signOut')} icon="logout" title={t('signOut.action')} />
        <ListItem
          {...getRowProps('delete')}
          isDestructive
          icon="trash-can-outline"
          title={t('delete.action')}
        />
      </ListCard>
      <RenameSheet
        {...getSheetProps('name')}
        title={t('auth:field.name')}
        name={user.name}
        onSave={updateUser.mutateAsync}
      />
      <ChangePasswordSheet {...getSheetProps('password')} />
      <RecoveryEmailSheet {...getSheetProps('recovery')} recoveryEmail={user.recovery_email} />
      <SignOutDialog {...getSheetProps('signOut')} />
      <DeleteAccountSheet {...getSheetProps('delete')} />
    </Screen>
  );
});
