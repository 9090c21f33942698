import { pick } from 'lodash';
import { observer } from 'mobx-react-lite';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Card,
  FormSelectField,
  FormSwitchRow,
  FormTextField,
  ListCard,
  Screen,
  SectionHeader,
  showToast,
  SubmitFooter,
} from '../../components';
import { useDeviceAdapters } from '../../context/DeviceAdaptersContext';
import { useStores } from '../../context/StoresContext';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { useSaveStore } from '../../queries/stores';
import { spacing } from '../../theme';
import { NameField } from '../auth/CredentialFields';
import { getTimeZoneOptions } from './timeZones';

const MAX_RECEIPT_TEXT_LENGTH = 500;

function getDefaultValues(store, timezone) {
  const newStore = {
    name: '',
    timezone,
    allow_negative_stock: false,
    receipt_header: '',
    receipt_footer: '',
  };
  return store ? pick(store, Object.keys(newStore), 'active') : newStore;
}

export const StoreFormScreen = observer(function StoreFormScreen({ route }) {
  const { t } = useTranslation('stores');
  const { session } = useStores();
  const deviceTimeZone = useDeviceAdapters().system.getTimeZone();
  const store = session.getStore(route.params?.storeId);
  const isLastActiveStore = Boolean(store?.active) && session.stores.length === 1;
  const saveStore = useSaveStore(store?.id);
  const form = useForm({ defaultValues: getDefaultValues(store, deviceTimeZone) });
  const { control } = form;
  const { leaveScreen } = useUnsavedChangesGuard(form.formState.isDirty);
  const submission = useFormSubmit(
    form,
    async values => {
      await saveStore.mutateAsync(values);
      showToast(t('common:saved'));
      leaveScreen();
    },
    { name: { duplicate_key: t('duplicateName') } },
  );

  return (
    <Screen
      title={store ? t('edit') : t('add')}
      backIcon="close"
      footer={<SubmitFooter submission={submission} label={t('common:save')} />}
    >
      <Card gap={spacing.md}>
        <NameField control={control} label={t('name')} />
        <FormSelectField
          isSearchable
          control={control}
          name="timezone"
          label={t('timeZone')}
          helper={t('timeZoneHint')}
          options={getTimeZoneOptions([store?.timezone ?? deviceTimeZone, deviceTimeZone])}
        />
      </Card>
      <ListCard>
        <FormSwitchRow
          control={control}
          name="allow_negative_stock"
          title={t('negativeStock')}
          subtitle={t('negativeStockHint')}
        />
        {store ? (
          <FormSwitchRow
            control={control}
            name="active"
            title={t('active')}
            subtitle={isLastActiveStore ? t('lastActiveHint') : t('activeHint')}
            disabled={isLastActiveStore}
          />
        ) : null}
      </ListCard>
      <SectionHeader title={t('printing')} />
      <Card gap={spacing.md}>
        <FormTextField
          multiline
          control={control}
          name="receipt_header"
          label={t('receiptHeader')}
          placeholder={t('receiptHeaderPlaceholder')}
          maxLength={MAX_RECEIPT_TEXT_LENGTH}
        />
        <FormTextField
          multiline
          control={control}
          name="receipt_footer"
          label={t('receiptFooter')}
          placeholder={t('receiptFooterPlaceholder')}
          maxLength={MAX_RECEIPT_TEXT_LENGTH}
        />
      </Card>
    </Screen>
  );
});
