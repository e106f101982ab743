import { fireEvent, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import { renderComponent } from '../../../__tests__/renderComponent';
import { CodeField } from '../CodeField';

function CodeForm() {
  const { control, handleSubmit } = useForm({ defaultValues: { code: '' } });
  return <CodeField control={control} onSubmit={handleSubmit(jest.fn())} />;
}

test.each([
  [' ', 'Type the code on the pass.'],
  ['abcd-234', 'A short code has 8 characters. This one has 7.'],
  ['ABCD 234O', 'Codes never contain 0, 1, I, L, O or symbols. Check the code.'],
])('names the typing error in %j and keeps the text', async (text, expectedMessage) => {
  renderComponent(<CodeForm />);

  fireEvent.changeText(screen.getByLabelText('Code'), text);
  fireEvent(screen.getByLabelText('Code'), 'submitEditing');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText('Code').props.value).toBe(text);
});
