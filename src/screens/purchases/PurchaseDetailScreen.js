import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, LoadedScreen, Screen, SectionHeader, SegmentedControl } from '../../components';
import { useFormat } from '../../context/FormatContext';
import { usePurchase } from '../../queries/purchases';
import { joinDetails } from '../../utils/text';
import { LineList } from '../documentLines/LineList';
import { ProductLines } from '../documentLines/ProductLines';
import { SupplierEntryRow } from '../suppliers/SupplierEntryRow';
import { PurchaseActions } from './PurchaseActions';
import { formatLinesCost, formatUnitsAtCost, getOutstandingQty } from './purchaseLines';
import { PurchaseOverview } from './PurchaseOverview';
import { PurchaseShareAction } from './PurchaseShareAction';

const QTY_READERS = {
  ordered: line => line.qty_ordered,
  received: line => line.qty_received,
  outstanding: getOutstandingQty,
  returned: line => line.qty_returned,
};

/** Returns the keys of QTY_READERS that show different figures, the default first. */
function listQtyViews(purchase) {
  const isShort = purchase.qty_received < purchase.qty_ordered;
  const returnedViews = purchase.qty_returned > 0 ? ['returned'] : [];
  switch (purchase.status) {
    case 'partial':
      return ['ordered', 'received', 'outstanding', ...returnedViews];
    case 'received':
      return ['received', ...(isShort ? ['ordered'] : []), ...returnedViews];
    default:
      return ['ordered'];
  }
}

function PurchaseBody({ purchase, onRefresh, isRefreshing }) {
  const { t } = useTranslation('purchases');
  const { formatMoney } = useFormat();
  const [chosenView, setChosenView] = useState(null);
  const views = listQtyViews(purchase);
  const view = views.includes(chosenView) ? chosenView : views[0];
  const lines = purchase.lines
    .map(line => ({ ...line, qty: QTY_READERS[view](line) }))
    .filter(line => line.qty > 0);

  const header = (
    <>
      <PurchaseOverview purchase={purchase} />
      {views.length > 1 ? (
        <SegmentedControl
          options={views.map(value => ({ value, label: t(`view.${value}`) }))}
          value={view}
          onChange={setChosenView}
        />
      ) : null}
    </>
  );

  const history = purchase.entries.length > 0 && (
    <>
      <SectionHeader title={t('suppliers:history')} />
      <ListCard>
        {purchase.entries.map(entry => (
          <SupplierEntryRow key={entry.id} entry={entry} />
        ))}
      </ListCard>
    </>
  );

  return (
    <LineList
      lines={lines}
      renderLines={productLines => (
        <ProductLines
          lines={productLines}
          caption={formatUnitsAtCost(productLines, formatMoney)}
          amount={formatLinesCost(productLines, formatMoney)}
        />
      )}
      header={header}
      footer={history}
      onRefresh={onRefresh}
      isRefreshing={isRefreshing}
    />
  );
}

export function PurchaseDetail({ purchaseId }) {
  const { t } = useTranslation('purchases');
  const { formatRelativeDateTime } = useFormat();
  const query = usePurchase(purchaseId);

  return (
    <LoadedScreen query={query} title={t('purchase')}>
      {purchase => (
        <Screen
          title={t('detail.title', { number: purchase.number })}
          subtitle={joinDetails(
            formatRelativeDateTime(purchase.created_at),
            purchase.created_by_name,
          )}
          action={purchase.status !== 'cancelled' && <PurchaseShareAction purchase={purchase} />}
          footer={purchase.status !== 'cancelled' && <PurchaseActions purchase={purchase} />}
          isScrollable={false}
        >
          <PurchaseBody
            purchase={purchase}
            onRefresh={query.refresh}
            isRefreshing={query.isRefreshing}
          />
        </Screen>
      )}
    </LoadedScreen>
  );
}

export function PurchaseDetailScreen({ route }) {
  const { purchaseId } = route.params;
  return <PurchaseDetail key={purchaseId} purchaseId={purchaseId} />;
}
