import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Fieldset,
  FormAmountField,
  FormNoteField,
  FormPaymentMethodPicker,
  FormSegmentedControl,
  Sheet,
  showToast,
  SubmitFooter,
  Text,
} from '../../components';
import { useFormat } from '../../context/FormatContext';
import { useStores } from '../../context/StoresContext';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useCreateCashEntry } from '../../queries/cash';
import { POSITIVE_AMOUNT_RULES } from '../../utils/amountRules';

const KINDS = ['cash_in', 'cash_out'];

/** Opens the sheet for cash in and cash out. What was typed is kept until it is saved. */
export function CashMovementButton(buttonProps) {
  const { t } = useTranslation('cash');
  const { formatMoney } = useFormat();
  const { session } = useStores();
  const [isOpen, setIsOpen] = useState(false);
  const { mutateAsync, isRequestFrozen } = useCreateCashEntry();
  const form = useForm({
    defaultValues: { kind: 'cash_in', amount: '', method: 'cash', note: '' },
  });
  const { control } = form;
  const [kind, amount] = form.watch(['kind', 'amount']);

  const submission = useFormSubmit(form, async values => {
    await mutateAsync({ ...values, store_id: session.storeId });
    setIsOpen(false);
    form.reset();
    showToast(t('common:saved'));
  });

  return (
    <>
      <Button
        {...buttonProps}
        variant="tonal"
        label={t('movement.title')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('movement.title')}
        footer={
          <SubmitFooter
            submission={submission}
            label={isRequestFrozen ? t('common:retry') : t(`movement.save.${kind}`)}
            amount={amount ? formatMoney(amount) : undefined}
          />
        }
      >
        <Fieldset isDisabled={isRequestFrozen}>
          <FormSegmentedControl
            control={control}
            name="kind"
            options={KINDS.map(value => ({ value, label: t(`kind.${value}`) }))}
          />
          <Text variant="bodySmall" color="textSecondary">
            {t(`movement.help.${kind}`)}
          </Text>
          <FormAmountField
            control={control}
            name="amount"
            label={t('common:amount')}
            rules={POSITIVE_AMOUNT_RULES}
          />
          <FormPaymentMethodPicker control={control} name="method" label={t('method')} />
          <FormNoteField control={control} />
        </Fieldset>
      </Sheet>
    </>
  );
}
