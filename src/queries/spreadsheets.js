import { useMutation } from '@tanstack/react-query';

import { useDeviceAdapters } from '../context/DeviceAdaptersContext';
import { useStores } from '../context/StoresContext';
import { useApiMutation } from '../hooks/useApiMutation';
import { downloadExport, downloadTemplate, uploadImport } from '../services/api/spreadsheets';

/** Not a query, because every live event would then upload the file again. */
export function usePreviewImport() {
  const { client } = useStores();
  return useMutation({
    mutationFn: request => uploadImport(client, { ...request, isDryRun: true }),
  });
}

export const useConfirmImport = () =>
  useApiMutation((client, request) => uploadImport(client, { ...request, isDryRun: false }));

function useShareDownload(download) {
  const { client } = useStores();
  const { sharing } = useDeviceAdapters();
  return useMutation({
    async mutationFn({ baseName, ...request }) {
      const blob = await download(client, request);
      await sharing.shareFile({ blob, fileName: `${baseName}.xlsx` });
    },
  });
}

export const useShareTemplate = () => useShareDownload(downloadTemplate);

export const useShareExport = () => useShareDownload(downloadExport);
