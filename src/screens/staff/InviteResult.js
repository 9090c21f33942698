import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Screen } from '../../components';
import { useStores } from '../../context/StoresContext';
import { CodeCard } from './CodeCard';

export function InviteResult({ invite, onDone }) {
  const { t } = useTranslation('staff');
  const { business, serverAddress } = useStores().session;
  const login = invite.login_identifier;
  const getShareText = code =>
    t('invite.shareText', { code, login, business: business.name, server: serverAddress });

  return (
    <Screen title={t('invite.title')} footer={<Button label={t('common:done')} onPress={onDone} />}>
      {invite.invite_code ? (
        <EmptyState
          icon="key-outline"
          title={t('invite.codeTitle')}
          message={t('invite.codeMessage', { login })}
        >
          <CodeCard code={invite.invite_code} getShareText={getShareText} />
        </EmptyState>
      ) : (
        <EmptyState
          icon="email-fast-outline"
          title={t('invite.sentTitle')}
          message={t('invite.sentMessage', { login })}
        />
      )}
    </Screen>
  );
}
