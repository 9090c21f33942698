import { useTranslation } from 'react-i18next';

import { StatusBadge } from '../../components';

const BADGES = {
  draft: { tone: 'neutral', icon: 'pencil-outline' },
  sent: { tone: 'primary', icon: 'truck-outline' },
  received: { tone: 'success', icon: 'check' },
  cancelled: { tone: 'neutral', icon: 'cancel' },
};

export function TransferStatusBadge({ transfer: { status, shortage } }) {
  const { t } = useTranslation('transfers');

  return shortage > 0 ? (
    <StatusBadge tone="warning" icon="alert-outline" label={t('shortBy', { qty: shortage })} />
  ) : (
    <StatusBadge {...BADGES[status]} label={t(`status.${status}`)} />
  );
}
