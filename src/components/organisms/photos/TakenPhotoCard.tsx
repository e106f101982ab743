import type { ReactElement, ReactNode } from 'react';

import Camera from 'lucide-react-native/icons/camera';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/assets/theme';
import { AppText, Button, Card, IconButton } from '@/components';

interface TakenPhotoCardProps {
  isBusy: boolean;
  onRemove: () => void;
  onRetake: () => void;
  thumbnail: ReactNode;
}

/** The filled state of a field that holds one photo. */
export function TakenPhotoCard({
  isBusy,
  onRemove,
  onRetake,
  thumbnail,
}: TakenPhotoCardProps): ReactElement {
  const { t } = useTranslation('photos');
  return (
    <Card style={styles.card}>
      {thumbnail}
      <View style={styles.content}>
        <AppText variant="button">{t('field.added')}</AppText>
        <Button
          icon={Camera}
          isBusy={isBusy}
          label={t('field.retake')}
          onPress={onRetake}
          size="compact"
          variant="outline"
        />
      </View>
      <IconButton
        icon={Trash2}
        iconSize={sizes.rowIcon}
        isDisabled={isBusy}
        label={t('field.remove')}
        onPress={onRemove}
        tone="danger"
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', flexDirection: 'row', padding: spacing.sm },
  content: { alignItems: 'flex-start', flex: 1, paddingTop: spacing.xs },
});
