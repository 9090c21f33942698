import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  CardList,
  ConfirmDialog,
  DetailSkeleton,
  ListItem,
  QueryState,
  Row,
  Screen,
  showToast,
} from '../../components';
import { useFormat } from '../../context/FormatContext';
import { useStores } from '../../context/StoresContext';
import { useRefresh } from '../../hooks/useRefresh';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { useCashDrawer, useCreateDayClose, useDayCloses } from '../../queries/cash';
import { getErrorMessage } from '../../utils/errors';
import { compareAmounts, subtractAmounts } from '../../utils/money';
import { joinDetails } from '../../utils/text';
import { UnsyncedNotice } from '../customers/UnsyncedNotice';
import { CashMovementButton } from './CashMovementButton';
import { DrawerCountCard } from './DrawerCountCard';
import { VarianceBadge } from './VarianceBadge';

function DayCloseRow({ dayClose }) {
  const { formatMoney, formatRelativeDateTime } = useFormat();

  return (
    <ListItem
      icon="cash-register"
      title={formatRelativeDateTime(dayClose.created_at)}
      subtitle={joinDetails(dayClose.created_by_name, dayClose.note)}
      value={formatMoney(dayClose.counted_cash)}
      valueCaption={<VarianceBadge isDense variance={dayClose.variance} />}
    />
  );
}

function VarianceDialog({ request, ...dialogProps }) {
  const { t } = useTranslation('cash');
  const { formatMoney } = useFormat();
  const { counted_cash: countedCash, expected_cash: expectedCash } = request;

  return (
    <ConfirmDialog
      {...dialogProps}
      title={t('dayClose.confirmTitle')}
      message={t('dayClose.confirmMessage', {
        counted: formatMoney(countedCash),
        expected: formatMoney(expectedCash),
      })}
      confirmLabel={t('dayClose.confirm')}
      cancelLabel={t('dayClose.recount')}
    >
      <Row>
        <VarianceBadge variance={subtractAmounts(countedCash, expectedCash)} />
      </Row>
    </ConfirmDialog>
  );
}

export const DayCloseScreen = observer(function DayCloseScreen() {
  const { t } = useTranslation('cash');
  const { storeId, store } = useStores().session;
  const drawerQuery = useCashDrawer(storeId);
  const historyQuery = useDayCloses(storeId);
  const { refresh, isRefreshing } = useRefresh(() =>
    Promise.all([drawerQuery.refetch(), historyQuery.refetch()]),
  );
  const { mutate, isPending, isRequestFrozen, error } = useCreateDayClose();
  const [confirmation, setConfirmation] = useState(null);
  const { control, handleSubmit, reset, formState } = useForm({
    defaultValues: { counted_cash: '', note: '' },
  });
  useUnsavedChangesGuard(formState.isDirty);
  const expectedCash = drawerQuery.data?.expected_cash;
  const hideConfirmation = () => setConfirmation(shown => shown && { ...shown, isVisible: false });

  function closeDay(request) {
    hideConfirmation();
    mutate(request, {
      onSuccess() {
        reset();
        showToast(t('dayClose.saved'));
      },
      onError: () => drawerQuery.refetch(),
    });
  }

  const submitCount = handleSubmit(values => {
    const request = { ...values, store_id: storeId, expected_cash: expectedCash };
    if (isRequestFrozen || compareAmounts(values.counted_cash, expectedCash) === 0) {
      closeDay(request);
    } else {
      setConfirmation({ request, isVisible: true });
    }
  });

  const isCashChanged = error?.details?.some(detail => detail.field === 'expected_cash');
  const footer = (
    <>
      {error ? (
        <Banner
          tone="error"
          message={isCashChanged ? t('dayClose.cashChanged') : getErrorMessage(error)}
        />
      ) : null}
      <Row>
        <CashMovementButton flex />
        <Button
          flex
          label={isRequestFrozen ? t('common:retry') : t('dayClose.save')}
          isLoading={isPending}
          onPress={submitCount}
        />
      </Row>
    </>
  );

  return (
    <Screen
      title={t('dayClose.title')}
      subtitle={store.name}
      isScrollable={false}
      footer={drawerQuery.data && footer}
    >
      <QueryState query={drawerQuery} skeleton={<DetailSkeleton isInset />}>
        <CardList
          pagedQuery={historyQuery}
          sections={[{ key: 'history', title: t('dayClose.history'), data: historyQuery.items }]}
          header={
            <>
              <UnsyncedNotice isRelevant={entry => entry.storeId === storeId} />
              <DrawerCountCard
                control={control}
                expectedCash={expectedCash}
                isDisabled={isRequestFrozen}
              />
              <Banner icon="sync" message={t('dayClose.syncFirst')} />
            </>
          }
          renderItem={({ item }) => <DayCloseRow dayClose={item} />}
          empty={<QueryState query={historyQuery} skeleton={null} />}
          onRefresh={refresh}
          isRefreshing={isRefreshing}
        />
      </QueryState>
      {confirmation ? (
        <VarianceDialog
          {...confirmation}
          onConfirm={() => closeDay(confirmation.request)}
          onCancel={hideConfirmation}
        />
      ) : null}
    </Screen>
  );
});
