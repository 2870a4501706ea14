import {formatPhone, getInitials} from './text';

test.each([
  ['+38344123456', '044 123 456'],
  ['+383280321123', '0280 321 123'],
  ['+3833820012345', '038 200 12 345'],
  ['+38380012345', '0800 12345'],
  ['112', '112'],
])('%s shows as %s', (e164, expected) => {
  expect(formatPhone(e164)).toBe(expected);
});

test('initials skip titles and keep Albanian letters', () => {
  expect(getInitials('Prof. Dr. Blerim Çeku')).toBe('BÇ');
});
