import { useEffect } from 'react';
import { BackHandler, Keyboard } from 'react-native';

import { useFloatingMessage } from '@/components';

/** Dismisses the keyboard and any floating message, and handles Android's back button. */
export function useOverlayFocus(onBack: () => void): void {
  const showMessage = useFloatingMessage();

  useEffect(() => {
    Keyboard.dismiss();
    showMessage(null);
  }, [showMessage]);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
