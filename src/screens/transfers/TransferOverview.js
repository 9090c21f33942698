import { useTranslation } from 'react-i18next';

import { ListCard, ListItem } from '../../components';
import { useFormat } from '../../context/FormatContext';
import { joinDetails } from '../../utils/text';
import { HeadlineFigure } from '../documentLines/HeadlineFigure';
import { NoteRow } from '../documentLines/NoteRow';
import { TransferStatusBadge } from './TransferStatusBadge';

/** One end of a transfer. `occurredAt` is absent until the goods have left or arrived. */
function StoreStep({ icon, title, occurredAt, doneLabel, pendingLabel, memberName }) {
  const { formatRelativeDateTime } = useFormat();
  const subtitle = occurredAt
    ? joinDetails(doneLabel, formatRelativeDateTime(occurredAt), memberName)
    : pendingLabel;

  return (
    <ListItem
      icon={icon}
      iconTone={occurredAt ? 'success' : 'neutral'}
      title={title}
      subtitle={subtitle}
    />
  );
}

export function TransferOverview({ transfer }) {
  const { t } = useTranslation('transfers');
  const isReceived = transfer.status === 'received';
  const isCancelled = transfer.status === 'cancelled';

  return (
    <ListCard>
      <HeadlineFigure
        label={t(`headline.${transfer.status}`)}
        value={
          isReceived && transfer.shortage > 0
            ? t('documentLines:countOfTotal', {
                qty: transfer.qty - transfer.shortage,
                total: transfer.qty,
              })
            : t('common:pieceCount', { count: transfer.qty })
        }
        badge={<TransferStatusBadge transfer={transfer} />}
      />
      <StoreStep
        icon="arrow-top-right"
        title={t('fromStore', { name: transfer.from_store_name })}
        occurredAt={transfer.sent_at}
        memberName={transfer.sent_by_name}
        doneLabel={t('view.sent')}
        pendingLabel={isCancelled ? undefined : t('notSent')}
      />
      <StoreStep
        icon="arrow-bottom-left"
        title={t('toStore', { name: transfer.to_store_name })}
        occurredAt={transfer.received_at}
        memberName={transfer.received_by_name}
        doneLabel={t('view.received')}
        pendingLabel={isCancelled ? undefined : t('notReceived')}
      />
      {transfer.note ? <NoteRow note={transfer.note} /> : null}
    </ListCard>
  );
}
