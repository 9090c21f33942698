import { parseQuantity } from './parseQuantity';
import { TextField } from './TextField';

/** A field for a non-negative integer; `value` is null while it is blank. */
export function QuantityField({ value, onChange, max, ...fieldProps }) {
  return (
    <TextField
      inputMode="numeric"
      returnKeyType="done"
      selectTextOnFocus
      {...fieldProps}
      value={String(value ?? '')}
      onChangeText={text => onChange(parseQuantity(text, max))}
    />
  );
}
