import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { OfflineState, QueryState } from '../../components';
import { useStores } from '../../context/StoresContext';

/** A QueryState that hides loaded figures while offline, since they lack the latest sales. */
export const ReportState = observer(function ReportState(queryStateProps) {
  const { t } = useTranslation('reports');
  const { connection } = useStores();

  if (!connection.isOnline) {
    return <OfflineState message={t('offline')} onRetry={() => queryStateProps.query.refetch()} />;
  }
  return (
    <QueryState errorTitle={t('loadFailed')} offlineMessage={t('offline')} {...queryStateProps} />
  );
});
