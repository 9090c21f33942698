import { useEffect, useState } from 'react';
import { Image } from 'react-native';

// An <img> element cannot send headers, so each image is fetched and kept as an object URL.
const objectUrlPromises = new Map();

async function fetchObjectUrl({ uri, headers }) {
  const response = await fetch(uri, { headers });
  if (!response.ok) {
    throw new Error(`GET ${uri} returned status ${response.status}`);
  }
  return URL.createObjectURL(await response.blob());
}

/** Resolves with null when the image cannot be loaded; a later call tries again. */
function loadImage(source) {
  if (!objectUrlPromises.has(source.uri)) {
    const promise = fetchObjectUrl(source).catch(() => {
      objectUrlPromises.delete(source.uri);
      return null;
    });
    objectUrlPromises.set(source.uri, promise);
  }
  return objectUrlPromises.get(source.uri);
}

export function CachedImage({ uri, headers, resizeMode = 'cover', onError, ...imageProps }) {
  const [objectUrl, setObjectUrl] = useState(null);

  useEffect(() => {
    let isCurrent = true;
    loadImage({ uri, headers }).then(loadedUrl => {
      if (!isCurrent) {
        return;
      }
      setObjectUrl(loadedUrl);
      if (!loadedUrl) {
        onError?.();
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [uri, headers, onError]);

  return <Image {...imageProps} source={objectUrl && { uri: objectUrl }} resizeMode={resizeMode} />;
}

export const imageCache = {
  preload(sources) {
    sources.forEach(loadImage);
  },
};
