import type { RenderResult } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { configure, render, within } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { View } from 'react-native';

import type { Phone } from './createPhone';

import { WAIT_TIMEOUT_MS } from '../waitUntil';

configure({ asyncUtilTimeout: WAIT_TIMEOUT_MS });

// All phones share one root, because fireEvent ignores elements outside the most recent root.
const phoneViews = new Set<ReactElement>();
let root: RenderResult | undefined;

/** Renders `element` until the process of `phone` ends, and returns queries scoped to it. */
export function renderOnPhone(phone: Phone, element: ReactElement) {
  // Updates come from real I/O at any time, so React must schedule them itself, outside act().
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });

  const testId = randomUUID();
  const phoneView = (
    <View key={testId} testID={testId}>
      {element}
    </View>
  );
  root ??= render(<View />);
  phoneViews.add(phoneView);
  root.rerender(<View>{[...phoneViews]}</View>);

  phone.onProcessExit(() => {
    phoneViews.delete(phoneView);
    root?.rerender(<View>{[...phoneViews]}</View>);
    if (phoneViews.size === 0) {
      root = undefined;
    }
  });

  return { ...within(root.getByTestId(testId)), phone };
}
