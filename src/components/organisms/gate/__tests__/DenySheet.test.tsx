import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderComponent } from '../../../__tests__/renderComponent';
import { DenySheet } from '../DenySheet';

function submitDenial({ note = '', onDeny = jest.fn(), reason = '' }) {
  renderComponent(<DenySheet isVisible onClose={jest.fn()} onDeny={onDeny} />);
  if (reason) {
    fireEvent.press(screen.getByRole('radio', { name: reason }));
  }
  fireEvent.changeText(screen.getByLabelText('Details'), note);
  fireEvent.press(screen.getByRole('button', { name: 'Deny entry' }));
  return onDeny;
}

test.each([
  [{ note: '  ' }, 'Choose a reason, or type one below.'],
  [{ reason: 'Other reason' }, 'Describe the reason.'],
  [{ note: 'x'.repeat(1001) }, 'Use 1000 characters or fewer.'],
])('refuses incomplete or oversized input %#', async (input, expectedMessage) => {
  const onDeny = submitDenial(input);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(onDeny).not.toHaveBeenCalled();
});

test('accepts a typed reason without a preset', async () => {
  const onDeny = submitDenial({ note: ' Wrong gate ' });

  await waitFor(() => expect(onDeny).toHaveBeenCalledWith({ note: 'Wrong gate', reason: 'other' }));
});

test('keeps the input when the denial cannot be stored', async () => {
  submitDenial({ note: 'Wrong gate', onDeny: jest.fn().mockRejectedValue(new Error('disk full')) });

  expect(await screen.findByText(/couldn't save the denial/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Details')).toHaveDisplayValue('Wrong gate');
});
