import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../components';
import { useDeviceAdapters } from '../context/DeviceAdaptersContext';
import { useStores } from '../context/StoresContext';
import { renderDocument } from '../services/print/document';
import { getPageSize } from '../services/print/paper';

const toFileName = title => title.replace(/[\s/\\:*?"<>|#%]+/g, ' ').trim();

/**
 * `print` and `sharePdf` take `{title, body, styles?, paperSize?}` and report their own failure.
 * On iOS, call them only while no modal is open.
 */
export function usePrinter() {
  const { t } = useTranslation('errors');
  const { printer, sharing } = useDeviceAdapters();
  const { settings } = useStores();
  const [isBusy, setIsBusy] = useState(false);

  async function output({ paperSize = settings.paperSize, ...content }, send, failureMessage) {
    setIsBusy(true);
    try {
      await send(renderDocument({ ...content, paperSize, language: settings.language }), paperSize);
    } catch {
      showToast(failureMessage, { tone: 'error' });
    } finally {
      setIsBusy(false);
    }
  }

  function print(printout) {
    const send = html => printer.printHtml({ html, jobName: printout.title });
    return output(printout, send, t('print_failed'));
  }

  function sharePdf(printout) {
    const fileName = toFileName(printout.title);
    const send = (html, paperSize) =>
      sharing.sharePdf({ html, fileName, pageSize: getPageSize(paperSize) });
    return output(printout, send, t('share_failed'));
  }

  return { print, sharePdf, isBusy };
}
