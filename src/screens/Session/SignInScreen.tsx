import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/assets/theme';
import { AppText, Button, Card, Logo, StackScreen } from '@/components';
import { EmailField, PasswordField } from '@/components/organisms/session';
import { useSignInForm } from '@/hooks/session';

import { SignInFailureNotice } from './SignInFailureNotice';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation(['session', 'common']);
  const { control, failure, focusPassword, isSubmitting, submit } = useSignInForm();

  return (
    <StackScreen contentStyle={styles.content} hasPanicControl={false}>
      <View style={styles.brand}>
        <Logo />
        <AppText role="heading" style={styles.name} variant="counter">
          {t('common:appName')}
        </AppText>
        <AppText isCentered tone="secondary">
          {t('signIn.subtitle')}
        </AppText>
      </View>
      <Card style={styles.card}>
        <EmailField control={control} onSubmit={focusPassword} />
        <PasswordField control={control} onSubmit={submit} />
        {failure && <SignInFailureNotice failure={failure} />}
        <Button isBusy={isSubmitting} label={t('form.signIn')} onPress={submit} />
      </Card>
      <AppText isCentered tone="secondary" variant="subtitle">
        {t('signIn.footer')}
      </AppText>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', gap: spacing.xs },
  card: { gap: spacing.lg, padding: spacing.xxl },
  content: {
    gap: spacing.xxl,
    justifyContent: 'center',
    paddingBottom: sizes.header,
    paddingHorizontal: spacing.xxl,
  },
  name: { marginTop: spacing.sm },
});
