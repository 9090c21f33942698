import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request, RESULTS } from 'react-native-permissions';
import { photoPicker } from './photoPicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

const asset = { uri: 'file:///cache/1.jpg', fileName: '1.jpg', type: 'image/jpeg', fileSize: 900 };

test('returns a camera photo with its upload part', async () => {
  launchCamera.mockResolvedValueOnce({ assets: [asset] });

  const { files } = await photoPicker.pickPhotos({ source: 'camera' });

  expect(files[0].formPart).toEqual({ uri: asset.uri, name: '1.jpg', type: 'image/jpeg' });
});

test.each([
  [RESULTS.DENIED, 'denied'],
  [RESULTS.BLOCKED, 'denied'],
  [RESULTS.UNAVAILABLE, 'unavailable'],
])('reports the camera permission "%s" as "%s"', async (permissionStatus, status) => {
  request.mockResolvedValueOnce(permissionStatus);

  await expect(photoPicker.pickPhotos({ source: 'camera' })).resolves.toEqual({
    status,
    files: [],
  });
});

test('asks the library for at most `limit` photos of 1600 pixels', async () => {
  launchImageLibrary.mockResolvedValueOnce({ assets: [asset] });

  await photoPicker.pickPhotos({ source: 'library', limit: 4 });

  expect(launchImageLibrary).toHaveBeenCalledWith(
    expect.objectContaining({ selectionLimit: 4, maxWidth: 1600, maxHeight: 1600 }),
  );
});

test.each([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'permission' }, 'denied'],
])('reports the library response %j as "%s"', async (response, status) => {
  launchImageLibrary.mockResolvedValueOnce(response);

  await expect(photoPicker.pickPhotos({ source: 'library' })).resolves.toEqual({
    status,
    files: [],
  });
});

test('rejects when the picker fails', async () => {
  launchImageLibrary.mockResolvedValueOnce({ errorCode: 'others', errorMessage: 'disk full' });

  await expect(photoPicker.pickPhotos({ source: 'library' })).rejects.toThrow('disk full');
});
