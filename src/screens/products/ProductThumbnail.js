import { observer } from 'mobx-react-lite';

import { ProductPhoto } from '../../components';
import { useStores } from '../../context/StoresContext';

/** The cover photo of a product from the device's catalogue, given its ID. */
export const ProductThumbnail = observer(function ProductThumbnail({ productId, size = 44 }) {
  const { catalog } = useStores();
  return <ProductPhoto path={catalog.getProduct(productId)?.thumbnail_paths[0]} size={size} />;
});
