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
  wordCount: number;
  /** PREFIX_MATCH and TYPO_MATCH, indexed by entry. */
  flags: Uint8Array;
}

/** Returns the flags of each term that `word` matches, best match first. */
function matchTerms(dictionary: TermDictionary, word: string): Map<number, number> {
  const flagsByTerm = new Map<number, number>();
  function addTerms({ start, end }: TermRange, flags: number): void {
    for (let term = start; term < end; term += 1) {
      flagsByTerm.set(term, flagsByTerm.get(term) ?? flags);
    }
  }
  const corrections = CORRECTABLE_WORD_PATTERN.test(word) ? dictionary.listCorrections(word) : [];
  addTerms(dictionary.findTerm(word), 0);
  addTerms(dictionary.findTermsWithPrefix(word), PREFIX_MATCH);
  corrections.forEach(text => addTerms(dictionary.findTerm(text), TYPO_MATCH));
  corrections.forEach(text => addTerms(dictionary.findTermsWithPrefix(text), TYPO_MATCH | PREFIX_MATCH));
  return flagsByTerm;
}

/** Finds the entries that match every one of `words`. */
export function matchEntries(places: Places, words: readonly string[]): Matches {
  const { postings, termPostingStarts } = places.sections;
  const matchedWordCounts = new Uint8Array(places.entryCount);
  const flags = new Uint8Array(places.entryCount);
  let entries: number[] = [];

  for (const [wordIndex, word] of words.entries()) {
    entries = [];
    for (const [term, termFlags] of matchTerms(places.getDictionary(), word)) {
      for (let posting = termPostingStarts[term]; posting < termPostingStarts[term + 1]; posting += 1) {
        const entry = postings[posting];
        if (matchedWordCounts[entry] === wordIndex) {
          matchedWordCounts[entry] += 1;
          flags[entry] |= termFlags;
          entries.push(entry);
        }
      }
    }
    if (entries.length === 0) {
      break;
    }
  }
  return { entries, wordCount: words.length, flags };
}
