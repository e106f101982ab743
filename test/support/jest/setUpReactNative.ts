import '@shopify/flash-list/jestSetup';
import { setUpTests } from 'react-native-reanimated';

// These are the libraries' own Jest setups. They supply the layout that a native renderer measures.
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

setUpTests();
