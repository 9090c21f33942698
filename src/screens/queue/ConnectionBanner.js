import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { Banner, Inset } from '../../components';
import { useStores } from '../../context/StoresContext';

/** Returns the Banner's props for the most urgent state, or null when all is well. */
function describeConnection(connection, entries, t) {
  const rejectedCount = entries.filter(entry => entry.status === 'rejected').length;
  const waitingCount = entries.length - rejectedCount;
  const noun = entries.every(entry => entry.kind === 'order') ? 'sales' : 'records';
  const waitingMessage = waitingCount > 0 && t(`banner.${noun}.waiting`, { count: waitingCount });
  const isConnected = connection.isOnline && connection.isServerReachable;
  const connectionTitle = t(connection.isOnline ? 'banner.unreachable' : 'banner.offline');

  if (rejectedCount > 0) {
    return {
      tone: 'error',
      icon: 'alert-circle-outline',
      title: t(`banner.${noun}.rejected`, { count: rejectedCount }),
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

/**
 * The app's one banner for the connection and the queue. A screen that lists the queue's entries
 * itself passes `hasAction={false}`, and gets only the connection.
 */
export const ConnectionBanner = observer(function ConnectionBanner({ hasAction = true, style }) {
  const { t } = useTranslation('queue');
  const navigation = useNavigation();
  const { connection, queue } = useStores();
  const entries = hasAction ? queue.unawaitedEntries : [];
  const banner = describeConnection(connection, entries, t);
  if (!banner) {
    return null;
  }
  const openEntries = () =>
    entries.length === 1 && entries[0].status === 'rejected'
      ? navigation.navigate('QueueEntry', { clientUuid: entries[0].clientUuid })
      : navigation.navigate('Queue');
  const action = entries.length > 0 && {
    actionLabel: t(queue.rejectedCount > 0 ? 'review' : 'view'),
    onAction: openEntries,
  };

  return (
    <Inset style={style}>
      <Banner {...banner} {...action} testID="connection-banner" />
    </Inset>
  );
});
