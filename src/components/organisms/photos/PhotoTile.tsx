import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';

import { radii, spacing } from '@/assets/theme';
import { AppText, Icon, PressableArea, Skeleton } from '@/components';
import { createThemedStyles } from '@/utils';

import type { DisplayedPhoto } from './photoStates';

import { UNAVAILABLE_PHOTO_STYLES } from './photoStates';

export const PHOTO_TILE_SIZE = 80;

interface PhotoTileProps {
  onImageError: () => void;
  onPress: () => void;
  photo: DisplayedPhoto;
  size?: number;
}

export function PhotoTile({
  onImageError,
  onPress,
  photo,
  size = PHOTO_TILE_SIZE,
}: PhotoTileProps): ReactElement {
  const { t } = useTranslation('photos');
  const styles = useStyles();
  const tileProps = { onPress, style: [styles.tile, { height: size, width: size }] };

  if (photo.state === 'loading') {
    return (
      <PressableArea {...tileProps} aria-busy aria-label={t('states.loading')}>
        <Skeleton height={size} />
      </PressableArea>
    );
  }
  if (photo.state === 'ready') {
    return (
      <PressableArea {...tileProps} aria-label={t('view')}>
        <Image onError={onImageError} source={{ uri: photo.uri }} style={StyleSheet.absoluteFill} />
      </PressableArea>
    );
  }
  return (
    <PressableArea {...tileProps} aria-label={t(`states.${photo.state}.title`)}>
      <Icon {...UNAVAILABLE_PHOTO_STYLES[photo.state]} />
      {size >= PHOTO_TILE_SIZE && (
        <AppText isCentered maxFontSizeMultiplier={1} numberOfLines={2} variant="caption">
          {t(`states.${photo.state}.short`)}
        </AppText>
      )}
    </PressableArea>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    alignItems: 'center',
    backgroundColor: colors.divider,
    borderRadius: radii.photo,
    gap: spacing.xs,
    justifyContent: 'center',
    overflow: 'hidden',
  },
}));
