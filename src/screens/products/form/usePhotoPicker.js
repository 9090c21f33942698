import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeviceAdapters } from '../../../context/DeviceAdaptersContext';

/** `notice` holds the Banner props that explain why the last attempt gave no photo. */
export function usePhotoPicker(onPicked) {
  const { t } = useTranslation('products');
  const { photoPicker, system } = useDeviceAdapters();
  const [notice, setNotice] = useState(null);

  async function pickPhotos(source, limit) {
    setNotice(null);
    try {
      const { status, files } = await photoPicker.pickPhotos({ source, limit });
      if (status === 'picked') {
        onPicked(files.slice(0, limit));
      } else if (status === 'denied') {
        setNotice({
          message: t(`photos.denied.${source}`),
          actionLabel: t('photos.openSettings'),
          onAction: () => system.openSettings(),
        });
      } else if (status === 'unavailable') {
        setNotice({ message: t('photos.unavailable') });
      }
    } catch {
      setNotice({ message: t('photos.pickFailed') });
    }
  }

  return { pickPhotos, notice };
}
