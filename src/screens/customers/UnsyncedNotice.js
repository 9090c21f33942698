import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components';
import { useStores } from '../../context/StoresContext';

/** Warns that the server's figures lack this device's queued entries for which `isRelevant`. */
export const UnsyncedNotice = observer(function UnsyncedNotice({ isRelevant }) {
  const { t } = useTranslation('customers');
  const navigation = useNavigation();
  const { queue } = useStores();
  const count = queue.entries.filter(
    entry => entry.kind !== 'customer' && isRelevant(entry),
  ).length;

  return count > 0 ? (
    <Banner
      tone="warning"
      message={t('unsyncedCount', { count })}
      actionLabel={t('payment.review')}
      onAction={() => navigation.navigate('Queue')}
    />
  ) : null;
});
