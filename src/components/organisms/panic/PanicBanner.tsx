import type { ReactElement, ReactNode } from 'react';

import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { maxFontScales, radii, spacing } from '@/assets/theme';
import { useTheme } from '@/context/ThemeContext';
import { useScreenReaderMessage } from '@/utils';

import type { StatusAppearance } from './statusAppearance';

import { AppText, Icon, PressableArea } from '../../atoms';

interface PanicBannerProps extends Omit<StatusAppearance, 'titleTone'> {
  /** A second control, shown in place of the chevron. */
  accessory?: ReactNode;
  detail?: string;
  onPress: () => void;
  title: string;
}

export function PanicBanner({
  accessory,
  detail,
  fill,
  icon,
  onFill,
  onPress,
  title,
}: PanicBannerProps): ReactElement {
  const { colors } = useTheme();
  const label = detail ? `${title}. ${detail}` : title;
  const textProps = {
    maxFontSizeMultiplier: maxFontScales.overlay,
    numberOfLines: 2,
    tone: onFill,
  };
  useScreenReaderMessage(label);

  return (
    <View style={[styles.banner, { backgroundColor: colors[fill] }]}>
      <PressableArea aria-label={label} onPress={onPress} style={styles.content}>
        <Icon icon={icon} size={22} tone={onFill} />
        <View style={styles.text}>
          <AppText {...textProps} variant="label">
            {title}
          </AppText>
          {detail ? (
            <AppText {...textProps} variant="caption" weight="medium">
              {detail}
            </AppText>
          ) : null}
        </View>
        {!accessory && <Icon icon={ChevronRight} tone={onFill} />}
      </PressableArea>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignItems: 'center',
    borderRadius: radii.photo,
    flexDirection: 'row',
    marginHorizontal: spacing.lg,
    marginTop: spacing.xs,
  },
  content: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
  },
  text: { flex: 1 },
});
