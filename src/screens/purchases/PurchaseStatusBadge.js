import { useTranslation } from 'react-i18next';

import { StatusBadge } from '../../components';

const BADGES = {
  draft: { tone: 'neutral', icon: 'pencil-outline' },
  ordered: { tone: 'primary', icon: 'truck-outline' },
  partial: { tone: 'warning', icon: 'circle-half-full' },
  received: { tone: 'success', icon: 'check' },
  cancelled: { tone: 'neutral', icon: 'cancel' },
};

export function PurchaseStatusBadge({ status }) {
  const { t } = useTranslation('purchases');
  return <StatusBadge {...BADGES[status]} label={t(`status.${status}`)} />;
}
