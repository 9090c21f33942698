const INPUT_STYLE = {
  margin: 16,
  padding: 12,
  border: '1px solid gray',
  borderRadius: 12,
  font: '16px Inter-Regular',
};

export function DatePicker({ value, minimumDate, maximumDate, isDark, onSelect }) {
  const colorScheme = isDark ? 'dark' : 'light';

  function handleChange({ target }) {
    // A partly typed year, such as 0020, is already a valid value of the input.
    if (target.validity.valid && target.value >= '2000-01-01') {
      onSelect(target.value);
    }
  }

  return (
    <input
      type="date"
      data-testid="date-picker"
      defaultValue={value}
      min={minimumDate}
      max={maximumDate}
      style={{ ...INPUT_STYLE, colorScheme }}
      onChange={handleChange}
    />
  );
}
