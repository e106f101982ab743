/**
 * Undoes what keyboards and pasting do to a code or plate: removes whitespace and invisible
 * formatting characters, and maps full-width characters and dashes to plain ones.
 */
export function normalizeTypedCode(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\s\p{Cf}]/gu, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-');
}
