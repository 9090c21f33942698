import { fireEvent, render, screen } from '@testing-library/react-native';
import { range } from 'lodash';
import { useState } from 'react';

import '../../i18n';
import { buildProduct } from '../../testing/builders';
import { QuantityGrid } from './QuantityGrid';

const hoodie = buildProduct({ colors: ['Sage', 'Oat'], sizes: ['S', 'M', 'L'] });

function StatefulGrid({ product = hoodie, ...gridProps }) {
  const [quantities, setQuantities] = useState({});
  const mergeChanges = changes => setQuantities({ ...quantities, ...changes });
  return (
    <QuantityGrid
      {...gridProps}
      product={product}
      quantities={quantities}
      onChange={mergeChanges}
    />
  );
}

const pressCell = name => fireEvent.press(screen.getByTestId(`cell-${name}`));
const addSizeRun = color => fireEvent.press(screen.getByLabelText(`Add 1 size run ${color}`));

test('each tap on a cell adds one unit', () => {
  render(<StatefulGrid />);

  pressCell('Sage M');
  pressCell('Sage M');

  expect(screen.getByLabelText('Sage M, 2 pcs')).toBeOnTheScreen();
});

test('a long press selects a cell without adding', () => {
  render(<StatefulGrid />);

  fireEvent(screen.getByTestId('cell-Oat L'), 'longPress');

  expect(screen.getByText('Oat · L')).toBeOnTheScreen();
  expect(screen.getByTestId('grid-quantity')).toHaveDisplayValue('0');
});

test('a size run skips and names the sizes that are sold out', () => {
  render(<StatefulGrid getLimit={variant => (variant.size === 'M' ? 0 : 5)} />);

  addSizeRun('Sage');

  expect(screen.getByText('2 pcs')).toBeOnTheScreen();
  expect(screen.getByText('Not enough stock, skipped M')).toBeOnTheScreen();
});

test('typing a number of size runs keeps the units added by tapping', () => {
  render(<StatefulGrid />);
  pressCell('Sage M');
  addSizeRun('Sage');

  fireEvent.changeText(screen.getByLabelText('Size runs Sage'), '5');

  expect(screen.getByLabelText('Sage M, 6 pcs')).toBeOnTheScreen();
});

test('a strict limit stops taps', () => {
  render(<StatefulGrid isLimitStrict getLimit={() => 1} />);

  pressCell('Sage M');
  pressCell('Sage M');

  expect(screen.getByLabelText('Sage M, 1 pc, 1 left')).toBeOnTheScreen();
});

test('a count of zero differs from a blank cell', () => {
  render(<StatefulGrid allowsBlank />);

  fireEvent.changeText(screen.getByTestId('grid-quantity'), '0');

  expect(screen.getByLabelText('Sage S, 0 pcs')).toBeOnTheScreen();
  expect(screen.getByLabelText('Sage M')).toBeOnTheScreen();
});

test('a 50 × 50 product mounts the cells of one colour', () => {
  const names = prefix => range(50).map(index => `${prefix}${index}`);
  render(<StatefulGrid product={buildProduct({ colors: names('C'), sizes: names('S') })} />);

  fireEvent.press(screen.getByText('C7'));

  expect(screen.getAllByTestId(/^cell-/)).toHaveLength(50);
  expect(screen.getByTestId('cell-C7 S49')).toBeOnTheScreen();
});
