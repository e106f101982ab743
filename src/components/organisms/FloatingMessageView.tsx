import type { ReactElement } from 'react';
import type { MessageComponentProps } from 'react-native-flash-message';

import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import FlashMessage from 'react-native-flash-message';

import { maxFontScales, sizes, spacing } from '@/assets/theme';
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

interface FloatingMessageViewProps {
  message: FloatingMessage;
  onHide: () => void;
}

const CONFIRMATION_DURATION_MS = 2500;
const PROBLEM_DURATION_MS = 6000;

export function FloatingMessageView({ message, onHide }: FloatingMessageViewProps): ReactElement {
  const flashMessageRef = useRef<FlashMessage>(null);

  useEffect(() => {
    const { description, title, tone = 'success' } = message;
    flashMessageRef.current?.showMessage({
      description,
      duration: tone === 'success' ? CONFIRMATION_DURATION_MS : PROBLEM_DURATION_MS,
      message: title,
      type: tone,
    });
  }, [message]);

  return (
    // The card animates itself: the library's transition ignores reduced motion.
    <FlashMessage
      animated={false}
      canRegisterAsDefault={false}
      MessageComponent={InvertedMessageCard}
      onHide={onHide}
      position="top"
      ref={flashMessageRef}
    />
  );
}

/** Uses the opposite colour scheme, so that the message stands out from the cards under it. */
function InvertedMessageCard(props: MessageComponentProps): ReactElement {
  const { scheme } = useTheme();
  return (
    <ThemeProvider appearance={scheme === 'dark' ? 'light' : 'dark'}>
      <FadeIn key={props.message.message}>
        <MessageCard {...props} />
      </FadeIn>
    </ThemeProvider>
  );
}

function MessageCard({
  message: { description, message, type },
}: MessageComponentProps): ReactElement {
  const styles = useStyles();
  const tone = type === 'danger' || type === 'success' || type === 'warning' ? type : 'accent';
  const textProps = { maxFontSizeMultiplier: maxFontScales.overlay, numberOfLines: 3 };

  return (
    <Card style={styles.card}>
      <Icon icon={TONE_ICONS[tone]} size={sizes.headerIcon} tone={tone} />
      <View style={styles.fill}>
        <AppText {...textProps} variant="label">
          {message}
        </AppText>
        {description ? (
          <AppText {...textProps} numberOfLines={4} tone="secondary" variant="subtitle">
            {description}
          </AppText>
        ) : null}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    alignItems: 'center',
    boxShadow: `0 6px 20px ${colors.shadow}`,
    flexDirection: 'row',
    marginHorizontal: spacing.md,
    marginTop: spacing.xs,
    paddingVertical: spacing.md,
  },
  fill: { flex: 1 },
}));
