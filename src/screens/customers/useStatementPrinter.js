import { useState } from 'react';

import { useFormat } from '../../context/FormatContext';
import { useStores } from '../../context/StoresContext';
import { usePrinter } from '../../hooks/usePrinter';
import { isRollPaper } from '../../services/print/paper';
import { buildStatementPrintout } from '../../services/print/statement';

/**
 * `print` and `sharePdf` take a list of statements. A roll in the settings is meant for receipts,
 * so `paperSize` then starts at A4.
 */
export function useStatementPrinter() {
  const format = useFormat();
  const { session, settings } = useStores();
  const printer = usePrinter();
  const [paperSize, setPaperSize] = useState(
    isRollPaper(settings.paperSize) ? 'a4' : settings.paperSize,
  );

  function buildPrintout(statements) {
    const { business, store } = session;
    return buildStatementPrintout(statements, { business, store, format, paperSize });
  }

  return {
    paperSize,
    setPaperSize,
    isBusy: printer.isBusy,
    print: statements => printer.print(buildPrintout(statements)),
    sharePdf: statements => printer.sharePdf(buildPrintout(statements)),
  };
}
