import {addDays, toInstant, toLocalDate, toLocalTime} from './time';

// Jest runs in another time zone than Kosovo's.
test('an instant shows as Kosovo wall time', () => {
  expect(toLocalTime('2027-03-15T13:00:00Z')).toBe('14:00');
});

test('the date changes at midnight in Kosovo', () => {
  expect(toLocalDate('2027-06-14T22:30:00Z')).toBe('2027-06-15');
});

test('a wall time follows the clock change', () => {
  expect(toInstant('2027-03-27', '09:00')).toBe('2027-03-27T08:00:00.000Z');
  expect(toInstant('2027-03-28', '09:00')).toBe('2027-03-28T07:00:00.000Z');
});

test('adding days crosses a clock change and a month', () => {
  expect(addDays('2027-03-27', 5)).toBe('2027-04-01');
});
