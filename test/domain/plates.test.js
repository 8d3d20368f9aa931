import { formatPlate, isFniPlate, normalizePlate } from "../../functions/domain/plates";

test.each(["ab123cd", "AB 123 CD", " ab-123-cd "])("normalizes %j", (text) => {
  expect(normalizePlate(text)).toBe("AB-123-CD");
});

test.each(["", "AB-123", "AB-123-CDE", "A1-123-CD", "1234 AB 69"])("does not normalize %j", (text) => {
  expect(normalizePlate(text)).toBeNull();
});

test.each([
  ["1234 AB 69", true],
  ["123abc75", true],
  ["12 AB 2A", true],
  ["123 ABC 974", true],
  ["1234", false],
  ["AB-123-CD", false],
])("isFniPlate(%j) is %s", (text, expectedResult) => {
  expect(isFniPlate(text)).toBe(expectedResult);
});

test.each([
  ["ab", "AB"],
  ["AB-", "AB"],
  ["ab1", "AB-1"],
  ["AB-123c", "AB-123-C"],
  ["1234ab6", "1234 AB 6"],
])("formats the partial input %j as %j", (text, expectedText) => {
  expect(formatPlate(text)).toBe(expectedText);
});
