import type { ReactElement } from 'react';

import ChevronDown from 'lucide-react-native/icons/chevron-down';
import House from 'lucide-react-native/icons/house';
import { useTranslation } from 'react-i18next';

import { radii, spacing } from '@/assets/theme';
import { AppText, Field, Icon, PressableArea } from '@/components';
import { createThemedStyles } from '@/utils';

interface UnitFieldProps {
  error?: string;
  onPress: () => void;
  /** Absent until a unit is selected. */
  unitLabel?: string;
}

export function UnitField({ error, onPress, unitLabel }: UnitFieldProps): ReactElement {
  const { t } = useTranslation('walkIn');
  const styles = useStyles();
  const text = unitLabel ?? t('form.unitPlaceholder');

  return (
    <Field error={error} label={t('form.unit')}>
      <PressableArea
        accessibilityHint={error}
        aria-label={`${t('form.unit')}: ${text}`}
        onPress={onPress}
        style={[styles.box, error !== undefined && styles.invalid]}
      >
        <Icon icon={House} tone="secondary" />
        <AppText
          numberOfLines={2}
          style={styles.text}
          tone={unitLabel ? 'text' : 'secondary'}
          variant="button"
          weight="regular"
        >
          {text}
        </AppText>
        <Icon icon={ChevronDown} tone="secondary" />
      </PressableArea>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    alignItems: 'center',
    borderColor: colors.fieldBorder,
    borderRadius: radii.field,
    borderWidth: 1,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  invalid: { borderColor: colors.danger },
  text: { flex: 1 },
}));
