import { formatCardNumber, formatExpiry } from '@/src/features/payments/picker/cardText';

test.each([
  ['4242', '4242'],
  ['42424', '4242 4'],
  ['4242-4242-4242-4242', '4242 4242 4242 4242'],
  ['378282246310005', '3782 822463 10005'],
])('formats the card number %s as %s', (text, expected) => {
  expect(formatCardNumber(text)).toBe(expected);
});

test.each([
  ['1', '1'],
  ['4', '04'],
  ['12/', '12'],
  ['123', '12/3'],
  ['1/29', '01/29'],
  ['09 / 2031', '09/2031'],
])('formats the expiry %s as %s', (text, expected) => {
  expect(formatExpiry(text)).toBe(expected);
});
