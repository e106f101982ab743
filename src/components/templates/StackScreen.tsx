import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { maxFontScales, sizes, spacing } from '@/assets/theme';
import { createThemedStyles } from '@/utils';

import { AppText, IconButton } from '../atoms';
import { PanicSlotContext } from '../PanicSlotContext';
import { ScreenBody } from './ScreenBody';

interface StackScreenProps {
  /** Drawn edge to edge behind the header and body, such as the camera preview. */
  backdrop?: ReactNode;
  children: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
  /** Usually an `ActionBar`. Stays above the keyboard. */
  footer?: ReactNode;
  hasPanicControl?: boolean;
  headerAccessory?: ReactNode;
  /** False for a body that has its own list or fills the screen. */
  isScrollable?: boolean;
  onBack?: () => void;
  title?: string;
}

export function StackScreen({
  backdrop,
  children,
  contentStyle,
  footer,
  hasPanicControl = true,
  headerAccessory,
  isScrollable = true,
  onBack,
  title,
}: StackScreenProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const panicSlots = useContext(PanicSlotContext);
  const hasHeader = Boolean(title || onBack);

  return (
    // The keyboard covers the bottom inset, so the offset removes it from the padding.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}
    >
      {Boolean(backdrop) && <View style={StyleSheet.absoluteFill}>{backdrop}</View>}
      <View style={[styles.header, !hasHeader && styles.emptyHeader, { marginTop: insets.top }]}>
        {onBack && (
          <IconButton
            icon={ArrowLeft}
            label={t('actions.back')}
            onPress={onBack}
            style={styles.back}
          />
        )}
        <View style={styles.title}>
          {title ? (
            <AppText
              maxFontSizeMultiplier={maxFontScales.header}
              numberOfLines={2}
              role="heading"
              variant="header"
            >
              {title}
            </AppText>
          ) : null}
        </View>
        {headerAccessory}
        {hasPanicControl && panicSlots.header}
      </View>
      <ScreenBody contentStyle={contentStyle} isScrollable={isScrollable}>
        {children}
      </ScreenBody>
      <View style={{ paddingBottom: insets.bottom + (footer ? spacing.sm : 0) }}>{footer}</View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  back: { marginLeft: -spacing.md, marginRight: -spacing.sm },
  emptyHeader: { minHeight: 0 },
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    minHeight: sizes.header,
    paddingHorizontal: spacing.lg,
  },
  screen: { backgroundColor: colors.background, flex: 1 },
  title: { flex: 1 },
}));
