import { screen } from '@testing-library/react-native';

import { renderComponent } from '../../../__tests__/renderComponent';
import { PassCard } from '../PassCard';

function renderPassCard(status) {
  const pass = { status, type: 'permanent', unitLabel: 'A-101', visitorName: 'Laura Mendez' };
  renderComponent(<PassCard pass={pass} validity="Any time" />);
}

test('shows the validity of an active pass', () => {
  renderPassCard('active');

  expect(screen.getByText('Any time')).toBeOnTheScreen();
});

test('omits the validity of a revoked pass', () => {
  renderPassCard('revoked');

  expect(screen.queryByText('Any time')).toBeNull();
});
