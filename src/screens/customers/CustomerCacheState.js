import { observer } from 'mobx-react-lite';

import { QueryState } from '../../components';
import { useStores } from '../../context/StoresContext';

/** QueryState for the device's copy of the customers. */
export const CustomerCacheState = observer(function CustomerCacheState(stateProps) {
  const { customers } = useStores();
  const hasData = customers.isLoaded || customers.all.length > 0;
  const query = {
    data: hasData ? customers.all : undefined,
    isPending: !hasData,
    error: customers.error,
    refetch: customers.refresh,
  };
  return <QueryState {...stateProps} query={query} />;
});
