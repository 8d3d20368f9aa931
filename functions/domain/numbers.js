const UNIT_PATTERN = /(€|euros?|eur|km\/h|km|ch|hp|nm|s)$/i;
// "15.000" and "1,250,000.5": one separator groups the thousands, and the other may mark the decimals.
const GROUPED_PATTERN = /^([1-9]\d{0,2}([.,])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;
const DECIMAL_PATTERN = /^\d+([.,]\d+)?$/;

/** Parses a non-negative number typed in French or English notation, with or without its unit. Returns null otherwise. */
export function parseNumber(text) {
  const compactText = text.replace(/\s/g, "").replace(UNIT_PATTERN, "");
  const groupedMatch = compactText.match(GROUPED_PATTERN);
  if (groupedMatch) {
    const [, integerPart, groupSeparator, decimalPart = "0"] = groupedMatch;
    return Number(`${integerPart.replaceAll(groupSeparator, "")}.${decimalPart}`);
  }
  return DECIMAL_PATTERN.test(compactText) ? Number(compactText.replace(",", ".")) : null;
}
