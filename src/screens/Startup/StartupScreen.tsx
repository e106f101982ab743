import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import type { AppDependencies } from '@/sync/types';

import { spacing } from '@/assets/theme';
import { Logo } from '@/components';
import { useTheme } from '@/context/ThemeContext';
import { resetPhone } from '@/sync/session/resetPhone';
import { createThemedStyles } from '@/utils';

import { StartupFailure } from './StartupFailure';

// The size of the centred logo on the native launch screens.
const LAUNCH_LOGO_SIZE = 96;

interface StartupScreenProps extends Pick<AppDependencies, 'device' | 'firebase'> {
  hasFailed: boolean;
  onRetry: () => void;
}

export function StartupScreen({
  hasFailed,
  onRetry,
  ...dependencies
}: StartupScreenProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();

  if (hasFailed) {
    return <StartupFailure onReset={() => resetPhone(dependencies)} onRetry={onRetry} />;
  }
  return (
    <View style={styles.screen}>
      <Logo size={LAUNCH_LOGO_SIZE} />
      <ActivityIndicator
        aria-label={t('states.loading')}
        color={colors.secondary}
        style={styles.spinner}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: {
    alignItems: 'center',
    backgroundColor: colors.background,
    flex: 1,
    justifyContent: 'center',
  },
  spinner: { marginTop: LAUNCH_LOGO_SIZE / 2 + spacing.xxl, position: 'absolute', top: '50%' },
}));
