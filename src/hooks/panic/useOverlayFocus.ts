import { useEffect } from 'react';
import { BackHandler, Keyboard } from 'react-native';

/** Dismisses the keyboard, and takes Android's back button from the navigator while mounted. */
export function useOverlayFocus(onBack: () => void): void {
  useEffect(() => {
    Keyboard.dismiss();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
