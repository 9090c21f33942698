import { useState } from 'react';

import { useDeviceAdapters } from '../../context/DeviceAdaptersContext';
import { useConfirmImport, usePreviewImport } from '../../queries/spreadsheets';
import { buildChangedMapping, buildConfirmedMapping } from './columnMapping';

/** Holds one import as it goes from the `file` step to `columns`, `preview` and `result`. */
export function useImport({ kind, storeId }) {
  const { documentPicker } = useDeviceAdapters();
  const previewImport = usePreviewImport();
  const confirmImport = useConfirmImport();
  const [state, setState] = useState({ step: 'file', file: null, report: null });
  const [error, setError] = useState(null);
  const [progress, setProgress] = useState(0);

  /** A failure leaves the step as it was. Sending again is safe: an import never doubles anything. */
  async function sendFile(mutation, file, columnMapping, nextStep) {
    setError(null);
    setProgress(0);
    const request = { kind, storeId, file, columnMapping, onProgress: setProgress };
    setState({ step: nextStep, file, report: await mutation.mutateAsync(request) });
  }

  async function pickFile() {
    const file = await documentPicker.pickSpreadsheet();
    if (file) {
      await sendFile(previewImport, file, {}, 'columns');
    }
  }

  const columns = state.report?.layout.columns;
  return {
    ...state,
    error,
    progress,
    isBusy: previewImport.isPending || confirmImport.isPending,
    pickFile: () => pickFile().catch(setError),
    changeField: (index, field) =>
      sendFile(
        previewImport,
        state.file,
        buildChangedMapping(columns, index, field),
        'columns',
      ).catch(setError),
    confirm: () =>
      sendFile(confirmImport, state.file, buildConfirmedMapping(columns), 'result').catch(setError),
    showStep(step) {
      setError(null);
      setState({ ...state, step });
    },
  };
}
