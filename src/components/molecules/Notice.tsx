import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/assets/theme';

import { getTint, radii, spacing } from '@/assets/theme';
import { useTheme } from '@/context/ThemeContext';
import { useScreenReaderMessage } from '@/utils';

import type { ButtonProps, IconComponent } from '../atoms';

import { AppText, Button, Icon } from '../atoms';

export const TONE_ICONS: Record<Tone, IconComponent> = {
  accent: Info,
  danger: CircleAlert,
  secondary: Info,
  success: CircleCheck,
  warning: TriangleAlert,
};

export type ActionProps = Pick<ButtonProps, 'icon' | 'isBusy' | 'label' | 'onPress'>;

interface NoticeProps {
  action?: ActionProps;
  icon?: IconComponent;
  message?: string;
  style?: StyleProp<ViewStyle>;
  title?: string;
  tone?: Tone;
}

/** An inline message. A `danger` notice is announced to screen readers. */
export function Notice({
  action,
  icon,
  message,
  style,
  title,
  tone = 'accent',
}: NoticeProps): ReactElement {
  const { colors } = useTheme();
  useScreenReaderMessage(
    tone === 'danger' ? [title, message].filter(Boolean).join('. ') : undefined,
  );

  return (
    <View style={[styles.notice, { backgroundColor: getTint(colors[tone]) }, style]}>
      <Icon icon={icon ?? TONE_ICONS[tone]} tone={tone} />
      <View style={styles.content}>
        {title ? (
          <AppText tone={tone} variant="label">
            {title}
          </AppText>
        ) : null}
        {message ? <AppText variant="subtitle">{message}</AppText> : null}
        {action && <Button {...action} size="compact" style={styles.action} variant="outline" />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  action: { alignSelf: 'flex-start', marginBottom: -spacing.xs },
  content: { flex: 1, gap: 2, justifyContent: 'center' },
  notice: { borderRadius: radii.photo, flexDirection: 'row', gap: spacing.md, padding: spacing.md },
});
