import { act, fireEvent, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import { Button } from '@/components';

import { renderComponent } from '../../../__tests__/renderComponent';
import { IncidentFields } from '../IncidentFields';
import { EMPTY_INCIDENT_VALUES } from '../incidentValues';

const VALID_VALUES = {
  ...EMPTY_INCIDENT_VALUES,
  category: 'damage',
  severity: 'low',
  title: 'Lamp',
};

function TestForm({ onValid, values }) {
  const { control, handleSubmit } = useForm({ defaultValues: values });
  return (
    <>
      <IncidentFields control={control} gpsStatus={null} photoField={null} />
      <Button label="Submit" onPress={handleSubmit(onValid)} />
    </>
  );
}

async function submitValues(changes) {
  const onValid = jest.fn();
  renderComponent(<TestForm onValid={onValid} values={{ ...VALID_VALUES, ...changes }} />);
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Submit' })));
  return onValid;
}

test.each([
  ['a blank title', { title: ' \n ' }, 'Give the incident a title.'],
  ['no category', { category: null }, 'Choose a category.'],
  ['no severity', { severity: null }, 'Choose a severity.'],
  ['a title of 121 characters', { title: 'a'.repeat(121) }, /Use 120 characters/],
  ['a description of 5,001 characters', { description: 'a'.repeat(5001) }, /Use 5,?000 characters/],
  ['a location of 121 characters', { locationText: 'a'.repeat(121) }, /Use 120 characters/],
])('rejects %s with an inline message', async (_name, changes, expectedMessage) => {
  const onValid = await submitValues(changes);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(onValid).not.toHaveBeenCalled();
});

test('accepts text at each limit, not counting surrounding whitespace', async () => {
  const onValid = await submitValues({
    description: `${'a'.repeat(5000)}\n`,
    locationText: ` ${'a'.repeat(120)}`,
    title: `${'a'.repeat(120)} `,
  });

  expect(onValid).toHaveBeenCalledTimes(1);
});
