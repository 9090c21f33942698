import { without } from 'lodash';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, Column, Icon, ProductPhoto, Row, Text, Touchable } from '../../../components';
import { MAX_PHOTO_COUNT } from '../../../constants/limits';
import { makeStyles, radii, spacing } from '../../../theme';
import { createUuid } from '../../../utils/ids';
import { usePhotoPicker } from './usePhotoPicker';

const SOURCE_ICONS = { camera: 'camera-plus-outline', library: 'image-plus-outline' };
const TILE_SIZE = 82;

function PhotoTile({ photo, number, isCover, onMakeCover, onRemove }) {
  const { t } = useTranslation('products');
  const styles = useStyles();

  return (
    <View>
      <Touchable aria-label={t('photos.makeCover', { number })} onPress={onMakeCover}>
        <ProductPhoto path={photo.thumbnailPath} uri={photo.file?.uri} size={TILE_SIZE} />
        {isCover ? (
          <View style={styles.cover}>
            <Text variant="micro" weight="semibold">
              {t('photos.cover')}
            </Text>
          </View>
        ) : null}
      </Touchable>
      <Touchable
        aria-label={t('photos.remove', { number })}
        onPress={onRemove}
        hitSlop={10}
        style={styles.remove}
      >
        <Icon name="close" size={16} />
      </Touchable>
    </View>
  );
}

/** The form's photos, cover first. It opens no modal of its own, so it also works in a sheet. */
export function PhotoField({ control }) {
  const { t } = useTranslation('products');
  const styles = useStyles();
  const { value: photos, onChange } = useController({ control, name: 'photos' }).field;
  const { pickPhotos, notice } = usePhotoPicker(files =>
    onChange([...photos, ...files.map(file => ({ id: createUuid(), file }))]),
  );
  const remainingCount = MAX_PHOTO_COUNT - photos.length;
  const sources = remainingCount > 0 ? Object.keys(SOURCE_ICONS) : [];

  return (
    <Column gap={spacing.sm}>
      <Row isWrapping>
        {photos.map((photo, index) => (
          <PhotoTile
            key={photo.id}
            photo={photo}
            number={index + 1}
            isCover={index === 0}
            onMakeCover={() => onChange([photo, ...without(photos, photo)])}
            onRemove={() => onChange(without(photos, photo))}
          />
        ))}
        {sources.map(source => (
          <Touchable
            key={source}
            aria-label={t(`photos.sources.${source}`)}
            onPress={() => pickPhotos(source, remainingCount)}
            style={[styles.source, photos.length === 0 && styles.wideSource]}
          >
            <Icon name={SOURCE_ICONS[source]} color="primaryText" />
            <Text variant="caption" weight="semibold" color="primaryText" align="center">
              {t(`photos.sources.${source}`)}
            </Text>
          </Touchable>
        ))}
      </Row>
      {photos.length > 1 ? (
        <Text variant="caption" color="textSecondary">
          {t('photos.coverHint')}
        </Text>
      ) : null}
      {notice ? <Banner tone="warning" icon="camera-off-outline" {...notice} /> : null}
    </Column>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  cover: {
    position: 'absolute',
    left: spacing.xs,
    bottom: spacing.xs,
    paddingVertical: 2,
    paddingHorizontal: 6,
    borderRadius: radii.badge,
    backgroundColor: colors.surface,
  },
  remove: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
  source: {
    width: TILE_SIZE,
    minHeight: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: spacing.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    borderRadius: radii.control,
  },
  wideSource: { flexGrow: 1 },
}));
