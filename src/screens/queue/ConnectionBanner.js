import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { Banner, Inset } from '../../components';
import { useStores } from '../../context/StoresContext';

/** Returns the Banner's props for the most urgent state, or null when all is well. */
function describeConnection({ connection, queue }, t) {
  const { rejectedCount, waitingCount } = queue;
  const waitingMessage = waitingCount > 0 && t('banner.waiting', { count: waitingCount });
  const isConnected = connection.isOnline && connection.isServerReachable;
  const connectionTitle = t(connection.isOnline ? 'banner.unreachable' : 'banner.offline');

  if (rejectedCount > 0) {
    return {
      tone: 'error',
      icon: 'alert-circle-outline',
      title: t('banner.rejected', { count: rejectedCount }),
      message: [!isConnected && connectionTitle, waitingMessage].filter(Boolean).join(' '),
    };
  }
  if (!isConnected) {
    return {
      tone: 'inverse',
      icon: 'cloud-off-outline',
      title: connectionTitle,
      message: waitingMessage || t('banner.keepSelling'),
    };
  }
  return waitingMessage ? { tone: 'primary', icon: 'sync', message: waitingMessage } : null;
}

/** The app's one banner for the connection and the queue. */
export const ConnectionBanner = observer(function ConnectionBanner({ hasAction = true }) {
  const { t } = useTranslation('queue');
  const navigation = useNavigation();
  const stores = useStores();
  const banner = describeConnection(stores, t);
  if (!banner) {
    return null;
  }
  const action = hasAction &&
    stores.queue.entries.length > 0 && {
      actionLabel: t(stores.queue.rejectedCount > 0 ? 'review' : 'view'),
      onAction: () => navigation.navigate('Queue'),
    };

  return (
    <Inset>
      <Banner {...banner} {...action} testID="connection-banner" />
    </Inset>
  );
});
