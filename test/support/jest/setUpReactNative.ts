import '@shopify/flash-list/jestSetup';
import { setUpTests } from 'react-native-reanimated';

// These are the libraries' own Jest setups. They supply the layout that a native renderer measures.
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

setUpTests();

// React's development build captures a stack for each element. Jest's limit of 100 frames is slow.
Error.stackTraceLimit = 10;
