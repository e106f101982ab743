import type { ReactElement } from 'react';

import Camera from 'lucide-react-native/icons/camera';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radii, spacing } from '@/assets/theme';
import { AppText, IconDisc, PressableArea } from '@/components';
import { createThemedStyles } from '@/utils';

interface PhotoPromptProps {
  isBusy: boolean;
  isRequired: boolean;
  onPress: () => void;
}

/** The empty state of a field that holds one photo. */
export function PhotoPrompt({ isBusy, isRequired, onPress }: PhotoPromptProps): ReactElement {
  const { t } = useTranslation('photos');
  const styles = useStyles();
  const title = t(isRequired ? 'field.take' : 'field.add');
  const hint = t(isRequired ? 'field.required' : 'field.optional');

  return (
    <PressableArea
      accessibilityHint={hint}
      aria-busy={isBusy}
      aria-label={title}
      onPress={onPress}
      style={[styles.card, isRequired && styles.required]}
    >
      <IconDisc icon={Camera} size={48} tone={isRequired ? 'warning' : 'accent'} />
      <View style={styles.text}>
        <AppText variant="button">{title}</AppText>
        <AppText tone="secondary" variant="subtitle">
          {hint}
        </AppText>
      </View>
    </PressableArea>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    alignItems: 'center',
    borderColor: colors.fieldBorder,
    borderRadius: radii.card,
    borderStyle: 'dashed',
    borderWidth: 1,
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.lg,
  },
  required: { borderColor: colors.warning },
  text: { flex: 1 },
}));
