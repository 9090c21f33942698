import { pick, pickBy } from 'lodash';
import { observer } from 'mobx-react-lite';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  AppBarAction,
  Card,
  Fieldset,
  FormAmountField,
  FormDateField,
  FormNoteField,
  FormPaymentMethodPicker,
  LoadedScreen,
  Screen,
  showToast,
  SubmitFooter,
} from '../../components';
import { useFormat } from '../../context/FormatContext';
import { useStores } from '../../context/StoresContext';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { useCreateExpense, useExpense, useUpdateExpense } from '../../queries/expenses';
import { POSITIVE_AMOUNT_RULES } from '../../utils/amountRules';
import { CategoryField } from './CategoryField';
import { DeleteExpenseDialog } from './DeleteExpenseDialog';

const EMPTY_VALUES = { amount: '', category: '', method: 'cash', note: '' };

const ExpenseForm = observer(function ExpenseForm({ expense, onDone, onDirtyChange }) {
  const { t } = useTranslation('expenses');
  const { formatMoney, getToday } = useFormat();
  const { session } = useStores();
  const storeId = expense?.store_id ?? session.storeId;
  const create = useCreateExpense();
  const update = useUpdateExpense(expense?.id);
  const [isDeleting, setIsDeleting] = useState(false);
  const form = useForm({
    defaultValues: expense
      ? pick(expense, 'date', Object.keys(EMPTY_VALUES))
      : { ...EMPTY_VALUES, date: getToday() },
  });
  const { control } = form;
  const { isDirty, defaultValues } = form.formState;
  const amount = form.watch('amount');
  const { leaveScreen } = useUnsavedChangesGuard(isDirty);

  useEffect(() => {
    onDirtyChange?.(isDirty);
  }, [isDirty, onDirtyChange]);

  function finish(message) {
    showToast(message);
    leaveScreen(onDone);
  }

  async function saveExpense(values) {
    await (expense
      ? update.mutateAsync(pickBy(values, (value, name) => value !== defaultValues[name]))
      : create.mutateAsync({ ...values, store_id: storeId }));
    finish(t('saved'));
  }

  const submission = useFormSubmit(form, saveExpense, {
    date: { invalid_request: t('errors:invalid_field') },
  });

  return (
    <Screen
      title={expense ? t('editTitle') : t('newTitle')}
      subtitle={session.getStore(storeId)?.name}
      backIcon="close"
      action={
        expense ? (
          <AppBarAction
            isDestructive
            label={t('common:delete')}
            onPress={() => setIsDeleting(true)}
          />
        ) : null
      }
      footer={
        <SubmitFooter
          submission={submission}
          label={create.isRequestFrozen ? t('common:retry') : t('save')}
          amount={amount ? formatMoney(amount) : undefined}
        />
      }
    >
      <Card>
        <Fieldset isDisabled={create.isRequestFrozen}>
          <FormAmountField
            control={control}
            name="amount"
            label={t('common:amount')}
            rules={POSITIVE_AMOUNT_RULES}
            autoFocus={!expense}
          />
          <CategoryField control={control} storeId={storeId} />
          <FormDateField
            control={control}
            name="date"
            label={t('common:date')}
            maximumDate={getToday()}
          />
          <FormPaymentMethodPicker control={control} name="method" label={t('method')} />
          <FormNoteField control={control} />
        </Fieldset>
      </Card>
      {expense ? (
        <DeleteExpenseDialog
          expense={expense}
          isVisible={isDeleting}
          onClose={() => setIsDeleting(false)}
          onDeleted={() => finish(t('deleted'))}
        />
      ) : null}
    </Screen>
  );
});

function StoredExpenseForm({ expenseId, ...formProps }) {
  const { t } = useTranslation('expenses');
  const query = useExpense(expenseId);

  return (
    <LoadedScreen query={query} title={t('editTitle')} backIcon="close">
      {expense => <ExpenseForm {...formProps} expense={expense} />}
    </LoadedScreen>
  );
}

/** Edits the expense `expenseId`, or adds one, and then calls `onDone`. */
export function ExpenseEditor({ expenseId, ...formProps }) {
  return expenseId ? (
    <StoredExpenseForm {...formProps} expenseId={expenseId} />
  ) : (
    <ExpenseForm {...formProps} />
  );
}

export function ExpenseFormScreen({ navigation, route }) {
  return <ExpenseEditor expenseId={route.params?.expenseId} onDone={() => navigation.goBack()} />;
}
