import { act, fireEvent, screen } from '@testing-library/react-native';
import Moon from 'lucide-react-native/icons/moon';
import { useForm } from 'react-hook-form';

import { Button, FormTextField, SearchField, Stepper, SwitchRow, TextField } from '..';
import { renderComponent } from './renderComponent';

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

describe('Button', () => {
  test('ignores presses while onPress is pending', () => {
    const onPress = jest.fn(() => new Promise(() => {}));
    renderComponent(<Button label="Admit" onPress={onPress} />);

    pressButton('Admit');
    pressButton('Admit');

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  test('accepts a press after onPress resolves', async () => {
    const onPress = jest.fn(() => Promise.resolve());
    renderComponent(<Button label="Admit" onPress={onPress} />);

    await act(async () => pressButton('Admit'));
    await act(async () => pressButton('Admit'));

    expect(onPress).toHaveBeenCalledTimes(2);
  });

  test('exposes the disabled state', () => {
    renderComponent(<Button isDisabled label="Admit" onPress={jest.fn()} />);

    expect(screen.getByRole('button', { name: 'Admit' })).toBeDisabled();
  });
});

describe('Stepper', () => {
  function renderStepper(value) {
    const onChangeText = jest.fn();
    renderComponent(
      <Stepper label="Companions" max={20} onChangeText={onChangeText} value={value} />,
    );
    return onChangeText;
  }

  test.each([
    ['2', 'Increase', '3'],
    ['', 'Increase', '1'],
    ['99', 'Decrease', '20'],
  ])('from %j, %s gives %j', (value, action, expected) => {
    const onChangeText = renderStepper(value);

    pressButton(`${action} Companions`);

    expect(onChangeText).toHaveBeenCalledWith(expected);
  });

  test('reports typed text above max unchanged', () => {
    const onChangeText = renderStepper('0');

    fireEvent.changeText(screen.getByLabelText('Companions'), '21');

    expect(onChangeText).toHaveBeenCalledWith('21');
  });
});

test('TextField reveals a password on request', () => {
  renderComponent(<TextField isPassword label="Password" />);

  pressButton('Show password');

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

test('FormTextField shows the message of a failed rule', async () => {
  function NameForm() {
    const { control } = useForm({ defaultValues: { name: '' }, mode: 'onBlur' });
    return (
      <FormTextField
        control={control}
        label="Name"
        name="name"
        rules={{ required: 'Enter a name.' }}
      />
    );
  }
  renderComponent(<NameForm />);

  fireEvent(screen.getByLabelText('Name'), 'blur');

  expect(await screen.findByText('Enter a name.')).toBeOnTheScreen();
});

test('SearchField clears its text', () => {
  const onChangeText = jest.fn();
  renderComponent(<SearchField onChangeText={onChangeText} placeholder="Name" value="Marta" />);

  pressButton('Clear search');

  expect(onChangeText).toHaveBeenCalledWith('');
});

test('SwitchRow reports the opposite value', () => {
  const onChange = jest.fn();
  renderComponent(<SwitchRow icon={Moon} onChange={onChange} title="Biometric unlock" value />);

  fireEvent.press(screen.getByRole('switch', { checked: true, name: 'Biometric unlock' }));

  expect(onChange).toHaveBeenCalledWith(false);
});
