import type { Tags } from '../input/sourceFeature';
import { getLeast } from './quantities';

type UnparsedValueHandler = (key: string, value: string) => void;

function splitKeywords(value: string): string[] {
  const keywords = value.toLowerCase();
  return keywords.includes(';')
    ? keywords
        .split(';')
        .map(part => part.trim())
        .filter(part => part !== '')
    : [keywords];
}

/** Typed access to the tags of one feature. It reports each value that does not parse. */
export class TagReader {
  readonly keys: readonly string[];

  constructor(
    private readonly tags: Tags,
    private readonly onUnparsedValue: UnparsedValueHandler,
  ) {
    this.keys = [...tags.keys()];
  }

  hasKey(key: string): boolean {
    return this.tags.has(key);
  }

  hasKeyPrefix(prefix: string): boolean {
    return this.keys.some(key => key.startsWith(prefix));
  }

  /** Returns the value of the first of `keys` that is tagged. */
  getText(...keys: string[]): string | null {
    const taggedKey = keys.find(key => this.tags.has(key));
    return taggedKey === undefined ? null : (this.tags.get(taggedKey) ?? null);
  }

  /** Returns the semicolon-separated parts of a value, in lower case. */
  getKeywords(key: string): readonly string[] {
    const value = this.tags.get(key);
    return value === undefined ? [] : splitKeywords(value);
  }

  hasKeyword(key: string, ...keywords: string[]): boolean {
    return this.hasKey(key) && this.getKeywords(key).some(keyword => keywords.includes(keyword));
  }

  /** Returns whether `key` has any value other than `no`. */
  isSet(key: string): boolean {
    return this.hasKey(key) && this.getKeywords(key).some(keyword => keyword !== 'no');
  }

  /** Returns the values of conditional tags without their conditions: `no` for `no @ (Nov-Mar; Su)`. */
  getConditionalValues(keys: readonly string[]): string[] {
    return keys
      .filter(key => this.hasKey(key))
      .flatMap(key => this.getKeywords(key))
      .filter(part => part.includes('@'))
      .map(part => part.split('@')[0].trim());
  }

  /** Parses each part of a value; the result has null for a part that does not parse. */
  parseValues<Value>(key: string, parsePart: (text: string) => Value | null): (Value | null)[] {
    const values = this.getKeywords(key).map(keyword => parsePart(keyword));
    if (values.includes(null)) {
      this.onUnparsedValue(key, this.tags.get(key) ?? '');
    }
    return values;
  }

  /** Returns the least value that parses among `keys`. */
  getLeastValue(keys: readonly string[], parsePart: (text: string) => number | null): number | null {
    let least: number | null = null;
    for (const key of keys) {
      if (this.hasKey(key)) {
        least = getLeast(least, ...this.parseValues(key, parsePart));
      }
    }
    return least;
  }
}
