import { observer } from 'mobx-react-lite';
import { useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Card,
  CardList,
  ChipRow,
  DateRangeChip,
  EmptyState,
  Fab,
  Figure,
  FilterChip,
  ListDetail,
  ListItem,
  QueryState,
  Screen,
} from '../../components';
import { DiscardDialogContext } from '../../context/DiscardDialogContext';
import { useFormat } from '../../context/FormatContext';
import { useStores } from '../../context/StoresContext';
import { useExpenseCategories, useExpenses } from '../../queries/expenses';
import { useLayout } from '../../theme';
import { getMonthRange } from '../../utils/dates';
import { groupIntoDateSections } from '../../utils/dateSections';
import { joinDetails } from '../../utils/text';
import { ConnectionBanner } from '../queue/ConnectionBanner';
import { ExpenseEditor } from './ExpenseFormScreen';

function ExpenseRow({ expense, isSelected, onPress }) {
  const { t } = useTranslation('common');
  const { formatMoney } = useFormat();

  return (
    <ListItem
      icon="wallet-outline"
      title={expense.category}
      subtitle={joinDetails(t(`method.${expense.method}`), expense.note)}
      value={formatMoney(expense.amount)}
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}

export const ExpensesScreen = observer(function ExpensesScreen({ navigation }) {
  const { t } = useTranslation('expenses');
  const { formatRelativeDate, formatMoney, getToday } = useFormat();
  const { storeId, store } = useStores().session;
  const { isWide } = useLayout();
  const confirmDiscard = useContext(DiscardDialogContext);
  const [range, setRange] = useState(() => ({ ...getMonthRange(getToday()), endDate: getToday() }));
  const [category, setCategory] = useState(null);
  // `{expenseId}` of the editor beside the list; `expenseId` is undefined for a new expense.
  const [editor, setEditor] = useState(null);
  const [isEditorDirty, setIsEditorDirty] = useState(false);
  const query = useExpenses({ storeId, range, category });
  const categories = useExpenseCategories(storeId);
  const isEmpty = query.isSuccess && query.items.length === 0;

  function openExpense(expenseId) {
    if (!isWide) {
      navigation.navigate('ExpenseForm', { expenseId });
    } else if (editor && editor.expenseId !== expenseId && isEditorDirty) {
      confirmDiscard(() => setEditor({ expenseId }));
    } else {
      setEditor({ expenseId });
    }
  }

  const filters = (
    <>
      <ConnectionBanner />
      <ChipRow>
        <DateRangeChip isClearable value={range} onChange={setRange} />
        <FilterChip
          label={t('category')}
          value={category}
          options={categories.map(name => ({ value: name, label: name }))}
          onChange={setCategory}
        />
      </ChipRow>
    </>
  );

  const list = (
    <Screen
      title={t('title')}
      subtitle={store.name}
      isScrollable={false}
      toolbar={filters}
      fab={!isEmpty && <Fab label={t('add')} onPress={() => openExpense()} />}
    >
      <QueryState
        query={query}
        isEmpty={isEmpty}
        empty={
          <EmptyState
            icon="wallet-outline"
            title={range || category ? t('emptyFilterTitle') : t('emptyTitle')}
            message={t('emptyMessage')}
            actionLabel={t('add')}
            actionIcon="plus"
            onAction={() => openExpense()}
          />
        }
      >
        {() => (
          <CardList
            pagedQuery={query}
            hasFab
            sections={groupIntoDateSections(query.items, formatRelativeDate)}
            header={
              <Card>
                <Figure
                  label={t('total')}
                  value={formatMoney(query.firstPage.total_amount)}
                  testID="expense-total"
                />
              </Card>
            }
            renderItem={({ item }) => (
              <ExpenseRow
                expense={item}
                isSelected={isWide && item.id === editor?.expenseId}
                onPress={() => openExpense(item.id)}
              />
            )}
          />
        )}
      </QueryState>
    </Screen>
  );

  const detail = editor && (
    <ExpenseEditor
      key={editor.expenseId ?? 'new'}
      expenseId={editor.expenseId}
      onDirtyChange={setIsEditorDirty}
      onDone={() => setEditor(null)}
    />
  );

  return <ListDetail list={list} detail={detail} placeholder={t('placeholder')} />;
});
