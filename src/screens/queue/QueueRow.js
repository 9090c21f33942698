import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { Banner, ListItem } from '../../components';
import { useFormat } from '../../context/FormatContext';
import { useStores } from '../../context/StoresContext';
import { joinDetails } from '../../utils/text';
import { describeRejection } from './describeRejection';
import { EntryStatusBadge } from './EntryStatusBadge';

export const QueueRow = observer(function QueueRow({ entry }) {
  const { t } = useTranslation('queue');
  const navigation = useNavigation();
  const { catalog, session } = useStores();
  const format = useFormat();
  const { clientUuid, kind, createdAt } = entry;
  const isOwn = entry.memberId === session.member?.id;
  const isToday = format.toStoreDate(createdAt) === format.getToday();
  const details = [
    isToday ? format.formatTime(createdAt) : format.formatRelativeDateTime(createdAt),
    kind === 'order' ? t('common:pieceCount', { count: entry.unitCount }) : t(`kind.${kind}`),
    !isOwn && entry.memberName,
  ];
  const isPlainSale = kind === 'order' && isOwn && !entry.error;

  return (
    <ListItem
      title={entry.customerName ?? t('common:walkIn')}
      subtitle={joinDetails(...details)}
      value={kind === 'customer' ? undefined : format.formatMoney(entry.amount)}
      valueCaption={<EntryStatusBadge status={entry.status} />}
      onPress={() =>
        navigation.navigate(isPlainSale ? 'OrderDetail' : 'QueueEntry', { clientUuid })
      }
      testID="queue-row"
    >
      {entry.error && (
        <Banner
          tone="error"
          icon={null}
          message={t('notSynced', { cause: describeRejection(entry, catalog) })}
          actionLabel={t('review')}
        />
      )}
    </ListItem>
  );
});
