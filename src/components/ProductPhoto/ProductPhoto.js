import { useState } from 'react';
import { View } from 'react-native';

import { useDeviceAdapters } from '../../context/DeviceAdaptersContext';
import { useFileUrl } from '../../context/FileUrlContext';
import { makeStyles, radii } from '../../theme';
import { Icon } from '../Icon/Icon';

const SMALL_PHOTO_MAX_SIZE = 56;

/**
 * A square photo from a server `path` or a local `uri`, with a hanger icon when it is missing or
 * fails to load. Without `size` it fills its parent's width.
 */
export function ProductPhoto({ path, uri, size, radius, style, testID }) {
  const styles = useStyles();
  const { CachedImage } = useDeviceAdapters();
  const getFileUrl = useFileUrl();
  const [failedUri, setFailedUri] = useState(null);
  const photoUri = uri ?? (path ? getFileUrl(path) : null);
  const borderRadius = radius ?? (size <= SMALL_PHOTO_MAX_SIZE ? radii.thumbnail : radii.control);

  return (
    <View style={[styles.frame, { width: size ?? '100%', borderRadius }, style]}>
      {photoUri && photoUri !== failedUri ? (
        <CachedImage
          uri={photoUri}
          style={styles.image}
          onError={() => setFailedUri(photoUri)}
          testID={testID ?? 'product-photo'}
        />
      ) : (
        <Icon name="hanger" size={size ? Math.round(size / 2) : 40} color="outline" />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.surfaceMuted,
  },
  image: { position: 'absolute', width: '100%', height: '100%' },
}));
