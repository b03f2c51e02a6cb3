// At most two decimals: "1,000" and "1.000" could also mean one thousand.
const DECIMAL_PATTERN = /^-?(\d+[.,]?|\d*[.,]\d{1,2})$/;

/** Parses a typed number with a decimal point or comma. Returns null for empty or other text. */
export function parseDecimalInput(text: string): number | null {
  const trimmedText = text.trim().replace('−', '-');
  return DECIMAL_PATTERN.test(trimmedText) ? Number(trimmedText.replace(',', '.')) : null;
}
