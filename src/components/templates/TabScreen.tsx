import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { maxFontScales, sizes, spacing } from '@/assets/theme';
import { createThemedStyles, formatNumber } from '@/utils';

import { AppText } from '../atoms';
import { PanicSlotContext } from '../PanicSlotContext';
import { ScreenBody } from './ScreenBody';

/** The bottom padding that lets the last row of a list scroll clear of the floating button. */
export const FLOATING_BUTTON_CLEARANCE = sizes.floatingButton + 2 * spacing.lg;

interface TabScreenProps {
  children: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
  count?: number;
  hasPanicControl?: boolean;
  headerAction?: ReactNode;
  /** False for a body with its own list, which then adds FLOATING_BUTTON_CLEARANCE itself. */
  isScrollable?: boolean;
  /** Omit it for a screen that draws its own header. */
  title?: string;
}

export function TabScreen({
  children,
  contentStyle,
  count,
  hasPanicControl = true,
  headerAction,
  isScrollable = true,
  title,
}: TabScreenProps): ReactElement {
  const { i18n } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const panicSlots = useContext(PanicSlotContext);

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.fill}>
        {title ? (
          <View style={styles.header}>
            <AppText maxFontSizeMultiplier={maxFontScales.header} role="heading" variant="title">
              {title}
              {count !== undefined && (
                <AppText
                  maxFontSizeMultiplier={maxFontScales.header}
                  tone="secondary"
                  variant="title"
                  weight="semibold"
                >
                  {' '}
                  {formatNumber(count, i18n.language)}
                </AppText>
              )}
            </AppText>
            {headerAction}
          </View>
        ) : null}
        <ScreenBody
          contentStyle={[isScrollable && hasPanicControl && styles.clearance, contentStyle]}
          isScrollable={isScrollable}
        >
          {children}
        </ScreenBody>
        {hasPanicControl && <View style={styles.floating}>{panicSlots.floating}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  clearance: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
  fill: { flex: 1 },
  floating: { bottom: spacing.lg, position: 'absolute', right: spacing.lg },
  header: {
    alignContent: 'center',
    alignItems: 'center',
    columnGap: spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    minHeight: sizes.header,
    paddingHorizontal: spacing.lg,
  },
  screen: { backgroundColor: colors.background, flex: 1 },
}));
