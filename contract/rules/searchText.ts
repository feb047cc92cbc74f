/** Lower-case letters and digits only, so that a search ignores case, accents and punctuation. */
export function toSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}
