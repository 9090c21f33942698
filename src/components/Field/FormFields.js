import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_NOTE_LENGTH } from '../../constants/limits';
import { DateField } from '../Date/DateField';
import { SwitchRow } from '../ListItem/SwitchRow';
import { PaymentMethodPicker } from '../PaymentMethodPicker/PaymentMethodPicker';
import { SegmentedControl } from '../SegmentedControl/SegmentedControl';
import { AmountField } from './AmountField';
import { QuantityField } from './QuantityField';
import { SelectField } from './SelectField';
import { TextField } from './TextField';

// Each component here binds its namesake to react-hook-form through `{control, name, rules}`.

function useField({ control, name, rules, error, onChange, ...componentProps }) {
  const { t } = useTranslation('common');
  const { field, fieldState } = useController({ control, name, rules });
  const ruleError = fieldState.error && (fieldState.error.message || t('validation.required'));

  const changeValue = value => {
    field.onChange(value);
    onChange?.(value);
  };

  return {
    componentProps: { ...componentProps, value: field.value, onChange: changeValue },
    inputProps: { ref: field.ref, onBlur: field.onBlur },
    error: ruleError || error,
  };
}

export function FormTextField({ onChangeText, ...props }) {
  const { componentProps, inputProps, error } = useField({ ...props, onChange: onChangeText });
  const { onChange, ...textProps } = componentProps;
  return <TextField {...inputProps} {...textProps} onChangeText={onChange} error={error} />;
}

export function FormNoteField(props) {
  const { t } = useTranslation('common');
  return <FormTextField name="note" label={t('note')} maxLength={MAX_NOTE_LENGTH} {...props} />;
}

/** The rules' `validate` functions receive only a decimal string or ''. */
export function FormAmountField({ rules = {}, ...props }) {
  const { t } = useTranslation('common');
  const validators =
    typeof rules.validate === 'function' ? { custom: rules.validate } : rules.validate;
  const { componentProps, inputProps, error } = useField({
    ...props,
    rules: {
      ...rules,
      validate: { isAmount: value => value !== null || t('validation.amount'), ...validators },
    },
  });
  // `required` also fails on null, but the text is then wrong rather than missing.
  const message = error && componentProps.value === null ? t('validation.amount') : error;
  return <AmountField {...inputProps} {...componentProps} error={message} />;
}

export function FormQuantityField(props) {
  const { componentProps, inputProps, error } = useField(props);
  return <QuantityField {...inputProps} {...componentProps} error={error} />;
}

export function FormSelectField(props) {
  const { componentProps, error } = useField(props);
  return <SelectField {...componentProps} error={error} />;
}

export function FormDateField(props) {
  const { componentProps, error } = useField(props);
  return <DateField {...componentProps} error={error} />;
}

export function FormSwitchRow(props) {
  return <SwitchRow {...useField(props).componentProps} />;
}

export function FormSegmentedControl(props) {
  return <SegmentedControl {...useField(props).componentProps} />;
}

export function FormPaymentMethodPicker(props) {
  return <PaymentMethodPicker {...useField(props).componentProps} />;
}
