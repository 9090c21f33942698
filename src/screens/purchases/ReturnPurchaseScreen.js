import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner, LoadedScreen } from '../../components';
import { useFormat } from '../../context/FormatContext';
import { usePurchase, useReturnPurchase } from '../../queries/purchases';
import { LineCountForm } from '../documentLines/LineCountForm';
import { NoteField } from '../documentLines/NoteField';
import { formatLinesCost, getReturnableQty, toLineQuantities } from './purchaseLines';

export function ReturnPurchaseScreen({ route }) {
  const { purchaseId } = route.params;
  const { t } = useTranslation('purchases');
  const { formatMoney } = useFormat();
  const query = usePurchase(purchaseId);
  const supplierReturn = useReturnPurchase(purchaseId);
  const { control, getValues } = useForm({ defaultValues: { note: '' } });

  return (
    <LoadedScreen query={query} title={t('return.title')} backIcon="close">
      {purchase => (
        <LineCountForm
          title={t('return.title')}
          subtitle={`${purchase.number} · ${purchase.supplier_name}`}
          lines={purchase.lines}
          getLimit={getReturnableQty}
          mutation={supplierReturn}
          buildRequest={lines => ({ lines: toLineQuantities(lines), note: getValues('note') })}
          getSubmitLabel={count => t('return.submit', { count })}
          getAmount={lines => formatLinesCost(lines, formatMoney)}
          successMessage={t('return.done')}
          renderHeader={() => <Banner message={t('return.hint')} />}
          footer={
            <NoteField
              control={control}
              placeholder={t('return.reason')}
              isDisabled={supplierReturn.isRequestFrozen}
            />
          }
        />
      )}
    </LoadedScreen>
  );
}
