import type { ReactElement, ReactNode } from 'react';

import Camera from 'lucide-react-native/icons/camera';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radii, sizes, spacing } from '@/assets/theme';
import { AppText, Field, Icon, PressableArea } from '@/components';
import { createThemedStyles } from '@/utils';

import { PHOTO_TILE_SIZE } from './PhotoTile';

interface PhotoTileRowProps {
  isBusy: boolean;
  isRequired: boolean;
  maxCount: number;
  onAdd: () => void;
  onRemove: (photoKey: string) => void;
  photoKeys: string[];
  renderThumbnail: (photoKey: string) => ReactNode;
}

/** A field that holds several photos. */
export function PhotoTileRow({
  isBusy,
  isRequired,
  maxCount,
  onAdd,
  onRemove,
  photoKeys,
  renderThumbnail,
}: PhotoTileRowProps): ReactElement {
  const { t } = useTranslation(['photos', 'common']);
  const styles = useStyles();

  return (
    <Field
      hint={t('field.limit', { maxCount, photoCount: photoKeys.length })}
      isOptional={!isRequired}
      label={t('field.label')}
    >
      <View style={styles.row}>
        {photoKeys.map((photoKey, index) => (
          <View key={photoKey} style={styles.cell}>
            {renderThumbnail(photoKey)}
            <PressableArea
              aria-label={t('field.removeNumbered', { number: index + 1 })}
              onPress={() => onRemove(photoKey)}
              style={styles.removeTarget}
            >
              <View style={styles.removeBadge}>
                <Icon icon={X} size={14} tone="background" />
              </View>
            </PressableArea>
          </View>
        ))}
        {photoKeys.length < maxCount && (
          <View style={styles.cell}>
            <PressableArea
              aria-busy={isBusy}
              aria-label={t(isRequired ? 'field.take' : 'field.add')}
              onPress={onAdd}
              style={styles.addTile}
            >
              <Icon icon={Camera} size={sizes.headerIcon} tone="accent" />
              <AppText maxFontSizeMultiplier={1.3} tone="accent" variant="caption" weight="medium">
                {t('common:actions.add')}
              </AppText>
            </PressableArea>
          </View>
        )}
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  addTile: {
    alignItems: 'center',
    borderColor: colors.fieldBorder,
    borderRadius: radii.photo,
    borderStyle: 'dashed',
    borderWidth: 1,
    gap: spacing.xs,
    height: PHOTO_TILE_SIZE,
    justifyContent: 'center',
    width: PHOTO_TILE_SIZE,
  },
  // The padding moves the remove target off the centre of the photo, which opens the viewer.
  cell: { paddingRight: spacing.lg, paddingTop: spacing.lg },
  removeBadge: {
    backgroundColor: colors.text,
    borderColor: colors.background,
    borderRadius: radii.full,
    borderWidth: 2,
    padding: spacing.xs,
  },
  removeTarget: {
    alignItems: 'center',
    justifyContent: 'center',
    position: 'absolute',
    right: 0,
    top: 0,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', marginTop: -spacing.md },
}));
