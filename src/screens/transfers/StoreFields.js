import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card, FormSelectField, Row } from '../../components';
import { spacing } from '../../theme';

const toOption = store => ({ value: store.id, label: store.name, icon: 'storefront-outline' });

/** Returns the one destination that `sourceId` leaves, or null when there is a choice. */
export function getOnlyDestinationId(stores, sourceId) {
  const destinations = stores.filter(store => store.id !== sourceId);
  return destinations.length === 1 ? destinations[0].id : null;
}

/** The `from_store` and `to_store` of `form`. A destination needs no access, unlike a source. */
export function StoreFields({ form, sourceStores, activeStores, isSourceFixed, isDisabled }) {
  const { t } = useTranslation('transfers');
  const sourceId = useWatch({ control: form.control, name: 'from_store' });

  const avoidSameStore = newSourceId => {
    if (form.getValues('to_store') === newSourceId) {
      form.setValue('to_store', getOnlyDestinationId(activeStores, newSourceId));
    }
  };

  return (
    <Card>
      <Row gap={spacing.md} align="flex-start">
        <FormSelectField
          flex
          control={form.control}
          name="from_store"
          label={t('form.from')}
          options={sourceStores.map(toOption)}
          disabled={isDisabled || isSourceFixed}
          onChange={avoidSameStore}
          testID="from-store"
        />
        <FormSelectField
          flex
          control={form.control}
          name="to_store"
          label={t('form.to')}
          placeholder={t('form.chooseStore')}
          options={activeStores.filter(store => store.id !== sourceId).map(toOption)}
          rules={{ required: t('form.destinationRequired') }}
          disabled={isDisabled}
          testID="to-store"
        />
      </Row>
    </Card>
  );
}
