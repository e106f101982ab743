import { screen } from '@testing-library/react-native';

import { renderComponent } from '../../../__tests__/renderComponent';
import { IncidentListEmptyState } from '../IncidentListEmptyState';

function renderEmptyState(props) {
  const defaultProps = { isLoaded: true, isOffline: false, onClearFilter() {}, statusFilter: null };
  renderComponent(<IncidentListEmptyState {...defaultProps} {...props} />);
}

test.each([
  ['a site without incidents', {}, 'No incidents reported'],
  ['a filter without matches', { statusFilter: 'resolved' }, 'No resolved incidents'],
  ['no download while offline', { isLoaded: false, isOffline: true }, /aren't available offline/],
])('describes %s', (_name, props, expectedTitle) => {
  renderEmptyState(props);

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

test('shows a skeleton until the first download', () => {
  renderEmptyState({ isLoaded: false });

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});
