import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { Button, Row } from '../../components';
import { useFormat } from '../../context/FormatContext';
import { useStores } from '../../context/StoresContext';
import { usePrinter } from '../../hooks/usePrinter';
import { buildSalesReportPrintout } from '../../services/print/salesReport';
import { useScopeName } from './useScopeName';

export const PrintButtons = observer(function PrintButtons({ report, bestSellers, scope }) {
  const { t } = useTranslation('reports');
  const { session } = useStores();
  const format = useFormat();
  const { print, sharePdf, isBusy } = usePrinter();
  const scopeName = useScopeName(scope.storeId);

  const buildPrintout = () =>
    buildSalesReportPrintout({
      report,
      bestSellers,
      range: scope,
      business: session.business,
      store: { name: scopeName },
      format,
    });

  return (
    <Row>
      <Button
        flex
        variant="tonal"
        icon="printer-outline"
        label={t('print.action')}
        disabled={isBusy}
        onPress={() => print(buildPrintout())}
      />
      <Button
        flex
        variant="tonal"
        icon="share-variant-outline"
        label={t('common:share')}
        disabled={isBusy}
        onPress={() => sharePdf(buildPrintout())}
      />
    </Row>
  );
});
