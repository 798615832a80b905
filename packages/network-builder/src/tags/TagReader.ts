import type { Tags } from '../input/sourceFeature';
import { getLeast, parseLengthM } from './quantities';

type UnparsedValueHandler = (key: string, value: string) => void;

/** Typed access to the tags of one feature. It reports each value that does not parse. */
export class TagReader {
  constructor(
    readonly tags: Tags,
    private readonly onUnparsedValue: UnparsedValueHandler,
  ) {}

  hasKey(key: string): boolean {
    return this.tags[key] !== undefined;
  }

  /** Returns the value of the first of `keys` that is tagged. */
  getText(...keys: string[]): string | null {
    return keys.map(key => this.tags[key]).find(value => value !== undefined) ?? null;
  }

  /** Returns the semicolon-separated parts of a value, in lower case. */
  getKeywords(key: string): string[] {
    const parts = this.tags[key]?.toLowerCase().split(';') ?? [];
    return parts.map(part => part.trim()).filter(part => part !== '');
  }

  hasKeyword(key: string, ...keywords: string[]): boolean {
    return this.hasKey(key) && this.getKeywords(key).some(keyword => keywords.includes(keyword));
  }

  /** Returns whether `key` has any value other than `no`. */
  isSet(key: string): boolean {
    return this.hasKey(key) && this.getKeywords(key).some(keyword => keyword !== 'no');
  }

  /** Parses each part of a value; the result has null for a part that does not parse. */
  parseValues<Value>(key: string, parsePart: (text: string) => Value | null): (Value | null)[] {
    const values = this.getKeywords(key).map(parsePart);
    if (values.includes(null)) {
      this.onUnparsedValue(key, this.tags[key] ?? '');
    }
    return values;
  }

  /** Returns the least length that parses among `keys`, in metres. */
  getLeastLengthM(...keys: string[]): number | null {
    return getLeast(...keys.flatMap(key => this.parseValues(key, parseLengthM)));
  }
}
