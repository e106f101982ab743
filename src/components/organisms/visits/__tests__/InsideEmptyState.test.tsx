import { screen } from '@testing-library/react-native';

import { renderComponent } from '../../../__tests__/renderComponent';
import { InsideEmptyState } from '../InsideEmptyState';

test.each([
  [{ isLoaded: true }, 'No visitors inside'],
  [{ hasVisits: true, isLoaded: true }, 'No visitors match'],
  [{ isLoaded: false, isOffline: true }, "The list isn't on this phone yet"],
])('with %j it reads "%s"', (props, title) => {
  renderComponent(<InsideEmptyState {...props} onClearFilters={jest.fn()} />);

  expect(screen.getByText(title)).toBeOnTheScreen();
});

test('shows a skeleton during the first download', () => {
  renderComponent(<InsideEmptyState isLoaded={false} isOffline={false} />);

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});
