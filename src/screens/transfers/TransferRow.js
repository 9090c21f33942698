import { useTranslation } from 'react-i18next';

import { ListItem } from '../../components';
import { useFormat } from '../../context/FormatContext';
import { TransferStatusBadge } from './TransferStatusBadge';

/** A transfer as the store `storeId` sees it. */
export function TransferRow({ transfer, storeId, isSelected, onPress }) {
  const { t } = useTranslation('transfers');
  const { formatRelativeDateTime } = useFormat();
  const isIncoming = transfer.to_store === storeId;

  return (
    <ListItem
      icon={isIncoming ? 'arrow-bottom-left' : 'arrow-top-right'}
      iconTone={isIncoming && transfer.status === 'sent' ? 'primary' : 'neutral'}
      title={
        isIncoming
          ? t('fromStore', { name: transfer.from_store_name })
          : t('toStore', { name: transfer.to_store_name })
      }
      subtitle={`${transfer.number} · ${formatRelativeDateTime(
        transfer.sent_at ?? transfer.created_at,
      )}`}
      value={t('common:pieceCount', { count: transfer.qty })}
      valueCaption={<TransferStatusBadge transfer={transfer} />}
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}
