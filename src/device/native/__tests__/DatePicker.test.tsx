import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { DatePicker as AndroidDatePicker } from '../datePicker/DatePicker.android';
import { DatePicker as IosDatePicker } from '../datePicker/DatePicker.ios';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  DateTimePickerAndroid: { open: jest.fn() },
  default: jest.fn(() => null),
}));
jest.mock('react-i18next', () => ({ useTranslation: () => ({ i18n: { language: 'es' } }) }));

const PROPS = { label: 'From', maxDate: '2027-01-20', minDate: '2027-01-10', value: '2027-01-15' };

function openAndroidPicker(onChange) {
  render(<AndroidDatePicker {...PROPS} onChange={onChange} />);
  fireEvent.press(screen.getByRole('button', { name: 'From' }));
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

function openIosPicker(onChange) {
  render(<IosDatePicker {...PROPS} onChange={onChange} />);
  return DateTimePicker.mock.lastCall[0];
}

describe.each([
  ['android', openAndroidPicker],
  ['ios', openIosPicker],
])('on %s', (_platform, openPicker) => {
  it('allows every instant from minDate to maxDate in local time', () => {
    expect(openPicker(jest.fn())).toMatchObject({
      maximumDate: new Date(2027, 0, 20, 23, 59, 59, 999),
      minimumDate: new Date(2027, 0, 10),
      value: new Date(2027, 0, 15),
    });
  });

  it('reports the local calendar date of the selection', () => {
    const onChange = jest.fn();

    openPicker(onChange).onValueChange({}, new Date(2027, 0, 12, 23, 30));

    expect(onChange.mock.calls).toEqual([['2027-01-12']]);
  });

  it('does not subscribe to onChange, which also fires on dismissal', () => {
    expect(openPicker(jest.fn())).not.toHaveProperty('onChange');
  });
});

it('shows the Android date in the language of the app', () => {
  render(<AndroidDatePicker {...PROPS} onChange={jest.fn()} />);

  expect(screen.getByText('15 ene 2027')).toBeTruthy();
});
