import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { AmountField, Banner, TextField } from '../../components';
import { MAX_NOTE_LENGTH } from '../../constants/limits';
import { useFormat } from '../../context/FormatContext';
import { useStores } from '../../context/StoresContext';

/** `hasLabel` draws the label inside the field; otherwise its row has one. */
export const DiscountField = observer(function DiscountField({ hasLabel, style }) {
  const { t } = useTranslation('sell');
  const { formatMoney } = useFormat();
  const { current } = useStores().cart;
  const isTooLarge = current.discount !== null && !current.isDiscountValid;

  return (
    <AmountField
      isInline
      label={hasLabel ? t('common:discount') : undefined}
      accessibilityLabel={t('common:discount')}
      value={current.discount}
      onChange={current.setDiscount}
      error={
        isTooLarge
          ? t('discountLimit', { amount: formatMoney(current.totals.subtotal) })
          : undefined
      }
      style={style}
    />
  );
});

export const NoteField = observer(function NoteField() {
  const { t } = useTranslation('sell');
  const { current } = useStores().cart;

  return (
    <TextField
      icon="note-text-outline"
      accessibilityLabel={t('common:note')}
      placeholder={t('notePlaceholder')}
      value={current.note}
      onChangeText={current.setNote}
      maxLength={MAX_NOTE_LENGTH}
      returnKeyType="done"
      isQuiet
    />
  );
});

/** Says that the cart corrects a sale that the server refused. */
export const CorrectionNotice = observer(function CorrectionNotice({ style }) {
  const { t } = useTranslation('sell');
  const { correctedUuid } = useStores().cart.current;
  return correctedUuid ? <Banner icon="sync" message={t('correcting')} style={style} /> : null;
});
