import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppBarAction, OptionSheet } from '../../components';
import { useFormat } from '../../context/FormatContext';
import { useStores } from '../../context/StoresContext';
import { usePrinter } from '../../hooks/usePrinter';
import { buildPurchasePrintout } from '../../services/print/purchase';

/** Prints the order for its supplier, or shares it as a PDF. */
export const PurchaseShareAction = observer(function PurchaseShareAction({ purchase }) {
  const { t } = useTranslation('purchases');
  const format = useFormat();
  const { session, catalog, settings } = useStores();
  const { print, sharePdf, isBusy } = usePrinter();
  const [isOpen, setIsOpen] = useState(false);

  const outputPurchase = action => {
    const printout = buildPurchasePrintout({
      purchase,
      business: session.business,
      store: session.getStore(purchase.store_id) ?? session.store,
      getProduct: catalog.getProduct,
      format,
      paperSize: action === 'print' ? settings.paperSize : 'a4',
    });
    return action === 'print' ? print(printout) : sharePdf(printout);
  };

  return (
    <>
      <AppBarAction
        icon="share-variant-outline"
        label={t('share.title')}
        disabled={isBusy}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('share.title')}
        options={[
          { value: 'share', icon: 'file-pdf-box', label: t('share.pdf') },
          { value: 'print', icon: 'printer-outline', label: t('common:print') },
        ]}
        onSelect={outputPurchase}
      />
    </>
  );
});
