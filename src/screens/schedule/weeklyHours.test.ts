import {
  copyToWeekdays,
  listIntervals,
  openDay,
  suggestInterval,
} from './weeklyHours';

const mondayMorning = {weekday: 1, start: '08:30', end: '12:30'};

test('the first open day gets 09:00 to 17:00', () => {
  expect(openDay([], 3)).toEqual([{weekday: 3, start: '09:00', end: '17:00'}]);
});

test('an opened day takes the hours of the closest earlier open day', () => {
  const friday = {weekday: 5, start: '14:00', end: '18:00'};

  const weeklyHours = openDay([mondayMorning, friday], 0);

  expect(listIntervals(weeklyHours, 0)).toEqual([{...friday, weekday: 0}]);
});

test('copying to weekdays replaces Monday to Friday and keeps the weekend', () => {
  const tuesday = {weekday: 2, start: '14:00', end: '18:00'};
  const saturday = {...tuesday, weekday: 6};

  expect(copyToWeekdays([mondayMorning, tuesday, saturday], 1)).toEqual([
    saturday,
    ...[1, 2, 3, 4, 5].map(weekday => ({...mondayMorning, weekday})),
  ]);
});

test.each([
  ['12:30', {weekday: 1, start: '13:00', end: '15:00'}],
  ['22:00', {weekday: 1, start: '23:00', end: '24:00'}],
  ['23:00', undefined],
])('the interval suggested after %s stays within the day', (end, expected) => {
  expect(suggestInterval([{...mondayMorning, end}], 1)).toEqual(expected);
});
