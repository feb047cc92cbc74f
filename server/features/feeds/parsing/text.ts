import { stripVTControlCharacters } from 'node:util';
import { toSearchText } from '@/contract/rules/searchText';
import { RowError } from './errors';

const MAX_CHOICES_LENGTH = 200;
/** Longer text is rejected without the cost of normalizing it. */
const MAX_PADDED_LENGTH = 4000;
// Anything but printable ASCII words with single spaces between them.
const IRREGULAR_TEXT_PATTERN = /[^ -~]|^ | $| {2}/;
const INVISIBLE_CHARACTER_PATTERN = /(?!\s)[\p{Cc}\p{Cs}\u200b\u200e\u200f\u202a-\u202e]/gu;

/** One line of NFC text without control characters, which PostgreSQL and terminals mishandle. */
export function normalizeText(text: string): string {
  if (!IRREGULAR_TEXT_PATTERN.test(text)) return text;
  return stripVTControlCharacters(text)
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .replace(/\s+/g, ' ')
    .trim()
    .normalize('NFC');
}

/** Throws a RowError whose message continues a sentence about the value. */
export function parseText(value: unknown, maxLength: number): string {
  if (typeof value === 'number') return String(value);
  if (typeof value !== 'string') throw new RowError('is neither text nor a number');
  const text = value.length > MAX_PADDED_LENGTH ? value : normalizeText(value);
  if (text.length > maxLength) throw new RowError(`is longer than ${maxLength} characters`);
  if (text.includes('\ufffd')) throw new RowError('is not UTF-8; save the file as CSV UTF-8');
  return text;
}

/** Undoes what a spreadsheet does to a numeric identifier, where no digit was lost. */
export function parseIdentifier(text: string): string {
  if (/^\d+\.0+$/.test(text)) return text.replace(/\.0+$/, '');
  const [, fraction = '', exponent] = /^\d(?:\.(\d+))?e\+(\d+)$/i.exec(text) ?? [];
  if (exponent === undefined) return text;
  if (fraction.length >= Number(exponent)) return String(Number(text));
  throw new RowError('may have been rounded by a spreadsheet; format the column as text');
}

/** Finds `value` among `choices`, whatever its letter case and spacing. */
export function parseChoice<Choice extends string>(
  value: unknown,
  choices: readonly Choice[],
): Choice | null {
  const key = toSearchText(parseText(value, MAX_CHOICES_LENGTH));
  if (key === '') return null;
  const choice = choices.find((candidate) => toSearchText(candidate) === key);
  if (!choice) throw new RowError(`has a value other than ${choices.join(', ')}`);
  return choice;
}

/** Reads a JSON array or a separated list. */
export function parseChoices<Choice extends string>(
  value: unknown,
  choices: readonly Choice[],
): Choice[] | null {
  const items: unknown[] = Array.isArray(value)
    ? value
    : parseText(value, MAX_CHOICES_LENGTH).split(/[,;|/]/);
  const parsed = new Set(items.map((item) => parseChoice(item, choices)));
  const selected = choices.filter((choice) => parsed.has(choice));
  return selected.length > 0 ? selected : null;
}
