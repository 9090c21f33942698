import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import { createPickedFile } from './pickedFile';

const PHOTO_OPTIONS = {
  mediaType: 'photo',
  maxWidth: 1600,
  maxHeight: 1600,
  quality: 0.8,
  // The server cannot decode HEIC; this mode makes the picker convert it to JPEG.
  assetRepresentationMode: 'compatible',
};
const STATUS_BY_ERROR_CODE = { permission: 'denied', camera_unavailable: 'unavailable' };

function convertResponse({ didCancel, errorCode, errorMessage, assets }) {
  if (didCancel) {
    return { status: 'cancelled', files: [] };
  }
  if (errorCode in STATUS_BY_ERROR_CODE) {
    return { status: STATUS_BY_ERROR_CODE[errorCode], files: [] };
  }
  if (errorCode) {
    throw new Error(`Image picker failed with errorCode "${errorCode}": ${errorMessage}`);
  }
  const files = assets.map(({ uri, fileName, type, fileSize }) =>
    createPickedFile({ uri, name: fileName, type, size: fileSize }),
  );
  return { status: 'picked', files };
}

async function takePhoto() {
  // On iOS launchCamera shows a black preview instead of reporting a refused permission.
  const permissionStatus = await request(
    Platform.select({ ios: PERMISSIONS.IOS.CAMERA, android: PERMISSIONS.ANDROID.CAMERA }),
  );
  if (permissionStatus === RESULTS.UNAVAILABLE) {
    return { status: 'unavailable', files: [] };
  }
  if (permissionStatus !== RESULTS.GRANTED) {
    return { status: 'denied', files: [] };
  }
  return convertResponse(await launchCamera(PHOTO_OPTIONS));
}

// The system photo picker runs outside the app and needs no permission on either platform.
async function chooseLibraryPhotos(limit) {
  return convertResponse(await launchImageLibrary({ ...PHOTO_OPTIONS, selectionLimit: limit }));
}

export const photoPicker = {
  /**
   * @param {{source: 'camera' | 'library', limit?: number}} options
   * @returns {Promise<{
   *   status: 'picked' | 'cancelled' | 'denied' | 'unavailable',
   *   files: import('./pickedFile').PickedFile[],
   * }>}
   */
  pickPhotos({ source, limit = 1 }) {
    return source === 'camera' ? takePhoto() : chooseLibraryPhotos(limit);
  },
};
