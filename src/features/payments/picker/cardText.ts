import cardValidator from 'card-validator';

const DEFAULT_GAPS = [4, 8, 12, 16];
const MAX_CARD_DIGITS = 19;

export function extractDigits(text: string): string {
  return text.replace(/\D/g, '');
}

/** Groups the digits as the brand prints them. */
export function formatCardNumber(text: string): string {
  const digits = extractDigits(text).slice(0, MAX_CARD_DIGITS);
  const gaps = cardValidator.number(digits).card?.gaps ?? DEFAULT_GAPS;
  return [...digits].map((digit, index) => (gaps.includes(index) ? ` ${digit}` : digit)).join('');
}

/** Writes `MM/YY` or `MM/YYYY`. The slash appears with the year, so that backspace can pass it. */
export function formatExpiry(text: string): string {
  const hasOneDigitMonth = /^\s*([2-9]|1\D)/.test(text);
  const digits = extractDigits(hasOneDigitMonth ? `0${text}` : text);
  return digits.length > 2 ? `${digits.slice(0, 2)}/${digits.slice(2, 6)}` : digits;
}
