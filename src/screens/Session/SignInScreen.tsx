import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/assets/theme';
import { AppText, Button, Card, Logo, StackScreen } from '@/components';
import { EmailField, PasswordField } from '@/components/organisms/session';
import { useSignInForm } from '@/hooks/session';
import { useIsShortScreen } from '@/utils';

import { SignInFailureNotice } from './SignInFailureNotice';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation(['session', 'common']);
  const { control, failure, focusPassword, isSubmitting, submitForm } = useSignInForm();
  const isShort = useIsShortScreen();

  return (
    <StackScreen
      contentStyle={[styles.content, !isShort && styles.regularContent]}
      hasPanicControl={false}
    >
      <View style={styles.brand}>
        <View style={[styles.name, isShort && styles.shortName]}>
          <Logo size={isShort ? sizes.touchTarget : undefined} />
          <AppText role="heading" variant="counter">
            {t('common:appName')}
          </AppText>
        </View>
        {/* On a short screen the failure takes this space, which keeps the button in view. */}
        {!(isShort && failure) && (
          <AppText isCentered tone="secondary">
            {t('signIn.subtitle')}
          </AppText>
        )}
      </View>
      <Card style={!isShort && styles.regularCard}>
        <EmailField control={control} onSubmit={focusPassword} />
        <PasswordField control={control} onSubmit={submitForm} />
        {failure && <SignInFailureNotice failure={failure} />}
        <Button isBusy={isSubmitting} label={t('form.signIn')} onPress={submitForm} />
      </Card>
      <AppText isCentered tone="secondary" variant="subtitle">
        {t('signIn.footer')}
      </AppText>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', gap: spacing.sm },
  content: { gap: spacing.lg, justifyContent: 'center' },
  name: { alignItems: 'center', gap: spacing.md },
  regularCard: { gap: spacing.lg, padding: spacing.xxl },
  regularContent: { gap: spacing.xxl, paddingHorizontal: spacing.xxl },
  shortName: { flexDirection: 'row' },
});
