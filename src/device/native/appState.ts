import { AppState } from 'react-native';

import type { AppVisibility, Device } from '../types';

function getVisibility(): AppVisibility {
  return AppState.currentState === 'background' ? 'background' : 'foreground';
}

export const appState: Device['appState'] = {
  getVisibility,

  subscribe(listener) {
    let lastVisibility = getVisibility();
    const subscription = AppState.addEventListener('change', (status) => {
      if (status !== 'active' && status !== 'background') {
        return;
      }
      const visibility = status === 'active' ? 'foreground' : 'background';
      // iOS reports `active` again after `inactive`, without having been in the background.
      if (visibility !== lastVisibility) {
        lastVisibility = visibility;
        listener(visibility);
      }
    });
    return () => subscription.remove();
  },
};
