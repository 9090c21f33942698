import FastImage from '@d11/react-native-fast-image';

/** An image that stays available offline once it has been shown or preloaded. */
export function CachedImage({ uri, headers, resizeMode = 'cover', ...imageProps }) {
  return <FastImage {...imageProps} source={{ uri, headers }} resizeMode={resizeMode} />;
}

export const imageCache = {
  /** @param {{uri: string, headers?: Record<string, string>}[]} sources */
  preload(sources) {
    FastImage.preload(sources);
  },
};
