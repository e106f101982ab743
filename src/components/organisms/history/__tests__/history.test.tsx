import { fireEvent, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { renderComponent } from '../../../__tests__/renderComponent';
import { FakeDatePicker } from '../../../../../dev/fakes/FakeDatePicker';
import { AccessEventRow } from '../AccessEventRow';
import { DateFilterChip } from '../DateFilterChip';
import { EventFacts, EventNotes } from '../EventFacts';
import { groupEventsByDay } from '../groupEventsByDay';

const ENTRY = {
  approval: 'override',
  at: 0,
  companions: 0,
  guardName: 'Ana Rivera',
  id: 'event-1',
  movement: 'entry',
  note: 'Host confirmed by phone',
  passType: 'temporary',
  plate: 'KLM-482',
  unitLabel: 'B-204',
  visitorName: 'Marta Gil',
  watchlistNote: 'Different person',
};

test('the detail shows every recorded field of an entry', () => {
  renderComponent(
    <>
      <EventFacts event={ENTRY} formatDateTime={() => 'Today, 14:32'} />
      <EventNotes event={ENTRY} />
    </>,
  );

  const facts = ['Today, 14:32', 'Ana Rivera', 'KLM-482', '0', 'Guard override', 'Temporary'];
  for (const text of [...facts, ENTRY.note, ENTRY.watchlistNote]) {
    expect(screen.getByText(text)).toBeTruthy();
  }
});

test('a row names the denial of an unidentified code', () => {
  const event = { movement: 'denied', reason: 'invalid_code', unitLabel: '', visitorName: '' };

  renderComponent(<AccessEventRow event={event} onPress={jest.fn()} timeText="14:32" />);

  expect(screen.getByLabelText('Unknown visitor, Denied, Invalid code, 14:32')).toBeTruthy();
});

test('a row marks a failed event as not sent', () => {
  renderComponent(
    <AccessEventRow event={ENTRY} onPress={jest.fn()} sendState="failed" timeText="14:32" />,
  );

  expect(screen.getByText('Not sent')).toBeTruthy();
});

describe('a custom date range', () => {
  function openCustomRange(onChange = jest.fn()) {
    renderComponent(
      <DateFilterChip DatePicker={FakeDatePicker} onChange={onChange} todayDate="2027-01-10" />,
    );
    fireEvent.press(screen.getByRole('button', { name: 'Date' }));
    const presetSheet = screen.UNSAFE_getByType(Modal);
    fireEvent.press(screen.getByRole('radio', { name: 'Custom range' }));
    return presetSheet;
  }

  test('moves its start date to an earlier end date', () => {
    const onChange = jest.fn();
    openCustomRange(onChange);

    fireEvent.changeText(screen.getByLabelText('To'), '2027-01-02');
    fireEvent.press(screen.getByRole('button', { name: 'Show events' }));

    expect(onChange).toHaveBeenCalledWith({ fromDate: '2027-01-02', toDate: '2027-01-02' });
  });

  test('is edited in the modal that listed the presets', () => {
    const presetSheet = openCustomRange();

    expect(within(presetSheet).getByLabelText('From')).toBeOnTheScreen();
  });
});

test('each day gets one heading and one card of rows', () => {
  const events = [25, 21, 12].map((at) => ({ at, id: `event-${at}` }));

  expect(groupEventsByDay(events, (at) => Math.floor(at / 10))).toMatchObject([
    { kind: 'day' },
    { isFirst: true, isLast: false, key: 'event-25' },
    { isFirst: false, isLast: true, key: 'event-21' },
    { kind: 'day' },
    { isFirst: true, isLast: true, key: 'event-12' },
  ]);
});
