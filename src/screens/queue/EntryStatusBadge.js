import { useTranslation } from 'react-i18next';

import { StatusBadge } from '../../components';

const BADGES = {
  waiting: { tone: 'primary', icon: 'sync' },
  rejected: { tone: 'error', icon: 'alert-circle' },
};

export function EntryStatusBadge({ status }) {
  const { t } = useTranslation('queue');
  return <StatusBadge {...BADGES[status]} label={t(`status.${status}`)} />;
}
