import {formatRelativeTime} from './formatRelativeTime';

const NOW_MS = Date.parse('2027-01-10T06:00:00-06:00');

it.each([
  ['2027-01-10T11:59:30Z', 'just now'],
  ['2027-01-10T11:55:00.123456+00:00', '5 minutes ago'],
  ['2027-01-10T10:00:00Z', '2 hours ago'],
])('formats %s as %p at 06:00 in UTC-6', (time, expected) => {
  expect(formatRelativeTime(time, NOW_MS)).toBe(expected);
});

it('formats a fresh save as "just now" on a UTC-6 clock that is three minutes slow', () => {
  expect(formatRelativeTime('2027-01-10T12:03:00Z', NOW_MS)).toBe('just now');
});
