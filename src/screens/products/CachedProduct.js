import { observer } from 'mobx-react-lite';

import { LoadedScreen } from '../../components';
import { useStores } from '../../context/StoresContext';
import { useProduct } from '../../queries/products';

/**
 * Calls `children` with the device's copy of a product, which also works offline. Until the copy
 * has it, the product is fetched, and a screen named `title` shows the state of that request.
 */
export const CachedProduct = observer(function CachedProduct({ productId, title, children }) {
  const cachedProduct = useStores().catalog.getProduct(productId);
  const query = useProduct(productId, { enabled: !cachedProduct });

  return (
    <LoadedScreen query={{ ...query, data: cachedProduct ?? query.data }} title={title}>
      {children}
    </LoadedScreen>
  );
});
