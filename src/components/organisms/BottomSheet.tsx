import type { ReactElement, ReactNode } from 'react';

import X from 'lucide-react-native/icons/x';
import { useContext, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { maxFontScales, spacing } from '@/assets/theme';
import { createThemedStyles } from '@/utils';

import { AppText, FadeIn, IconButton } from '../atoms';
import { PanicSlotContext } from '../PanicSlotContext';
import { FloatingMessageHost, useFloatingMessage } from './FloatingMessageProvider';

export interface SheetProps {
  isVisible: boolean;
  /** Called by the close button, the backdrop and Android's back button. */
  onClose: () => void;
  title: string;
}

interface BottomSheetProps extends SheetProps {
  children?: ReactNode;
  /** Stays visible under the body, also with the keyboard open. */
  footer?: ReactNode;
  /** False gives the body the full height, for content with its own list. */
  isScrollable?: boolean;
}

/**
 * iOS may not present a modal while another one is being dismissed. A flow with two steps therefore
 * changes the content of one sheet instead of replacing the sheet.
 */
export function BottomSheet({
  children,
  footer,
  isScrollable = true,
  isVisible,
  onClose,
  title,
}: BottomSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const panicSlots = useContext(PanicSlotContext);
  const showMessage = useFloatingMessage();

  // A message from before the sheet opened would cover its content.
  useEffect(() => {
    if (isVisible) {
      showMessage(null);
    }
  }, [isVisible, showMessage]);

  if (!isVisible || panicSlots.areSheetsHidden) {
    return null;
  }

  return (
    <Modal
      navigationBarTranslucent
      onRequestClose={onClose}
      statusBarTranslucent
      transparent
      visible
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        onAccessibilityEscape={onClose}
        style={[styles.backdrop, { paddingTop: insets.top + spacing.sm }]}
      >
        <Pressable aria-hidden onPress={onClose} style={StyleSheet.absoluteFill} tabIndex={-1} />
        <FadeIn
          style={[
            styles.sheet,
            !isScrollable && styles.fill,
            { paddingBottom: insets.bottom + spacing.lg },
          ]}
        >
          <View style={styles.header}>
            <IconButton icon={X} label={t('actions.close')} onPress={onClose} />
            <AppText
              maxFontSizeMultiplier={maxFontScales.header}
              numberOfLines={5}
              role="heading"
              style={styles.fill}
              variant="header"
            >
              {title}
            </AppText>
            {panicSlots.header}
          </View>
          <FloatingMessageHost />
          {isScrollable ? (
            <ScrollView contentContainerStyle={styles.body} keyboardShouldPersistTaps="handled">
              {children}
            </ScrollView>
          ) : (
            <View style={[styles.body, styles.fill]}>{children}</View>
          )}
          {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
        </FadeIn>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { backgroundColor: colors.scrim, flex: 1, justifyContent: 'flex-end' },
  body: { gap: spacing.md, paddingHorizontal: spacing.lg },
  fill: { flex: 1 },
  footer: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.xs,
    paddingLeft: spacing.xs,
    paddingRight: spacing.lg,
    paddingVertical: spacing.md,
  },
  sheet: {
    backgroundColor: colors.background,
    borderTopLeftRadius: spacing.xxl,
    borderTopRightRadius: spacing.xxl,
    flexShrink: 1,
  },
}));
