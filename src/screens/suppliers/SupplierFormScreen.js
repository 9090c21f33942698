import { observer } from 'mobx-react-lite';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  FormAmountField,
  FormTextField,
  LoadedScreen,
  Screen,
  showToast,
} from '../../components';
import {
  MAX_NAME_LENGTH,
  MAX_PHONE_LENGTH,
  MAX_PURCHASING_NOTE_LENGTH,
} from '../../constants/limits';
import { useStores } from '../../context/StoresContext';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { useSaveSupplier, useSupplier } from '../../queries/suppliers';
import { spacing } from '../../theme';
import { isPositiveAmount, ZERO_AMOUNT } from '../../utils/money';
import { SubmitActions } from '../documentLines/SubmitActions';
import { useSubmission } from '../documentLines/useSubmission';
import { DeleteSupplierAction } from './DeleteSupplierAction';

function getDefaultValues({
  name = '',
  phone = '',
  note = '',
  opening_balance: openingBalance,
} = {}) {
  return {
    name,
    phone,
    note,
    openingBalance: openingBalance && isPositiveAmount(openingBalance) ? openingBalance : '',
  };
}

const SupplierForm = observer(function SupplierForm({ navigation, supplier }) {
  const { t } = useTranslation('suppliers');
  const { session } = useStores();
  const canSetBalance = session.isManager && session.hasPermission('view_cost');
  const { control, formState, handleSubmit } = useForm({
    defaultValues: getDefaultValues(supplier),
  });
  const { leaveScreen } = useUnsavedChangesGuard(formState.isDirty);
  const submission = useSubmission(useSaveSupplier(supplier?.id), () => {
    showToast(t('common:saved'));
    leaveScreen();
  });
  const fieldProps = { control, editable: !submission.isLocked };

  const saveSupplier = handleSubmit(({ openingBalance, ...fields }) =>
    submission.submit(() => ({
      ...fields,
      ...(canSetBalance && { opening_balance: openingBalance || ZERO_AMOUNT }),
    })),
  );

  const leaveDeletedSupplier = () => {
    leaveScreen(() => navigation.popTo('Suppliers'));
  };

  return (
    <Screen
      title={t(supplier ? 'form.editTitle' : 'form.newTitle')}
      backIcon="close"
      footer={
        <SubmitActions submission={submission}>
          <Button
            label={t('form.save')}
            isLoading={submission.isSubmitting}
            onPress={saveSupplier}
          />
        </SubmitActions>
      }
    >
      <Card gap={spacing.md}>
        <FormTextField
          {...fieldProps}
          name="name"
          label={t('common:name')}
          rules={{ validate: name => name.trim() !== '' || t('common:validation.required') }}
          maxLength={MAX_NAME_LENGTH}
          autoCapitalize="words"
          autoFocus={!supplier}
        />
        <FormTextField
          {...fieldProps}
          name="phone"
          label={t('common:phone')}
          inputMode="tel"
          maxLength={MAX_PHONE_LENGTH}
        />
        <FormTextField
          {...fieldProps}
          name="note"
          label={t('common:note')}
          placeholder={t('form.notePlaceholder')}
          maxLength={MAX_PURCHASING_NOTE_LENGTH}
          multiline
        />
      </Card>
      {canSetBalance ? (
        <Card>
          <FormAmountField
            {...fieldProps}
            name="openingBalance"
            label={t('openingBalance')}
            helper={t('form.openingBalanceHelp')}
          />
        </Card>
      ) : null}
      {supplier ? (
        <DeleteSupplierAction supplier={supplier} onDeleted={leaveDeletedSupplier} />
      ) : null}
    </Screen>
  );
});

export function SupplierFormScreen({ navigation, route }) {
  const supplierId = route.params?.supplierId;
  const { t } = useTranslation('suppliers');
  const query = useSupplier(supplierId);

  if (!supplierId) {
    return <SupplierForm navigation={navigation} />;
  }
  return (
    <LoadedScreen query={query} title={t('form.editTitle')} backIcon="close">
      {supplier => <SupplierForm navigation={navigation} supplier={supplier} />}
    </LoadedScreen>
  );
}
