import { useTranslation } from 'react-i18next';

import { Column, ListCard, ListItem, Text } from '../../../components';
import { useFormat } from '../../../context/FormatContext';
import { useDocumentLink } from '../../../hooks/useDocumentLink';
import { joinDetails } from '../../../utils/text';
import { listOrderEvents } from './orderEvents';

const VALUE_COLORS = { success: 'success', neutral: 'textSecondary', warning: 'text' };

function EventItem({ event }) {
  const { formatRelativeDateTime } = useFormat();
  const openDocument = useDocumentLink()(event.link?.type, event.link?.id);
  const byline = joinDetails(formatRelativeDateTime(event.occurredAt), event.memberName);

  return (
    <ListItem
      icon={event.icon}
      iconTone={event.tone}
      title={event.title}
      subtitle={
        <Column>
          {[byline, ...event.notes.filter(Boolean)].map(note => (
            <Text key={note} variant="bodySmall" color="textSecondary">
              {note}
            </Text>
          ))}
        </Column>
      }
      value={event.value}
      valueColor={VALUE_COLORS[event.tone]}
      hasChevron={Boolean(openDocument)}
      onPress={openDocument}
      testID="order-event"
    />
  );
}

/** The order's payments, returns and void, and its note. A payment opens to be printed or voided. */
export function OrderHistory({ order }) {
  const { t } = useTranslation('orders');
  const { formatMoney } = useFormat();
  const events = listOrderEvents(order, { t, formatMoney });

  if (events.length === 0 && !order.note) {
    return null;
  }
  return (
    <ListCard>
      {events.map((event, index) => (
        <EventItem key={index} event={event} />
      ))}
      {order.note ? (
        <ListItem
          icon="note-text-outline"
          title={t('common:note')}
          subtitle={<Text color="textSecondary">{order.note}</Text>}
        />
      ) : null}
    </ListCard>
  );
}
