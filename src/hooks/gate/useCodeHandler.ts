import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { AppNavigation, StackRoutes } from '@/navigation/routes';

import { useFloatingMessage } from '@/components';
import { useRuntime } from '@/hooks/app';
import { findOpenVisit } from '@/sync/gate/findOpenVisit';

/** The time for the visitor to lower a code before it would be read, and denied, a second time. */
const REPEAT_DELAY_MS = 2000;

const EXIT_PROBLEM_KEYS = {
  invalid_code: 'exit.invalidCode',
  no_connection: 'exit.noConnection',
  not_inside: 'exit.notInside',
} as const;

interface CodeHandler {
  /** Called for every camera frame; consecutive frames open one screen. */
  handleFrame(code: string): void;
  /** Resolves to a message when `code` opens no screen, and otherwise to undefined. */
  submitTypedCode(code: string): Promise<string | undefined>;
}

export function useCodeHandler(purpose: StackRoutes['Scanner']['purpose']): CodeHandler {
  const { t } = useTranslation('gate');
  const runtime = useRuntime();
  const navigation = useNavigation<AppNavigation>();
  const showMessage = useFloatingMessage();
  const { clock, haptics } = runtime.device;
  const frames = useRef({ isBlocked: false, lastCode: '', repeatAfterMs: 0 });

  const acceptFrames = useCallback(() => {
    frames.current.isBlocked = false;
    frames.current.repeatAfterMs = clock.getMonotonicMs() + REPEAT_DELAY_MS;
  }, [clock]);
  useFocusEffect(acceptFrames);

  async function openCode(code: string, isTyped: boolean): Promise<string | undefined> {
    if (purpose === 'entry') {
      navigation.navigate('PassResult', { code, isTyped });
      return undefined;
    }
    const lookup = await findOpenVisit(runtime, code);
    if (!navigation.isFocused()) {
      return undefined;
    }
    if ('problem' in lookup) {
      haptics.playVibration('error');
      return t(EXIT_PROBLEM_KEYS[lookup.problem]);
    }
    haptics.playVibration('success');
    // The problem of an earlier code would cover this visitor's name.
    showMessage(null);
    navigation.replace('Exit', { visitId: lookup.visit.id });
    return undefined;
  }

  async function openScannedCode(code: string): Promise<void> {
    const { isBlocked, lastCode, repeatAfterMs } = frames.current;
    if (isBlocked || (code === lastCode && clock.getMonotonicMs() < repeatAfterMs)) {
      return;
    }
    frames.current = { isBlocked: true, lastCode: code, repeatAfterMs };
    const problem = await openCode(code, false);
    if (problem) {
      showMessage({ description: problem, title: t('exit.notFound'), tone: 'warning' });
      acceptFrames();
    }
  }

  return {
    handleFrame: (code) => void openScannedCode(code),
    submitTypedCode: (code) => openCode(code, true),
  };
}
