import { useMemo } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { countUnits } from '../../../components';
import { MAX_VARIANT_COUNT } from '../../../constants/limits';
import { areNamesValid, normalizeName } from './options';
import { countVariants, listDraftVariants } from './productValues';

/** Returns the form's colours and sizes as a product for the grid, or null while they are invalid. */
export function useDraftProduct(control) {
  const [name, code, colors, sizes] = useWatch({
    control,
    name: ['name', 'code', 'colors', 'sizes'],
  });

  return useMemo(() => {
    const options = { colors, sizes };
    if (![colors, sizes].every(areNamesValid) || countVariants(options) > MAX_VARIANT_COUNT) {
      return null;
    }
    return {
      id: 'draft',
      name: name || code,
      colors: colors.map(option => normalizeName(option.name)),
      sizes: sizes.map(option => normalizeName(option.name)),
      variants: listDraftVariants(options),
    };
  }, [name, code, colors, sizes]);
}

/** Returns the QuantityGrid props of the opening stock, and its total. */
export function useOpeningStock(control, draftProduct) {
  const { value: quantities, onChange } = useController({ control, name: 'quantities' }).field;
  return {
    unitCount: countUnits(draftProduct?.variants ?? [], quantities),
    gridProps: {
      product: draftProduct,
      quantities,
      onChange: changes => onChange({ ...quantities, ...changes }),
    },
  };
}
