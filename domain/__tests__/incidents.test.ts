import { getNextIncidentStatus, isAlertIncident } from '../incidents';

describe('getNextIncidentStatus', () => {
  it.each([
    ['open', 'in_progress'],
    ['in_progress', 'resolved'],
    ['resolved', 'closed'],
    ['closed', null],
  ])('after %s returns %s', (status, expected) => {
    expect(getNextIncidentStatus(status)).toBe(expected);
  });
});

describe('isAlertIncident', () => {
  it.each([
    ['high', 'open', true],
    ['high', 'in_progress', false],
    ['medium', 'open', false],
  ])('with severity %s and status %s is %s', (severity, status, expected) => {
    expect(isAlertIncident({ severity, status })).toBe(expected);
  });
});
