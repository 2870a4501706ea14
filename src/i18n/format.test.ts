import {createI18n} from './createI18n';
import {createFormat} from './format';

const english = createFormat(createI18n('en').t);
const albanian = createFormat(createI18n('sq').t);

jest.useFakeTimers({now: new Date('2027-01-11T22:30:00Z')});

test.each([
  [0.8, '800 m'],
  [0.998, '1 km'],
  [1.42, '1.4 km'],
  [3.02, '3 km'],
  [12.4, '12 km'],
])('%f km reads %s', (kilometres, expected) => {
  expect(english.formatDistance(kilometres)).toBe(expected);
});

test('prices follow the language and drop zero cents', () => {
  expect(english.formatPrice('15.00')).toBe('€15');
  expect(albanian.formatPrice('15.50')).toBe('15,50\u00a0€');
});

test('tomorrow starts at midnight in Kosovo', () => {
  expect(english.formatShortDateTime('2027-01-11T23:00:00Z')).toBe(
    'Tomorrow 00:00',
  );
});

test('a date in Albanian has a lower-case month', () => {
  expect(albanian.formatFullDate('2027-01-21')).toBe('E enjte, 21 janar');
});

test('a date in another year names the year', () => {
  expect(english.formatDate('2026-12-14')).toBe('14 December 2026');
});

test('a range names its month once', () => {
  expect(english.formatDateRange('2027-01-12', '2027-01-15')).toBe(
    '12–15 January',
  );
});

test('elapsed time uses Albanian plurals', () => {
  expect(albanian.formatElapsed('2027-01-10T20:00:00Z')).toBe('Para 1 dite');
  expect(albanian.formatElapsed('2027-01-05T20:00:00Z')).toBe('Para 6 ditësh');
});
