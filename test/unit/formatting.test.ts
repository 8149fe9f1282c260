import { formatCount, formatEditTime } from '../../src/utils/formatting';

it.each([
  ['2027-03-10T11:59:30', 'Just now'],
  ['2027-03-10T12:00:10', 'Just now'],
  ['2027-03-10T11:58:00', '2 min ago'],
  ['2027-03-10T01:00:00', 'Today'],
  ['2027-03-09T23:00:00', 'Yesterday'],
  ['2027-01-03T09:00:00', '3 Jan'],
  ['2026-12-24T09:00:00', 'Dec 2026'],
  ['2027-03-12T09:00:00', '12 Mar'],
])('formats an edit at %s as "%s"', (editTime, expectedText) => {
  expect(formatEditTime(new Date(editTime), new Date('2027-03-10T12:00:00'))).toBe(expectedText);
});

it.each([
  [1, '1 world'],
  [2, '2 worlds'],
])('formats a count of %i as "%s"', (count, expectedText) => {
  expect(formatCount(count, 'world')).toBe(expectedText);
});
