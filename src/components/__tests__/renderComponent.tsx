import { render } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { createI18n } from '@/assets/locales';

import { FloatingMessageProvider } from '..';

const i18n = createI18n('en');

function Providers({ children }) {
  return (
    <SafeAreaProvider>
      <I18nextProvider i18n={i18n}>
        <FloatingMessageProvider>{children}</FloatingMessageProvider>
      </I18nextProvider>
    </SafeAreaProvider>
  );
}

export function renderComponent(element) {
  return render(element, { wrapper: Providers });
}
