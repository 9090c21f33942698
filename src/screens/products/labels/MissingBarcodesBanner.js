import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { Banner, getActiveVariants, showErrorToast } from '../../../components';
import { useStores } from '../../../context/StoresContext';
import { useGenerateProductBarcodes } from '../../../queries/products';

export const MissingBarcodesBanner = observer(function MissingBarcodesBanner({ product }) {
  const { t } = useTranslation('products');
  const canGenerate = useStores().session.hasPermission('edit_products');
  const generation = useGenerateProductBarcodes(product.id);
  const missingCount = getActiveVariants(product).filter(variant => !variant.barcode).length;

  return missingCount > 0 ? (
    <Banner
      tone="warning"
      icon="barcode-off"
      message={t('labels.missingBarcodes', { count: missingCount })}
      actionLabel={canGenerate && t(generation.isPending ? 'labels.generating' : 'labels.generate')}
      onAction={() => generation.mutate(undefined, { onError: showErrorToast })}
    />
  ) : null;
});
