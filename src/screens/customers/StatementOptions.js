import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow, DateRangeChip, OptionSheet } from '../../components';
import { PAPER_SIZES } from '../../constants/settings';

/** The date range and the paper of a statement. `printer` comes from `useStatementPrinter`. */
export function StatementOptions({ range, onRangeChange, printer, margin }) {
  const { t } = useTranslation('settings');
  const [isPaperOpen, setIsPaperOpen] = useState(false);
  const getPaperName = paperSize => t(`paperSizes.${paperSize}`);

  return (
    <ChipRow margin={margin}>
      <DateRangeChip value={range} onChange={onRangeChange} testID="statement-range" />
      <Chip
        hasMenu
        icon="file-outline"
        label={getPaperName(printer.paperSize)}
        onPress={() => setIsPaperOpen(true)}
      />
      <OptionSheet
        isVisible={isPaperOpen}
        onClose={() => setIsPaperOpen(false)}
        title={t('paperSize')}
        options={PAPER_SIZES.map(value => ({ value, label: getPaperName(value) }))}
        value={printer.paperSize}
        onSelect={printer.setPaperSize}
      />
    </ChipRow>
  );
}
