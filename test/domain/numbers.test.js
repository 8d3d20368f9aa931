import { parseNumber } from "../../functions/domain/numbers";

test.each([
  ["7,8", 7.8],
  ["7.8", 7.8],
  ["7,8 s", 7.8],
  ["0.500", 0.5],
  ["0", 0],
  ["15 000", 15000],
  ["15\u202f000", 15000],
  ["15 000 €", 15000],
  ["15.000", 15000],
  ["15,000", 15000],
  ["15.000,50", 15000.5],
  ["1,250,000.5", 1250000.5],
  ["18 200 km", 18200],
])("parses %j as %d", (text, expectedValue) => {
  expect(parseNumber(text)).toBe(expectedValue);
});

test.each(["", "€", "abc", "15k", "7 CV", "-5", "1e3", "7,8,9", "15.000.5"])("rejects %j", (text) => {
  expect(parseNumber(text)).toBeNull();
});
