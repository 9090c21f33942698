import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../context/FormatContext';
import { TextField } from './TextField';

/**
 * A field for an amount in the business's currency. `value` is a decimal string, '' when the
 * field is blank and null when its text is not an amount. The typed text is kept while the field
 * is focused or invalid; otherwise the value is shown formatted.
 */
export function AmountField({ value = '', onChange, error, onFocus, onBlur, ...fieldProps }) {
  const { t } = useTranslation('common');
  const { decimals, formatMoney, formatAmountInput, parseAmount } = useFormat();
  const [isFocused, setIsFocused] = useState(false);
  const [isSelectingAll, setIsSelectingAll] = useState(false);
  const [draft, setDraft] = useState(null);
  const isDraftShown = draft?.amount === value && (isFocused || value === null);
  const formatValue = isFocused ? formatAmountInput : formatMoney;
  const valueText = value ? formatValue(value) : '';
  const text = isDraftShown ? draft.text : valueText;

  // Focusing removes the currency format, which discards the platform's own select-on-focus. The
  // selection is therefore controlled for that one render.
  useEffect(() => setIsSelectingAll(false), [isSelectingAll]);

  const changeText = typedText => {
    const amount = typedText.trim() === '' ? '' : parseAmount(typedText);
    setDraft({ text: typedText, amount });
    onChange(amount);
  };

  return (
    <TextField
      inputMode={decimals > 0 ? 'decimal' : 'numeric'}
      returnKeyType="done"
      selectTextOnFocus
      maxLength={24}
      placeholder={formatMoney(0)}
      {...fieldProps}
      value={text}
      selection={isSelectingAll ? { start: 0, end: text.length } : undefined}
      error={error || (value === null && !isFocused ? t('validation.amount') : undefined)}
      onChangeText={changeText}
      onFocus={event => {
        setIsFocused(true);
        setIsSelectingAll(true);
        onFocus?.(event);
      }}
      onBlur={event => {
        setIsFocused(false);
        onBlur?.(event);
      }}
    />
  );
}
