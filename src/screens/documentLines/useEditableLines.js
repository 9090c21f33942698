import { sumBy } from 'lodash';
import { useState } from 'react';

import { MAX_LINE_COUNT } from '../../constants/limits';
import { applyQuantityChanges } from './lines';

/** Holds the lines of a form, for LineEditor. `onChange` is called after each edit. */
export function useEditableLines(initialLines, onChange) {
  const [editedLines, setEditedLines] = useState(null);
  const lines = editedLines ?? initialLines;
  const filledLines = lines.filter(line => line.qty > 0);

  return {
    lines,
    filledLines,
    unitCount: sumBy(lines, 'qty'),
    isDirty: editedLines !== null,
    isOverLimit: filledLines.length > MAX_LINE_COUNT,
    canSave: filledLines.length > 0 && filledLines.length <= MAX_LINE_COUNT,
    changeQuantities(changes, product) {
      setEditedLines(current => applyQuantityChanges(current ?? initialLines, changes, product));
      onChange();
    },
  };
}
