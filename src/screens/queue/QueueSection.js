import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { Column, ListCard, ListItem, SectionHeader } from '../../components';
import { useStores } from '../../context/StoresContext';
import { spacing } from '../../theme';
import { QueueRow } from './QueueRow';
import { sortEntries } from './sortEntries';

// This card is not virtualized, and a day offline leaves hundreds of entries.
const MAX_ROW_COUNT = 5;

/** The "On this device" card, for every entry or for those of `customerId`. */
export const QueueSection = observer(function QueueSection({ customerId }) {
  const { t } = useTranslation('queue');
  const navigation = useNavigation();
  const { queue } = useStores();
  const entries = queue.unawaitedEntries.filter(
    entry => !customerId || entry.customerId === customerId,
  );
  if (entries.length === 0) {
    return null;
  }

  return (
    <Column gap={spacing.md}>
      <SectionHeader title={`${t('title')} · ${entries.length}`} />
      <ListCard>
        {sortEntries(entries)
          .slice(0, MAX_ROW_COUNT)
          .map(entry => (
            <QueueRow key={entry.clientUuid} entry={entry} />
          ))}
        {entries.length > MAX_ROW_COUNT && (
          <ListItem title={t('viewAll')} hasChevron onPress={() => navigation.navigate('Queue')} />
        )}
      </ListCard>
    </Column>
  );
});
