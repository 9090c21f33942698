import { useTranslation } from 'react-i18next';

import { useStores } from '../../context/StoresContext';

/** Returns the name of the store that a report covers, or "All stores". */
export function useScopeName(storeId) {
  const { t } = useTranslation('common');
  const { session } = useStores();
  return storeId ? session.getStore(storeId)?.name : t('allStores');
}
