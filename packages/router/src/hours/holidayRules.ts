/** A rule for public holidays alone, perhaps on some dates, such as "Apr 05,Dec 26-Dec 31 PH off". */
const HOLIDAY_RULE_PATTERN = /^\s*([A-Z][a-z]{2} \d\d[-, ])*PH (off|closed|[\d:,-]+)\s*$/;
/** In a text with a comment or a fallback, a semicolon does not always separate two independent rules. */
const COMPOUND_TEXT_PATTERN = /["|]/;

/** Returns an `opening_hours` text that equals `text` on every day that neither is nor follows a public holiday. */
export function omitHolidayRules(text: string): string {
  const otherRules = text.split(';').filter(rule => !HOLIDAY_RULE_PATTERN.test(rule));
  const otherText = otherRules.join(';');
  return COMPOUND_TEXT_PATTERN.test(text) || otherText.trim() === '' ? text : otherText;
}
