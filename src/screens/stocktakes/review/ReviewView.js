import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AppBarAction,
  Banner,
  Button,
  EmptyState,
  Inset,
  ListSkeleton,
  QueryState,
  Row,
  Screen,
} from '../../../components';
import { useFormat } from '../../../context/FormatContext';
import { useStores } from '../../../context/StoresContext';
import { useStocktakeTotals } from '../../../queries/stocktakes';
import { joinDetails } from '../../../utils/text';
import { formatProgress, getScopeName } from '../stocktakeText';
import { UnsavedCountBanners } from '../UnsavedCountBanners';
import { EditCountSheet } from './EditCountSheet';
import { ReviewDialogs } from './ReviewDialogs';
import { ReviewLines } from './ReviewLines';
import { usePostingBlocker } from './usePostingBlocker';

/** The differences of an open stocktake, or the result of a closed one. */
export const ReviewView = observer(function ReviewView({
  stocktake,
  counts,
  onKeepCounting,
  onClosed,
}) {
  const { t } = useTranslation('stocktakes');
  const { formatRelativeDateTime } = useFormat();
  const { session } = useStores();
  const totalsQuery = useStocktakeTotals(stocktake.id);
  const blocker = usePostingBlocker(stocktake, counts);
  const [openAction, setOpenAction] = useState(null);
  const [editedLine, setEditedLine] = useState(null);
  const isOpen = stocktake.status === 'counting';
  const closingText =
    !isOpen && joinDetails(formatRelativeDateTime(stocktake.closed_at), stocktake.closed_by_name);
  const unsavedCountBanners = <UnsavedCountBanners stocktake={stocktake} counts={counts} />;

  const saveCount = counted => {
    counts.record({ [editedLine.variant_id]: counted });
    counts.synchronize();
  };

  const footer = (
    <>
      {blocker && totalsQuery.data ? <Banner {...blocker} /> : null}
      <Row>
        <Button flex variant="tonal" label={t('review.keepCounting')} onPress={onKeepCounting} />
        <Button
          flex
          label={t('post.action')}
          disabled={Boolean(blocker) || !totalsQuery.data || stocktake.counted_count === 0}
          onPress={() => setOpenAction('post')}
          testID="update-stock"
        />
      </Row>
    </>
  );

  return (
    <Screen
      title={isOpen ? t('review.title') : t('resultTitle', { number: stocktake.number })}
      subtitle={joinDetails(
        session.getStore(stocktake.store_id)?.name,
        getScopeName(stocktake),
        formatProgress(stocktake.counted_count, stocktake.variant_count),
      )}
      action={
        isOpen && (
          <AppBarAction
            icon="trash-can-outline"
            label={t('cancel.action')}
            onPress={() => setOpenAction('cancel')}
          />
        )
      }
      isScrollable={false}
      footer={isOpen && footer}
    >
      {stocktake.status === 'cancelled' ? (
        <>
          <Inset>{unsavedCountBanners}</Inset>
          <EmptyState
            icon="clipboard-remove-outline"
            title={t('cancel.done')}
            message={`${t('cancel.doneMessage')}\n${closingText}`}
          />
        </>
      ) : (
        <QueryState
          query={totalsQuery}
          skeleton={<ListSkeleton hasPhoto />}
          offlineMessage={isOpen ? t('review.offline') : undefined}
        >
          <ReviewLines
            stocktakeId={stocktake.id}
            counts={counts}
            totalsQuery={totalsQuery}
            notices={
              <>
                {isOpen ? null : (
                  <Banner tone="success" message={joinDetails(t('status.posted'), closingText)} />
                )}
                {unsavedCountBanners}
              </>
            }
            onEdit={isOpen ? setEditedLine : undefined}
            onZeroUncounted={isOpen ? () => setOpenAction('zero-uncounted') : undefined}
          />
        </QueryState>
      )}
      {editedLine ? (
        <EditCountSheet line={editedLine} onSave={saveCount} onHidden={() => setEditedLine(null)} />
      ) : null}
      <ReviewDialogs
        stocktake={stocktake}
        totals={totalsQuery.data}
        openAction={openAction}
        isBlocked={Boolean(blocker)}
        onDismiss={() => setOpenAction(null)}
        onClosed={onClosed}
      />
    </Screen>
  );
});
