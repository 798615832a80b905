// Letters that Unicode does not decompose into a base letter and an accent.
const BASE_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
};
// How people type these letters on a keyboard that lacks them.
const DIGRAPHS: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue', ø: 'oe', å: 'aa' };

function replaceLetters(text: string, replacements: Record<string, string>): string {
  return text.replace(/[^ -~]/g, letter => replacements[letter] ?? letter);
}

/** Splits `text` into lower-case words without accents or apostrophes. */
export function splitSearchWords(text: string): string[] {
  const unaccentedText = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'’]/gu, '');
  return replaceLetters(unaccentedText, BASE_LETTERS).match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** Returns the terms that find `name`: its words, also spelled with digraphs ("lubeck" and "luebeck"). */
export function listSearchTerms(name: string): string[] {
  const lowerCaseName = name.normalize('NFC').toLowerCase();
  const digraphName = replaceLetters(lowerCaseName, DIGRAPHS);
  const words = splitSearchWords(name);
  return digraphName === lowerCaseName ? words : [...words, ...splitSearchWords(digraphName)];
}
