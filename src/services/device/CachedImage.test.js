import FastImage from '@d11/react-native-fast-image';
import { render } from '@testing-library/react-native';
import { CachedImage, imageCache } from './CachedImage';

jest.mock('@d11/react-native-fast-image', () =>
  Object.assign(
    jest.fn(() => null),
    { preload: jest.fn() },
  ),
);

const source = { uri: 'https://shop.example/photos/1.jpg', headers: { Authorization: 'Bearer a' } };

test('loads the image with its request headers', () => {
  render(<CachedImage {...source} />);

  expect(FastImage.mock.lastCall[0]).toMatchObject({ source, resizeMode: 'cover' });
});

test('preloads images into the disk cache', () => {
  imageCache.preload([source]);

  expect(FastImage.preload).toHaveBeenCalledWith([source]);
});
