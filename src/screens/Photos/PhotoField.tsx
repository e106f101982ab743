import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/assets/theme';
import { Notice } from '@/components';
import { PhotoPrompt, PhotoTileRow, TakenPhotoCard } from '@/components/organisms/photos';
import { useOpenSettings } from '@/hooks/app';
import { usePhotoField } from '@/hooks/photos';

import { PhotoThumbnail } from './PhotoThumbnail';

interface PhotoFieldProps {
  isRequired?: boolean;
  maxCount?: number;
  /** Each key names a stored photo. A key that is left out has been deleted. */
  onChange: (photoKeys: string[]) => void;
  photoKeys: string[];
}

export function PhotoField({
  isRequired = false,
  maxCount = 1,
  onChange,
  photoKeys,
}: PhotoFieldProps): ReactElement {
  const { t } = useTranslation(['photos', 'common']);
  const openSettings = useOpenSettings();
  const { isCapturing, problem, removePhoto, takePhoto } = usePhotoField({
    maxCount,
    onChange,
    photoKeys,
  });
  const [firstPhotoKey] = photoKeys;
  const settingsAction = { label: t('common:actions.openSettings'), onPress: openSettings };

  return (
    <View style={styles.field}>
      {/* Above the control, because the space below it may be scrolled out of view. */}
      {problem && (
        <Notice
          action={problem === 'permission_denied' ? settingsAction : undefined}
          message={t(`problems.${problem}.message`)}
          title={t(`problems.${problem}.title`)}
          tone="danger"
        />
      )}
      {maxCount > 1 && (
        <PhotoTileRow
          isBusy={isCapturing}
          isRequired={isRequired}
          maxCount={maxCount}
          onAdd={takePhoto}
          onRemove={removePhoto}
          photoKeys={photoKeys}
          renderThumbnail={(photoKey) => <PhotoThumbnail photoKey={photoKey} />}
        />
      )}
      {maxCount === 1 &&
        (firstPhotoKey ? (
          <TakenPhotoCard
            isBusy={isCapturing}
            onRemove={() => removePhoto(firstPhotoKey)}
            onRetake={takePhoto}
            thumbnail={<PhotoThumbnail photoKey={firstPhotoKey} />}
          />
        ) : (
          <PhotoPrompt isBusy={isCapturing} isRequired={isRequired} onPress={takePhoto} />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.sm } });
