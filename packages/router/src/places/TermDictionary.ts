import { TERM_SEPARATOR } from '../format/places/layout';

const LAST_CODE_UNIT = '\uffff';

/** Returns the first index below `count` for which `isBefore` is false, or `count`. */
function findLowerBound(count: number, isBefore: (index: number) => boolean): number {
  let low = 0;
  let high = count;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (isBefore(middle)) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/** A half-open range of term indexes. */
export interface TermRange {
  start: number;
  end: number;
}

/** The sorted search terms. Terms that share a prefix are adjacent, so binary search stands in for a trie. */
export class TermDictionary {
  private readonly terms: string[];

  constructor(section: Uint8Array) {
    this.terms = section.length === 0 ? [] : new TextDecoder().decode(section).split(TERM_SEPARATOR);
  }

  findTerm(term: string): TermRange {
    const start = this.findFirstIndex(term);
    return { start, end: this.terms[start] === term ? start + 1 : start };
  }

  findTermsWithPrefix(prefix: string): TermRange {
    return { start: this.findFirstIndex(prefix), end: this.findFirstIndex(prefix + LAST_CODE_UNIT) };
  }

  /** Returns the spellings one deletion, transposition, substitution or insertion from `word` that can start a term. */
  listCorrections(word: string): string[] {
    const corrections = new Set<string>();
    for (let index = 0; index < word.length; index += 1) {
      const head = word.slice(0, index);
      const tail = word.slice(index + 1);
      corrections.add(head + tail);
      corrections.add(head + tail.slice(0, 1) + word[index] + tail.slice(1));
      for (const letter of this.listNextLetters(head)) {
        corrections.add(head + letter + tail);
        corrections.add(head + letter + word[index] + tail);
      }
    }
    return [...corrections];
  }

  private findFirstIndex(text: string): number {
    return findLowerBound(this.terms.length, index => this.terms[index] < text);
  }

  private listNextLetters(prefix: string): string[] {
    const letters = [];
    const { end } = this.findTermsWithPrefix(prefix);
    let index = this.findTerm(prefix).end;
    while (index < end) {
      const letter = this.terms[index][prefix.length];
      letters.push(letter);
      index = this.findFirstIndex(prefix + letter + LAST_CODE_UNIT);
    }
    return letters;
  }
}
