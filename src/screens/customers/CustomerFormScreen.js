import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Card,
  FormNoteField,
  FormSegmentedControl,
  FormTextField,
  Screen,
  showToast,
  SubmitFooter,
} from '../../components';
import { TIERS } from '../../constants/domain';
import { MAX_NAME_LENGTH, MAX_PHONE_LENGTH } from '../../constants/limits';
import { useFormat } from '../../context/FormatContext';
import { useStores } from '../../context/StoresContext';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { useUpdateCustomer } from '../../queries/customers';
import { spacing, useLayout } from '../../theme';
import { createUuid } from '../../utils/ids';
import { CreditFields } from './CreditFields';
import { toCreateRequest, toFormValues, toUpdateRequest } from './customerForm';
import { MissingCustomer } from './MissingCustomer';

const CustomerForm = observer(function CustomerForm({ customer }) {
  const { t } = useTranslation('customers');
  const { getToday } = useFormat();
  const navigation = useNavigation();
  const { isWide } = useLayout();
  const { queue, session } = useStores();
  const [customerId] = useState(() => customer?.id ?? createUuid());
  const update = useUpdateCustomer(customerId);
  const form = useForm({ defaultValues: toFormValues(customer, getToday()) });
  const { control, formState } = form;
  const { leaveScreen } = useUnsavedChangesGuard(formState.isDirty);

  async function saveCustomer(values) {
    await (customer
      ? update.mutateAsync(toUpdateRequest(values, formState.defaultValues))
      : queue.submitCustomer({ id: customerId, ...toCreateRequest(values) }));
    showToast(t('common:saved'));
    if (customer || isWide) {
      leaveScreen();
    } else {
      leaveScreen(() => navigation.replace('CustomerDetail', { customerId }));
    }
  }

  const submission = useFormSubmit(form, saveCustomer, {
    opening_balance: { invalid_state: t('form.openingBalanceFinal') },
    opening_balance_date: { invalid_request: t('errors:invalid_field') },
  });

  return (
    <Screen
      title={customer ? t('form.editTitle') : t('form.newTitle')}
      backIcon="close"
      footer={<SubmitFooter submission={submission} label={t('form.save')} />}
    >
      <Card gap={spacing.md}>
        <FormTextField
          control={control}
          name="name"
          label={t('common:name')}
          rules={{ validate: name => name.trim() !== '' || t('form.nameRequired') }}
          autoCapitalize="words"
          autoFocus={!customer}
          maxLength={MAX_NAME_LENGTH}
        />
        <FormTextField
          control={control}
          name="phone"
          label={t('common:phone')}
          inputMode="tel"
          maxLength={MAX_PHONE_LENGTH}
        />
        <FormSegmentedControl
          control={control}
          name="tier"
          label={t('form.tier')}
          options={TIERS.map(tier => ({ value: tier, label: t(`common:tier.${tier}`) }))}
        />
        <FormNoteField control={control} multiline />
      </Card>
      {session.isManager ? <CreditFields control={control} customer={customer} /> : null}
    </Screen>
  );
});

export const CustomerFormScreen = observer(function CustomerFormScreen({ route }) {
  const { customers } = useStores();
  const customerId = route.params?.customerId;
  const customer = customerId && customers.getCustomer(customerId);
  return customerId && !customer ? <MissingCustomer /> : <CustomerForm customer={customer} />;
});
