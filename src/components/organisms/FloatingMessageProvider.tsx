import type { ReactElement, ReactNode } from 'react';
import type { MessageComponentProps } from 'react-native-flash-message';

import { createContext, useCallback, useContext, useRef } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import FlashMessage from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/assets/theme';
import { ThemeProvider, useTheme } from '@/context/ThemeContext';
import { createThemedStyles } from '@/utils';

import { AppText, Card, FadeIn, Icon } from '../atoms';
import { TONE_ICONS } from '../molecules';

export interface FloatingMessage {
  description?: string;
  title: string;
  /** Defaults to `success`. */
  tone?: 'danger' | 'info' | 'success' | 'warning';
}

/** Replaces the current message. Null only removes it. */
export type ShowFloatingMessage = (message: FloatingMessage | null) => void;

const CONFIRMATION_DURATION_MS = 2500;
const PROBLEM_DURATION_MS = 6000;

const FloatingMessageContext = createContext<null | ShowFloatingMessage>(null);

function FloatingMessageCard({
  message: { description, message, type },
}: MessageComponentProps): ReactElement {
  const styles = useStyles();
  const tone = type === 'danger' || type === 'success' || type === 'warning' ? type : 'accent';

  return (
    <Card style={styles.card}>
      <Icon icon={TONE_ICONS[tone]} size={sizes.headerIcon} tone={tone} />
      <View style={styles.fill}>
        <AppText numberOfLines={3} variant="label">
          {message}
        </AppText>
        {description ? (
          <AppText numberOfLines={4} tone="secondary" variant="subtitle">
            {description}
          </AppText>
        ) : null}
      </View>
    </Card>
  );
}

/** Shows messages under the header, clear of the panic control and the footer's main action. */
export function FloatingMessageProvider({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hostRef = useRef<FlashMessage>(null);

  const showMessage = useCallback<ShowFloatingMessage>((message) => {
    if (!message) {
      hostRef.current?.hideMessage();
      return;
    }
    const { description, title, tone = 'success' } = message;
    hostRef.current?.showMessage({
      description,
      duration: tone === 'success' ? CONFIRMATION_DURATION_MS : PROBLEM_DURATION_MS,
      message: title,
      type: tone,
    });
    AccessibilityInfo.announceForAccessibility(description ? `${title}. ${description}` : title);
  }, []);

  return (
    <FloatingMessageContext value={showMessage}>
      {children}
      <View pointerEvents="none" style={[styles.host, { top: insets.top + sizes.header }]}>
        {/* The card animates itself: the library's transition ignores reduced motion. */}
        <FlashMessage
          animated={false}
          canRegisterAsDefault={false}
          MessageComponent={InvertedMessageCard}
          position="top"
          ref={hostRef}
        />
      </View>
    </FloatingMessageContext>
  );
}

/** Uses the opposite colour scheme, so that the message stands out from the cards under it. */
function InvertedMessageCard(props: MessageComponentProps): ReactElement {
  const { scheme } = useTheme();
  return (
    <ThemeProvider appearance={scheme === 'dark' ? 'light' : 'dark'}>
      <FadeIn key={props.message.message}>
        <FloatingMessageCard {...props} />
      </FadeIn>
    </ThemeProvider>
  );
}

export function useFloatingMessage(): ShowFloatingMessage {
  const showMessage = useContext(FloatingMessageContext);
  if (!showMessage) {
    throw new Error('useFloatingMessage requires a FloatingMessageProvider ancestor');
  }
  return showMessage;
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    alignItems: 'center',
    boxShadow: `0 6px 20px ${colors.shadow}`,
    flexDirection: 'row',
    marginHorizontal: spacing.md,
    marginTop: spacing.xs,
  },
  fill: { flex: 1 },
  host: { bottom: 0, left: 0, position: 'absolute', right: 0 },
}));
