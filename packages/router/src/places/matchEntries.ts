import type { Places } from './Places';
import type { TermDictionary, TermRange } from './TermDictionary';

/** Shorter words, and words with a digit, must be spelled correctly. */
const CORRECTABLE_WORD_PATTERN = /^\p{L}{4,}$/u;

/** Flag: a query word is only the start of the entry's word. */
export const PREFIX_MATCH = 1;
/** Flag: a query word needed a correction. */
export const TYPO_MATCH = 2;

export interface Matches {
  entries: number[];
  /** PREFIX_MATCH and TYPO_MATCH, indexed by entry. */
  flags: Uint8Array;
}

/** Returns the ranges of terms that `word` matches, best match first. */
function listTermRanges(dictionary: TermDictionary, word: string): (TermRange & { flags: number })[] {
  const corrections = CORRECTABLE_WORD_PATTERN.test(word) ? dictionary.listCorrections(word) : [];
  return [
    { ...dictionary.findTerm(word), flags: 0 },
    { ...dictionary.findTermsWithPrefix(word), flags: PREFIX_MATCH },
    ...corrections.map(text => ({ ...dictionary.findTerm(text), flags: TYPO_MATCH })),
    ...corrections.map(text => ({ ...dictionary.findTermsWithPrefix(text), flags: TYPO_MATCH | PREFIX_MATCH })),
  ];
}

/** Finds the entries that match every one of `words`. */
export function matchEntries(places: Places, words: readonly string[]): Matches {
  const { postings, termPostingStarts } = places.sections;
  const matchedWordCounts = new Uint8Array(places.entryCount);
  const flags = new Uint8Array(places.entryCount);
  let entries: number[] = [];

  for (const [wordIndex, word] of words.entries()) {
    entries = [];
    for (const range of listTermRanges(places.getDictionary(), word)) {
      for (let posting = termPostingStarts[range.start]; posting < termPostingStarts[range.end]; posting += 1) {
        const entry = postings[posting];
        if (matchedWordCounts[entry] === wordIndex) {
          matchedWordCounts[entry] += 1;
          flags[entry] |= range.flags;
          entries.push(entry);
        }
      }
    }
    if (entries.length === 0) {
      break;
    }
  }
  return { entries, flags };
}
