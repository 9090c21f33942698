import DateTimePicker from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { DatePicker } from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

const getNativeProps = () => DateTimePicker.mock.lastCall[0];

test('opens on the given date in local time', () => {
  render(<DatePicker value="2027-01-15" />);

  expect(getNativeProps().value).toEqual(new Date(2027, 0, 15));
});

test('reports the chosen local date as a string', () => {
  const onSelect = jest.fn();
  render(<DatePicker value="2027-01-15" onSelect={onSelect} />);

  getNativeProps().onValueChange({}, new Date(2027, 1, 3, 23, 30));

  expect(onSelect).toHaveBeenCalledWith('2027-02-03');
});

test('reports a dismissed dialog as a cancel', () => {
  const onCancel = jest.fn();
  render(<DatePicker value="2027-01-15" onCancel={onCancel} />);

  getNativeProps().onDismiss();

  expect(onCancel).toHaveBeenCalled();
});

test('keeps the native handler when the parent passes a new one', () => {
  render(<DatePicker value="2027-01-15" onSelect={jest.fn()} />);
  const { onValueChange } = getNativeProps();

  screen.rerender(<DatePicker value="2027-01-15" onSelect={jest.fn()} />);

  expect(getNativeProps().onValueChange).toBe(onValueChange);
});
