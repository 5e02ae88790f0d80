import fc from 'fast-check';
import { formatPhoneNumber } from './formatPhoneNumber';

it.each([
  ['+41444118411', '+41 44 411 84 11'],
  ['0444118411', '044 411 84 11'],
  ['1414', '1414'],
  ['+4930123456', '+4930123456'],
])('formats %s as %s', (phoneNumber, expected) => {
  expect(formatPhoneNumber(phoneNumber)).toBe(expected);
});

it('only ever inserts spaces', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^(\+41|0|\+)?\d{8,10}$/), (phoneNumber) => {
      expect(formatPhoneNumber(phoneNumber).replaceAll(' ', '')).toBe(phoneNumber);
    }),
  );
});
